import type { Station } from '@greek-radio/domain/models/station';
import { Feed, type FeedPorts } from '@/core/radio/feed/feed';
import type { Listening } from '@/core/radio/tuner';
import type { StopReason } from './limits';

export type SideFeedPorts = Omit<FeedPorts, 'carries' | 'onNews'>;

/** A feed with no sink, for recording in direct play. The clock stands in for the player. */
export class SideFeed {
  private readonly feed: Feed;
  private heardTo = 0;
  private advancedAt: number;

  constructor(station: Station, ports: SideFeedPorts) {
    this.feed = new Feed(station, { ...ports, carries: () => true, onNews() {} });
    this.advancedAt = ports.now();
  }

  advance(now: number): Listening | StopReason {
    const { feed } = this;
    const event = feed.advance(this.heardTo, false);
    if (event?.kind === 'play-directly') return 'unsupported';
    if (event && this.heardTo === feed.tape.end && !feed.connection) return 'dropped';
    this.heardTo = Math.min(feed.tape.end, this.heardTo + (now - this.advancedAt) / 1000);
    this.advancedAt = now;
    return { tape: feed.tape, heardTo: this.heardTo, isConnected: feed.connection !== undefined };
  }

  close(): void {
    this.feed.close();
  }
}
