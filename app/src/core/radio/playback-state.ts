import type { Session } from '@greek-radio/domain/models/session';
import type { Station } from '@greek-radio/domain/models/station';

/** The list that a station was started from, which next and previous follow. */
export interface StationList {
  id: string;
  stations: readonly Station[];
}

/** Each phase, with the Session state that it refines. */
export const SESSION_STATE = {
  idle: 'idle',
  connecting: 'buffering',
  playing: 'playing',
  stalled: 'buffering',
  retrying: 'error',
  offline: 'error',
  /** Unavailable, but it was sounding, so it is still being tried. */
  stillTrying: 'error',
  unavailable: 'error',
  /** Every station in the list has failed. */
  listUnavailable: 'error',
  paused: 'paused',
} as const satisfies Record<string, Session['state']>;

export type Phase = keyof typeof SESSION_STATE;

/** How the chosen station is doing. `retry` counts from 1. */
export type Status =
  | { phase: 'retrying'; retry: number }
  | { phase: Exclude<Phase, 'idle' | 'retrying'>; retry?: undefined };

interface Chosen {
  station: Station;
  list: StationList;
  /** When this station was started. It changes with each session, and is absent before the first. */
  startedAt?: number;
}

export type PlaybackState =
  ({ phase: 'idle' } & Partial<Record<keyof Chosen | 'retry', undefined>>) | (Status & Chosen);

/** Whether the listener is hearing the station or waiting to. */
export function wantsSound(phase: Phase): boolean {
  return !['idle', 'paused', 'unavailable', 'listUnavailable'].includes(phase);
}
