import { z } from 'zod';

/** What the app tells the player page. */
export type PlayerCommand =
  /** `from` is the second to start at. */
  | { type: 'load'; videoId: string; from?: number }
  | { type: 'play' }
  | { type: 'pause' }
  | { type: 'seek'; seconds: number }
  | { type: 'stop' };

const seconds = z.number().nonnegative();

/** What the player page tells the app: once when it is ready, and then on every change. */
export const playerStatusSchema = z.object({
  /** Echoes the page address's fragment, which a page embedded in it cannot read. */
  key: z.string(),
  /** Empty while the state is `idle`. */
  videoId: z.string(),
  state: z.enum(['idle', 'loading', 'playing', 'paused', 'ended', 'failed']),
  /** Another site's player is showing. It has its own controls, and reports nothing. */
  embedded: z.boolean(),
  position: seconds,
  /** 0 while unknown, and for a live stream. */
  duration: seconds,
  /** Why it has failed, for the event log. */
  cause: z.string().optional(),
});
export type PlayerStatus = z.infer<typeof playerStatusSchema>;
