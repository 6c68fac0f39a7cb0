import type { Emitter } from '../emitter';

export type TrafficKind = 'stream' | 'title' | 'recording';

/** Whatever downloads for the listener reports its bytes here. */
export type Traffic = Emitter<[kind: TrafficKind, bytes: number]>;
