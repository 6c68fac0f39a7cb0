import { MAX_PLAYLIST_ENTRIES } from './limits';
import { StreamError } from './stream-error';
import { StreamRequester, type OpenedStream, type RequestOptions } from './stream-requester';
import type { Transport } from './transport';

/** A Shoutcast server's own page. Its audio is at `/;`. */
const SERVER_ROOT = /^(https?:\/\/[^/?#]+)\/?(?:index\.html?)?(?:[?#].*)?$/i;

/** One way that may lead to a station's audio: an address, or an entry of its playlist. */
export class Lead<Address> {
  readonly address: Address;
  /** What was last asked for, before redirects. Asking for it again skips the playlists. */
  url: string;
  private readonly onOtherEntries: (entries: string[]) => void;

  constructor(
    address: Address,
    url: string,
    onOtherEntries: (entries: string[]) => void = () => {},
  ) {
    this.address = address;
    this.url = url;
    this.onOtherEntries = onOtherEntries;
  }

  /** The same way once more, from where this one got to. */
  again(): Lead<Address> {
    return new Lead(this.address, this.url);
  }

  /** Follows redirects and first entries. Rejects with a StreamError. */
  async open(transport: Transport, options: RequestOptions): Promise<OpenedStream> {
    const requester = new StreamRequester(transport, options);
    for (;;) {
      const answer = await requester.request(this.url).catch((error: unknown) => {
        const server = SERVER_ROOT.exec(this.url)?.[1];
        if (!server || !(error instanceof StreamError) || error.reason !== 'web-page') throw error;
        this.url = `${server}/;`;
        // If that guess fails too, the page is the cause to name.
        return requester.request(this.url).catch(() => Promise.reject(error));
      });
      if (answer.kind !== 'playlist') return answer;
      const [first, ...others] = answer.entries;
      this.url = first;
      this.onOtherEntries(others);
    }
  }
}

/** The order in which the app, the bridge and the catalogue's check try a station's ways. */
export class AddressWalk<Address extends { url: string }> {
  private readonly ahead: Lead<Address>[];

  constructor(addresses: readonly Address[]) {
    this.ahead = addresses.map((address) => this.lead(address, address.url, new Set()));
  }

  /** A playlist that is still on its way can add more. */
  get hasNext(): boolean {
    return this.ahead.length > 0;
  }

  next(): Lead<Address> | undefined {
    return this.ahead.shift();
  }

  /** A playlist's other entries come before the next address. `listed` bounds them for each. */
  private lead(address: Address, url: string, listed: Set<string>): Lead<Address> {
    return new Lead(address, url, (entries) => {
      const room = MAX_PLAYLIST_ENTRIES - 1 - listed.size;
      const fresh = entries.filter((entry) => !listed.has(entry)).slice(0, room);
      for (const entry of fresh) listed.add(entry);
      this.ahead.unshift(...fresh.map((entry) => this.lead(address, entry, listed)));
    });
  }
}
