import {
  chartEntrySchema,
  videoOnAirSchema,
  videoResultSchema,
  type ChartEntry,
  type VideoOnAir,
  type VideoResult,
} from '@greek-radio/domain/models/video';
import { MAX_VIDEO_QUESTION_LENGTH } from '@greek-radio/domain/request-limits';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { Backend } from '@/core/platform/network/backend';
import { isFresh, type DeviceCache } from '@/core/platform/storage/device-cache';

const CHART_KEY = 'top-greece';
const SEARCHES_KEY = 'video-searches';
const MAX_AGE_MS = 6 * 60 * 60 * 1000;
const SEARCHES_KEPT = 50;

interface Search {
  key: string;
  at: number;
  videos: VideoResult[];
}

// Functions, so that zod is not loaded at the app's start.
const parseChart = (value: unknown): ChartEntry[] => chartEntrySchema.array().parse(value);
const parseSearches = (value: unknown): Search[] =>
  z
    .object({ key: z.string(), at: z.number(), videos: videoResultSchema.array() })
    .array()
    .parse(value);

interface ChartState {
  /** Absent until the cache or the backend gives a list. */
  entries?: readonly ChartEntry[];
  savedAt: number;
  /** How the latest download is going. When it has failed, the last list stays. */
  download: 'none' | 'running' | 'failed';
}

/** The Top 50 and video searches, each kept on the device for 6 hours, and as a fallback after. */
export class Videos {
  readonly chart = createStore<ChartState>(() => ({ savedAt: 0, download: 'none' }));
  private cachedChartShown?: Promise<void>;
  private refreshing?: Promise<void>;
  private searches?: Promise<Map<string, Search>>;

  constructor(private readonly sources: { backend: Backend; savedAnswers: DeviceCache }) {}

  /** Asks the backend nothing. */
  showCachedChart(): Promise<void> {
    return (this.cachedChartShown ??= this.sources.savedAnswers
      .read(CHART_KEY, parseChart)
      .then((cached) => {
        if (cached) this.chart.setState({ entries: cached.value, savedAt: cached.savedAt });
      }));
  }

  async refreshChartIfStale(): Promise<void> {
    await this.showCachedChart();
    if (!isFresh(this.chart.getState().savedAt, MAX_AGE_MS)) await this.refreshChart();
  }

  refreshChart(): Promise<void> {
    return (this.refreshing ??= this.downloadChart().finally(() => (this.refreshing = undefined)));
  }

  /** The ten best matches. Rejects when the backend fails and this search was never made before. */
  search(query: string, signal?: AbortSignal): Promise<VideoResult[]> {
    return this.ask('q', query.trim(), signal);
  }

  /** The video of the very song that a radio title names, by the chart's rules. */
  async findSong(rawTitle: string, signal?: AbortSignal): Promise<VideoResult | undefined> {
    return (await this.ask('song', rawTitle, signal))[0];
  }

  /** One video, with the stations that are playing its song now. Never cached. */
  async lookUp(videoId: string, signal?: AbortSignal): Promise<VideoOnAir | undefined> {
    return videoOnAirSchema.array().parse(await this.request('id', videoId, signal))[0];
  }

  private async downloadChart(): Promise<void> {
    await this.showCachedChart();
    this.chart.setState({ download: 'running' });
    try {
      const entries = parseChart((await this.sources.backend.get('/videos/top-greece')).data);
      this.chart.setState({ entries, savedAt: Date.now(), download: 'none' });
      await this.sources.savedAnswers.write(CHART_KEY, entries);
    } catch {
      this.chart.setState({ download: 'failed' });
    }
  }

  private async ask(
    kind: 'q' | 'song',
    text: string,
    signal?: AbortSignal,
  ): Promise<VideoResult[]> {
    const searches = await (this.searches ??= this.readSearches());
    const key = `${kind}:${text}`;
    const known = searches.get(key);
    if (known && isFresh(known.at, MAX_AGE_MS)) return known.videos;
    try {
      const videos = videoResultSchema.array().parse(await this.request(kind, text, signal));
      searches.delete(key);
      // A song with no video is asked about again, since the operator may have added it since.
      if (kind === 'q' || videos.length > 0) searches.set(key, { key, at: Date.now(), videos });
      for (const old of [...searches.keys()].slice(0, -SEARCHES_KEPT)) searches.delete(old);
      void this.sources.savedAnswers.write(SEARCHES_KEY, [...searches.values()]);
      return videos;
    } catch (error) {
      if (known) return known.videos;
      throw error;
    }
  }

  private async readSearches(): Promise<Map<string, Search>> {
    const cached = await this.sources.savedAnswers.read(SEARCHES_KEY, parseSearches);
    return new Map(cached?.value.map((search) => [search.key, search]));
  }

  private async request(name: string, text: string, signal?: AbortSignal): Promise<unknown> {
    const params = { [name]: text.slice(0, MAX_VIDEO_QUESTION_LENGTH) };
    return (await this.sources.backend.get('/videos/search', { params, signal })).data;
  }
}
