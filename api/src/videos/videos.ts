import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import type { SongOnAir } from '@greek-radio/domain/models/video';
import { inSlices } from '../in-slices';
import type { Settings } from '../settings';
import type { TitleWatcher } from '../watcher/title-watcher';
import { Airplay } from './chart/airplay';
import { athensDay } from './chart/athens-days';
import { rankChart, type Chart } from './chart/chart';
import type { Songs } from './chart/songs';
import { openTallies } from './chart/tally-file';
import type { LibraryEntry } from './library/library-entry';
import { watchLibrary, type WatchedLibrary } from './library/watched-library';

const MAX_STATIONS_ON_AIR = 20;

export interface Videos {
  library: WatchedLibrary;
  chart(): Promise<Chart>;
  /** The videos that the chart last held, which a viewer is likely to tap. */
  likelyVideos(): LibraryEntry[];
  songsOnAir(): Promise<SongOnAir[]>;
  /** Best ranked first. */
  stationsPlaying(video: LibraryEntry): Promise<Station[]>;
  close(): Promise<void>;
}

/** Opens the library and the tallies, and counts what the watcher hears from now on. */
export async function openVideos(
  settings: Pick<Settings, 'dataDir' | 'videoLibrary' | 'chart'>,
  watcher: Pick<TitleWatcher, 'onHeard' | 'onAir'>,
  log: (line: string) => void,
): Promise<Videos> {
  const library = await watchLibrary(settings.videoLibrary, log);
  const store = await openTallies(settings.dataDir, log).catch((error: unknown) => {
    library.close();
    throw error;
  });
  const airplay = await Airplay.open(store.tallies, library.current);
  library.follow((current) => void airplay.changeLibrary(current));
  watcher.onHeard((station, track, at) => {
    if (airplay.hear(station.id, track, at)) store.saveSoon();
  });

  let ranked: { songs: Songs; stamp: string; chart: Promise<Chart> } | undefined;
  let latest: Chart | undefined;
  async function chart(): Promise<Chart> {
    const today = athensDay(Date.now());
    const stamp = `${today} ${store.tallies.revision}`;
    const { songs } = airplay;
    if (ranked?.songs !== songs || ranked.stamp !== stamp) {
      ranked = { songs, stamp, chart: rankChart(airplay, { order: settings.chart, today }) };
    }
    return (latest = await ranked.chart);
  }
  await chart();

  /** The stations, best ranked first, by what `identify` makes of their titles. */
  async function onAirBy<T>(
    identify: (rawTitle: string) => T | undefined,
  ): Promise<Map<T, StationOnAir[]>> {
    const stations = new Map<T, StationOnAir[]>();
    await inSlices(watcher.onAir(), (station) => {
      const playing = station.nowPlaying && identify(station.nowPlaying.rawTitle);
      if (!playing) return;
      const others = stations.get(playing) ?? [];
      stations.set(playing, [...others, station].slice(0, MAX_STATIONS_ON_AIR));
    });
    return stations;
  }

  return {
    library,
    chart,
    likelyVideos: () =>
      latest?.videos.flatMap(({ videoId }) => library.current.get(videoId) ?? []) ?? [],
    async songsOnAir() {
      const { week } = await chart();
      const { songs } = airplay;
      return [...(await onAirBy((text) => songs.find(text)))]
        .filter(([song]) => week.isRealSong(song))
        .map(([song, stations]) => ({ songId: song.id, stationIds: stations.map(({ id }) => id) }));
    },
    async stationsPlaying({ videoId }) {
      const playing = await onAirBy((text) => library.current.findSong(text)?.videoId);
      return playing.get(videoId) ?? [];
    },
    close() {
      library.close();
      return store.close();
    },
  };
}
