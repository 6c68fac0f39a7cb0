import type { Session } from '@greek-radio/domain/models/session';
import { createStore } from 'zustand';
import { SESSION_STATE, type PlaybackState } from '@/core/radio/playback-state';

/** The Session, which lasts from starting a station until another starts or the listener stops. */
export class SessionMeter {
  readonly store = createStore<{ session?: Session }>(() => ({}));

  follow({ station, list, phase, startedAt }: PlaybackState): void {
    if (!station || !startedAt) return this.store.setState({ session: undefined });
    const start = new Date(startedAt).toISOString();
    const last = this.store.getState().session;
    const goesOn = last?.stationId === station.id && last.startedAt === start;
    this.store.setState({
      session: {
        stationId: station.id,
        listId: list.id,
        startedAt: start,
        bytes: goesOn ? last.bytes : 0,
        state: SESSION_STATE[phase],
      },
    });
  }

  count(bytes: number): void {
    const { session } = this.store.getState();
    if (session) this.store.setState({ session: { ...session, bytes: session.bytes + bytes } });
  }
}
