import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { addressKind } from '@greek-radio/domain/stream/address-kind';
import type { ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import { createStore } from 'zustand';
import type { StationAddress } from '../station-access';
import { wantsSound, type PlaybackState } from '../playback-state';
import { RepeatingRequest } from './repeating-request';
import type { TitleSources } from './title-sources';

const ASK_MS = { screenOn: 5000, screenOff: 15_000, untitled: 60_000 };
const PROBE_MS = { wifi: 20_000, cellular: 60_000 };
/** A probe reads the server's opening burst, which is about this far behind the backend. */
const BURST_MS = 4000;
/** After a silence this long, the song has probably ended. */
const STALE_MS = 60_000;

interface TitlePorts extends TitleSources {
  now(): number;
  isOnCellular(): boolean;
  isScreenOff(): boolean;
}

interface TitlesState {
  track: Track | null;
  /** What a probe found at the address in use. */
  stream?: Omit<ProbeResult, 'track'>;
}

/** The playing station's title: from the backend where it knows, otherwise from short probes. */
export class Titles {
  readonly store = createStore<TitlesState>(() => ({ track: null }));
  private readonly probes = new RepeatingRequest();
  private readonly asks = new RepeatingRequest();
  private playback: PlaybackState = { phase: 'idle', retry: 0 };
  private backendKnows = false;
  private backendUpdatedAt = '';
  /** The moment of the broadcast that the shown title describes. */
  private titleAsOf = -Infinity;
  private silentSince = -Infinity;
  private isFed = false;

  constructor(private readonly ports: TitlePorts) {}

  follow(playback: PlaybackState): void {
    const before = this.playback;
    this.playback = playback;
    const now = this.ports.now();
    const isNewStation = playback.station?.id !== before.station?.id;
    const isStarting = wantsSound(playback.phase) && (isNewStation || !wantsSound(before.phase));
    if (before.phase === 'playing') this.silentSince = now;

    if (isNewStation || !wantsSound(playback.phase)) this.forgetRequests();
    if (isNewStation) this.store.setState({ track: null }, true);
    else if (playback.address?.url !== before.address?.url)
      this.store.setState({ stream: undefined });

    const isBack = playback.phase === 'playing' && before.phase !== 'playing';
    const isStale = now - Math.max(this.silentSince, this.titleAsOf) >= STALE_MS;
    if ((isStarting || isBack) && isStale) this.store.setState({ track: null });
    // The first probe may have failed along with the first attempt.
    const lacksFacts = !this.store.getState().stream && !this.probes.isRunning;
    if (isStarting || (isBack && lacksFacts)) this.probeIfDue(0);
    this.tick();
  }

  tick(): void {
    const { phase, station } = this.playback;
    if (phase !== 'playing' || !station || this.isFed) return;
    const isScreenOff = this.ports.isScreenOff();
    const isUntitled = this.store.getState().stream?.offersTitles === false && !this.backendKnows;

    if (station.source === 'curated') {
      const interval = ASK_MS[isUntitled ? 'untitled' : isScreenOff ? 'screenOff' : 'screenOn'];
      this.asks.runIfDue(this.ports.now(), interval, (signal) => this.ask(station, signal));
    }
    const isOnCellular = this.ports.isOnCellular();
    const isNeeded = !this.backendKnows && !isUntitled && !(isOnCellular && isScreenOff);
    this.probeIfDue(isNeeded ? PROBE_MS[isOnCellular ? 'cellular' : 'wifi'] : Infinity);
  }

  /** While a recording's connection is open, titles come from it and cost nothing more. */
  feed(): { report(track: Track | null): void; close(): void } {
    const stationId = this.playback.station?.id;
    this.isFed = true;
    return {
      report: (track) => {
        if (this.playback.station?.id === stationId) this.show(track, this.ports.now());
      },
      close: () => (this.isFed = false),
    };
  }

  private probeIfDue(intervalMs: number): void {
    const { station, address } = this.playback;
    if (!station || !address) return;
    this.probes.runIfDue(this.ports.now(), intervalMs, (signal) =>
      this.probe(station, address, signal),
    );
  }

  private async probe(
    station: Station,
    address: StationAddress,
    signal: AbortSignal,
  ): Promise<void> {
    const asOf = this.ports.now() - BURST_MS;
    const { track, ...stream }: ProbeResult =
      addressKind(address.url) === 'hls'
        ? { format: 'hls', offersTitles: false, track: undefined }
        : await this.ports.probe(station, address, signal);
    if (signal.aborted) return;
    if (address.url === this.playback.address?.url && !this.store.getState().stream?.bitrateKbps) {
      this.store.setState({ stream });
    }
    if (track !== undefined) this.show(track, asOf);
  }

  private async ask(station: Station, signal: AbortSignal): Promise<void> {
    const asOf = this.ports.now();
    const answer = await this.ports.askBackend(station, signal).catch(() => undefined);
    if (station.id !== this.playback.station?.id) return;
    this.backendKnows = answer !== undefined;
    // A cache between us and the backend can hand back an older answer.
    if (!answer || signal.aborted || answer.updatedAt < this.backendUpdatedAt) return;
    this.backendUpdatedAt = answer.updatedAt;
    const { rawTitle, artist, title } = answer;
    this.show(rawTitle ? { rawTitle, artist, title } : null, asOf);
  }

  private show(track: Track | null, asOf: number): void {
    if (asOf < this.titleAsOf) return;
    this.titleAsOf = asOf;
    if (track?.rawTitle !== this.store.getState().track?.rawTitle) this.store.setState({ track });
  }

  private forgetRequests(): void {
    this.probes.reset();
    this.asks.reset();
    this.backendKnows = false;
    this.backendUpdatedAt = '';
    this.titleAsOf = -Infinity;
  }
}
