import { addressKind } from '@greek-radio/domain/stream/address-kind';
import type { StationAddress } from '../station-access';

/** How long an address that disappointed is passed over. It doubles each time. */
const FIRST_REST_MS = 45_000;
const LONGEST_REST_MS = 10 * 60_000;

export type Quality = 'high' | 'low';

/** Which of a station's addresses is best now. It lasts for one tap, and stores nothing. */
export class AddressChoice {
  private readonly rests = new Map<StationAddress, { until: number; ms: number }>();

  constructor(
    private readonly addresses: readonly StationAddress[],
    private readonly wantedQuality: () => Quality,
  ) {}

  /** Best first. Among equals HLS comes last, since it has no titles and can't be mended. */
  ordered(now: number): StationAddress[] {
    const sign = this.wantedQuality() === 'high' ? -1 : 1;
    const isHls = ({ listedUrl }: StationAddress): boolean => addressKind(listedUrl) === 'hls';
    return [...this.addresses].sort(
      (a, b) =>
        Number(this.isResting(a, now)) - Number(this.isResting(b, now)) ||
        sign * (a.kbps - b.kbps) ||
        Number(isHls(a)) - Number(isHls(b)),
    );
  }

  /** An address worth leaving `current` for. */
  betterThan(current: StationAddress, now: number): StationAddress | undefined {
    const [best] = this.ordered(now);
    return best && best.kbps !== current.kbps && !this.isResting(best, now) ? best : undefined;
  }

  /** Those before it have just had their turn. */
  noteWorking(address: StationAddress, now: number): void {
    const order = this.ordered(now);
    for (const better of order.slice(0, order.indexOf(address))) this.rest(better, now);
  }

  noteThroughput(kbps: number, now: number): void {
    const usable = this.addresses.filter((address) => !this.isResting(address, now));
    const limit = Math.max(kbps, Math.min(...usable.map((address) => address.kbps)));
    for (const address of usable) if (address.kbps > limit) this.rest(address, now);
  }

  rest(address: StationAddress, now: number): void {
    if (this.isResting(address, now)) return;
    const lastMs = this.rests.get(address)?.ms;
    const ms = lastMs ? Math.min(2 * lastMs, LONGEST_REST_MS) : FIRST_REST_MS;
    this.rests.set(address, { until: now + ms, ms });
  }

  /** On another network, or at another quality, each deserves a new chance. */
  forget(): void {
    this.rests.clear();
  }

  private isResting(address: StationAddress, now: number): boolean {
    return now < (this.rests.get(address)?.until ?? -Infinity);
  }
}
