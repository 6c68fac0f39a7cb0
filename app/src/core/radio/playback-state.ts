import type { Session } from '@greek-radio/domain/models/session';
import type { Station } from '@greek-radio/domain/models/station';
import type { StationAddress } from './station-access';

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
  unavailable: 'error',
  /** Every station in the list has failed. */
  listUnavailable: 'error',
  paused: 'paused',
} as const satisfies Record<string, Session['state']>;

export type Phase = keyof typeof SESSION_STATE;

export interface PlaybackState {
  phase: Phase;
  station?: Station;
  list?: StationList;
  /** The address in use, or last used. */
  address?: StationAddress;
  /** Which retry is awaited or under way, from 1, while the phase is `retrying`. */
  retry: number;
  /** When this station was started. It changes with each session, and is absent before the first. */
  startedAt?: number;
}

/** Whether the listener is hearing the station or waiting to. */
export function wantsSound(phase: Phase): boolean {
  return ['connecting', 'playing', 'stalled', 'retrying', 'offline'].includes(phase);
}
