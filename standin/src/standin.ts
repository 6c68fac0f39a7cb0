import { crc32 } from 'node:zlib';
import type { Station } from '@greek-radio/domain/models/station';
import type { AudioCodec } from '@greek-radio/domain/stream/frame-header';
import { loadLoop, loadOggLoop, type AudioLoop } from './audio-library';
import type { Exchange, StandinRequest } from './exchange';
import type { Fault } from './fault';
import { HLS_SEGMENT_NAME, serveHlsPlaylist, serveHlsSegment } from './hls';
import { encodeTitle, LiveFeed, type Charset } from './live-feed';
import type { Port } from './port';
import { streamAudio } from './stream-audio';

export interface StandinOptions {
  codec?: AudioCodec;
  /** 128 (the default), 64 or 32. */
  bitrateKbps?: number;
  title?: string;
  /** Played in turn, round and round, until `setTitle` is called. */
  titles?: string[];
  secondsPerTitle?: number;
  fault?: Fault;
  charset?: Charset;
  metadata?: boolean;
  burstBytes?: number;
  metaInterval?: number;
  /** Sent to each listener before the broadcast. */
  preRoll?: Uint8Array;
  station?: Partial<Station>;
}

/** Where a stand-in lives. */
export interface StandinSite {
  audioDir: string;
  port: Port;
  /** Set when the port is shared and so can't be shut: an address that refuses connections. */
  refusingUrl?: string;
}

const DEFAULT_TITLE = 'Παραδοσιακό - Μισιρλού';
const ADDRESS_NAMES: Partial<Record<Fault, string>> = {
  pls: 'listen.pls',
  m3u: 'listen.m3u',
  hls: 'live.m3u8',
};
const FIRST_LINES: Partial<Record<Fault, string>> = {
  'icy-status': 'ICY 200 OK',
  'odd-header': 'HTTP/1.0 200 OK\r\nThe best music in town',
};
const FILE_SECONDS = 5;
/** Where the station's redirects and playlists lead. */
const AUDIO_NAME = 'audio';
const CUTTING_FAULTS: (Fault | null)[] = ['refused', 'not-found', 'web-page'];
const MAX_LOGGED_REQUESTS = 5000;

/** One pretend radio station. */
export class Standin {
  readonly url: string;
  readonly station: Station;
  /** Oldest first; a redirect or a playlist counts as a request of its own. */
  readonly requests: StandinRequest[] = [];
  private readonly options: StandinOptions;
  private readonly site: StandinSite;
  private readonly audioUrl: string;
  private readonly bitrateKbps: number;
  private readonly loop: AudioLoop;
  private readonly addedAt = performance.now();
  private readonly exchanges = new Set<Exchange>();
  private titles: string[];
  private fault: Fault | null = null;

  constructor(id: string, options: StandinOptions, site: StandinSite) {
    const { codec = 'mp3', bitrateKbps = 128, fault = null } = options;
    const base = `${site.port.origin}/${encodeURIComponent(id)}`;
    this.options = options;
    this.site = site;
    this.url = `${base}/${(fault && ADDRESS_NAMES[fault]) ?? 'live'}`;
    this.audioUrl = `${base}/${AUDIO_NAME}`;
    this.bitrateKbps = bitrateKbps;
    this.loop = loadLoop(site.audioDir, codec, bitrateKbps);
    this.titles = options.titles ?? [options.title ?? DEFAULT_TITLE];
    this.station = {
      id,
      source: 'curated',
      name: `Stand-in ${id}`,
      streamUrl: this.url,
      country: 'GR',
      genres: ['music'],
      bitrateKbps,
      codec: codec.toUpperCase(),
      ...options.station,
    };
    this.setFault(fault);
  }

  setTitle(rawTitle: string): void {
    this.titles = [rawTitle];
  }

  setFault(fault: Fault | null): void {
    this.fault = fault;
    if (!this.site.refusingUrl) this.site.port.setOpen(fault !== 'refused');
    if (CUTTING_FAULTS.includes(fault)) this.dropConnections();
  }

  dropConnections(): void {
    for (const { socket } of this.exchanges) socket.destroy();
  }

  /** Called by the server for every request under this station's path. */
  answer(exchange: Exchange, name: string): void {
    if (this.requests.push(exchange.request) > MAX_LOGGED_REQUESTS) this.requests.shift();
    this.exchanges.add(exchange);
    exchange.socket.once('close', () => this.exchanges.delete(exchange));

    const { fault } = this;
    const isBrowser = exchange.request.userAgent.includes('Mozilla');
    if (fault === 'never-answers') return;
    if (fault === 'refused') exchange.redirect(this.site.refusingUrl ?? this.url);
    else if (fault === 'not-found') exchange.replyNotFound();
    else if (fault === 'web-page' || (fault === 'web-page-for-browsers' && isBrowser)) {
      const page = '<!DOCTYPE html><title>Stand-in</title><p>Stream status: on air';
      exchange.reply('200 OK', { 'Content-Type': 'text/html' }, page);
    } else if (fault === 'file') {
      const file = this.loop.bytes.subarray(0, FILE_SECONDS * this.bitrateKbps * 125);
      exchange.reply('200 OK', { 'Content-Type': this.loop.contentType }, file);
    } else this.route(exchange, name);
  }

  private route(exchange: Exchange, name: string): void {
    const servedAs = (this.fault && ADDRESS_NAMES[this.fault]) ?? name;
    const segment = HLS_SEGMENT_NAME.exec(name)?.[1];
    if (name === AUDIO_NAME) this.broadcast(exchange);
    else if (segment) serveHlsSegment(exchange, this.hlsLoop, Number(segment));
    else if (servedAs === ADDRESS_NAMES.hls) serveHlsPlaylist(exchange, this.hlsLoop);
    else if (servedAs === ADDRESS_NAMES.pls) {
      const playlist = `[playlist]\r\nNumberOfEntries=1\r\nFile1=${this.audioUrl}\r\nVersion=2\r\n`;
      exchange.reply('200 OK', { 'Content-Type': 'audio/x-scpls' }, playlist);
    } else if (servedAs === ADDRESS_NAMES.m3u) {
      exchange.reply('200 OK', { 'Content-Type': 'audio/x-mpegurl' }, this.audioUrl);
    } else if (this.fault === 'redirect') exchange.redirect(this.audioUrl);
    else this.broadcast(exchange);
  }

  private broadcast(exchange: Exchange): void {
    const { metadata = true, burstBytes = 64 * 1024, metaInterval = 16_000 } = this.options;
    const isOgg = this.fault === 'chained-ogg';
    const loop = isOgg ? loadOggLoop(this.site.audioDir) : this.loop;
    const sendsTitles =
      exchange.request.wantsMetadata &&
      metadata &&
      metaInterval > 0 &&
      !isOgg &&
      this.fault !== 'no-metadata';

    exchange.writeHead((this.fault && FIRST_LINES[this.fault]) ?? 'HTTP/1.0 200 OK', {
      'Content-Type': loop.contentType,
      'icy-br': this.bitrateKbps,
      ...(sendsTitles && { 'icy-metaint': metaInterval }),
    });
    const feed = new LiveFeed({
      loop,
      // Stations share their tunes, so each starts at a place of its own.
      onAirSeconds: isOgg ? undefined : this.secondsOnAir + (crc32(this.station.id) % 1000),
      burstBytes,
      preRoll: this.options.preRoll,
      metadata: sendsTitles
        ? { interval: metaInterval, title: () => this.encodedTitle }
        : undefined,
    });
    streamAudio(exchange, feed, () => this.fault);
  }

  private get hlsLoop(): AudioLoop {
    return loadLoop(this.site.audioDir, 'aac', this.bitrateKbps);
  }

  private get secondsOnAir(): number {
    return (performance.now() - this.addedAt) / 1000;
  }

  private get encodedTitle(): Uint8Array {
    const { secondsPerTitle = 30, charset = 'utf-8' } = this.options;
    const title = this.titles[Math.floor(this.secondsOnAir / secondsPerTitle) % this.titles.length];
    return encodeTitle(title ?? '', this.fault === 'windows-1253' ? this.fault : charset);
  }
}
