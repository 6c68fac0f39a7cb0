import type { Station } from '@greek-radio/domain/models/station';
import type { ChartEntry } from '@greek-radio/domain/models/video';
import type { Settings } from '../settings';
import type { TitleWatcher } from '../watcher/title-watcher';
import { adoptTitles } from './chart/adopt-titles';
import { athensDay } from './chart/athens-days';
import { countTitle, rankChart } from './chart/chart';
import { openTallies } from './chart/tally-file';
import type { Library } from './library/library';
import type { LibraryEntry } from './library/library-entry';
import { watchLibrary, type WatchedLibrary } from './library/watched-library';

const MAX_STATIONS_ON_AIR = 5;

export interface Videos {
  library: WatchedLibrary;
  chart(): ChartEntry[];
  /** The videos that the chart holds, which a viewer is likely to tap. */
  likelyVideos(): LibraryEntry[];
  /** Best ranked first. */
  stationsPlaying(video: LibraryEntry): Station[];
  close(): Promise<void>;
}

/** Opens the library and the tallies, and counts what the watcher hears from now on. */
export async function openVideos(
  settings: Settings,
  watcher: TitleWatcher,
  log: (line: string) => void,
): Promise<Videos> {
  const store = await openTallies(settings.dataDir, log);
  const { tallies } = store;
  let adoption = new AbortController();
  const library = await watchLibrary(settings.videoLibrary, log, adopt);
  let ranked: { library: Library; stamp: string; entries: ChartEntry[] } | undefined;

  function adopt(): void {
    adoption.abort();
    adoption = new AbortController();
    const { revision } = tallies;
    const { signal } = adoption;
    void adoptTitles(library.current, tallies, signal).then(() => {
      if (!signal.aborted && tallies.revision !== revision) store.saveSoon();
    });
  }
  adopt();

  watcher.onHeard((station, track, at) => {
    if (countTitle(library.current, tallies, { station, track, at })) store.saveSoon();
  });

  const videos: Videos = {
    library,
    likelyVideos: () => videos.chart().flatMap(({ videoId }) => library.current.get(videoId) ?? []),
    chart() {
      const today = athensDay(Date.now());
      const stamp = `${today} ${tallies.revision}`;
      if (ranked?.library !== library.current || ranked.stamp !== stamp) {
        const entries = rankChart(library.current, tallies, { order: settings.chart, today });
        ranked = { library: library.current, stamp, entries };
      }
      return ranked.entries;
    },
    stationsPlaying: (video) =>
      watcher
        .onAir()
        .filter(
          ({ nowPlaying }) => nowPlaying && library.current.findSong(nowPlaying.rawTitle) === video,
        )
        .slice(0, MAX_STATIONS_ON_AIR),
    close() {
      adoption.abort();
      library.close();
      return store.close();
    },
  };
  return videos;
}
