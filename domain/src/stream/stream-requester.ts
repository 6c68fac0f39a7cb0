import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { addressKind } from './address-kind';
import { BYTES_TO_TELL_KIND, bodyKind } from './body-kind';
import { BodyReader } from './body-reader';
import { takeIcyHead, type ResponseHead } from './icy-head';
import { MAX_HOPS, MAX_META_INTERVAL, MAX_PLAYLIST_BYTES } from './limits';
import { parsePlaylist, resolveWebAddress } from './playlist';
import { asStreamError, StreamError } from './stream-error';
import type { Transport, TransportResponse } from './transport';

/** Has no "Mozilla" in it: Shoutcast answers browsers with a web page. */
export const USER_AGENT = 'GreekRadio/1.0';

const PORTAL_STATUS = 511;

export interface RequestOptions {
  signal: AbortSignal;
  /** Whether to ask for titles between the audio bytes. */
  metadata: boolean;
  userAgent?: string;
  /** Called with the size of every chunk received, playlists included. */
  onBytes?(count: number): void;
}

export interface AudioStream {
  kind: 'audio';
  url: string;
  /** In lower case, without parameters; empty if the station sent none. */
  contentType: string;
  /** 0 when the stream has no metadata blocks. */
  metaInterval: number;
  /** Set for a file, and by some servers for a broadcast, which then never reaches it. */
  declaredBytes?: number;
  /** Leaving the loop over it closes the connection, as does the caller's signal. */
  body: AsyncIterable<Uint8Array>;
}

interface HlsStream {
  kind: 'hls';
  url: string;
}

export type OpenedStream = AudioStream | HlsStream;
type Answer = OpenedStream | { kind: 'playlist'; entries: [string, ...string[]] };
type Redirect = { kind: 'redirect'; url: string };

/** Makes the requests for one station address, and keeps their number within the hop limit. */
export class StreamRequester {
  private readonly transport: Transport;
  private readonly options: RequestOptions;
  private hops = 0;

  constructor(transport: Transport, options: RequestOptions) {
    this.transport = transport;
    this.options = options;
  }

  /** What the address holds, after redirects. Only an audio answer leaves its connection open. */
  async request(url: string): Promise<Answer> {
    if (++this.hops > MAX_HOPS) {
      throw new StreamError(
        'too-many-hops',
        `The address leads through more than ${MAX_HOPS} redirects and playlists`,
      );
    }
    const hop = new AbortController();
    let answer: Answer | Redirect | undefined;
    try {
      const response = await this.send(url, AbortSignal.any([this.options.signal, hop.signal]));
      answer = await this.read(response, response.url || url, () => hop.abort());
    } finally {
      if (answer?.kind !== 'audio') hop.abort();
    }
    return answer.kind === 'redirect' ? this.request(answer.url) : answer;
  }

  private async send(url: string, signal: AbortSignal): Promise<TransportResponse> {
    const headers: Record<string, string> = {
      'User-Agent': this.options.userAgent ?? USER_AGENT,
      Accept: 'audio/*, */*;q=0.5',
      'Cache-Control': 'no-store',
      ...(this.options.metadata && { 'Icy-MetaData': '1' }),
    };
    try {
      if (signal.aborted) throw new Error('the request was cancelled');
      return await this.transport(url, { headers, signal });
    } catch (error) {
      throw asStreamError(error, 'unreachable', 'The station did not answer');
    }
  }

  private async read(
    response: TransportResponse,
    url: string,
    close: () => void,
  ): Promise<Answer | Redirect> {
    if (response.status !== 200 && response.status !== 206) return redirectOf(response, url);
    const body = new BodyReader(response.body, this.options.onBytes);
    const icyHead = await takeIcyHead(body);
    if (icyHead && icyHead.status !== 200) return redirectOf(icyHead, url);

    const head = icyHead ?? response;
    const contentType = (head.header('content-type')?.split(';')[0] ?? '').trim().toLowerCase();
    const firstBytes = await body.peek(BYTES_TO_TELL_KIND);
    const kind = bodyKind(firstBytes, contentType, url);
    if (kind === 'playlist') return readPlaylist(body, contentType, url);
    if (kind === 'web-page') {
      throw new StreamError('web-page', 'The address gives a web page, not audio');
    }
    if (firstBytes.length === 0) {
      throw new StreamError('no-audio', 'The station answered, but sent no audio');
    }
    const declaredBytes = Number(head.header('content-length'));
    return {
      kind,
      url,
      contentType,
      metaInterval: metaIntervalOf(head),
      ...(declaredBytes > 0 && { declaredBytes }),
      body: body.rest(close),
    };
  }
}

/** An answer that is neither a success nor a usable redirect is a failure. */
function redirectOf(head: ResponseHead, url: string): Redirect {
  if (head.status === PORTAL_STATUS)
    throw new StreamError('web-page', 'The network asks for a sign-in');
  const location = head.status >= 300 && head.status < 400 && head.header('location');
  if (!location) throw new StreamError('status', `The station answered with status ${head.status}`);
  const target = resolveWebAddress(location, url);
  if (!target) {
    throw new StreamError('forbidden-address', 'The station redirects to no http or https address');
  }
  return { kind: 'redirect', url: target };
}

async function readPlaylist(body: BodyReader, contentType: string, url: string): Promise<Answer> {
  const bytes = await body.peek(MAX_PLAYLIST_BYTES + 1);
  const playlist = parsePlaylist(utf8toStringLoose(bytes.subarray(0, MAX_PLAYLIST_BYTES)), url);
  if (playlist.kind === 'hls') return { kind: 'hls', url };
  if (bytes.length > MAX_PLAYLIST_BYTES) {
    throw new StreamError('bad-playlist', `The playlist is over ${MAX_PLAYLIST_BYTES} bytes long`);
  }
  const [first, ...others] = playlist.entries;
  if (first) return { kind: 'playlist', entries: [first, ...others] };
  if (contentType.includes('apple') || addressKind(url) === 'hls') return { kind: 'hls', url };
  throw new StreamError('bad-playlist', 'The playlist holds no http or https address');
}

function metaIntervalOf(head: ResponseHead): number {
  const interval = Number.parseInt(head.header('icy-metaint') ?? '', 10);
  if (interval > MAX_META_INTERVAL) {
    throw new StreamError(
      'bad-header',
      `The station's metadata interval is over ${MAX_META_INTERVAL} bytes`,
    );
  }
  return interval > 0 ? interval : 0;
}
