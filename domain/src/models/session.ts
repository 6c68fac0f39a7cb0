export interface Session {
  stationId: string;
  listId: string;
  /** An ISO date and time. */
  startedAt: string;
  bytes: number;
  state: 'idle' | 'buffering' | 'playing' | 'paused' | 'error';
}
