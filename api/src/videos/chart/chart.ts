import { CHART_SIZE, type ChartEntry, type ChartSong } from '@greek-radio/domain/models/video';
import { inSlices } from '../../in-slices';
import type { Settings } from '../../settings';
import type { Library } from '../library/library';
import { toVideoResult } from '../video-result';
import type { Airplay } from './airplay';
import { daysBefore } from './athens-days';
import type { Song, Songs } from './songs';
import { Week, type PlayedSong } from './week';

const STATIONS_SHOWN = 5;

/** The Top 50's two views of one week. */
export interface Chart {
  videos: ChartEntry[];
  songs: ChartSong[];
  week: Week;
}

export async function rankChart(
  { songs, tallies }: Airplay,
  { order, today }: { order: Settings['chart']; today: string },
): Promise<Chart> {
  const { all, library } = songs;
  const week = await Week.ending(today, all);
  const earlier = await Week.ending(daysBefore(today, 1), all);
  const since = tallies.countedSince(today);
  const countedSince = since === undefined ? undefined : new Date(since).toISOString();
  const videos = order === 'views' ? mostViewed(library, week) : videoRows(library, week, earlier);
  return {
    videos: videos.map((row) => ({ ...row, countedSince })),
    songs: (await songRows(songs, week, earlier)).map((row) => ({ ...row, countedSince })),
    week,
  };
}

const placeIn = (chart: PlayedSong[], song: Song): number | undefined =>
  chart.findIndex((played) => played.song === song) + 1 || undefined;

async function songRows(songs: Songs, week: Week, earlier: Week): Promise<ChartSong[]> {
  const yesterday = await topSongs(earlier);
  const rows: ChartSong[] = [];
  await inSlices(await topSongs(week), ({ song, plays }) =>
    rows.push({
      songId: song.id,
      rank: rows.length + 1,
      ...(song.video ? toVideoResult(song.video) : songs.shownName(song)),
      plays,
      previousRank: placeIn(yesterday, song),
      days: week.playsByDay(song),
      stations: week.playsByStation(song).slice(0, STATIONS_SHOWN),
    }),
  );
  return rows;
}

/** Equal plays go by the number of stations, and then by id, which favours no name. */
async function topSongs(week: Week): Promise<PlayedSong[]> {
  const top: (PlayedSong & { stations: number })[] = [];
  await inSlices(
    week.played.toSorted((a, b) => b.plays - a.plays),
    ({ song, plays }) => {
      if (plays < (top[CHART_SIZE - 1]?.plays ?? 0) || !week.isRealSong(song)) return;
      top.push({ song, plays, stations: week.playsByStation(song).length });
    },
  );
  return top
    .sort(
      (a, b) => b.plays - a.plays || b.stations - a.stations || (a.song.id < b.song.id ? -1 : 1),
    )
    .slice(0, CHART_SIZE);
}

function videoRows(library: Library, week: Week, earlier: Week): ChartEntry[] {
  const yesterday = topVideos(library, earlier);
  const played = new Map(topVideos(library, week).map((one) => [one.song.video, one]));
  const videos = new Set([...played.keys(), ...library.videos.slice(0, CHART_SIZE)]);
  return [...videos]
    .filter((video) => video !== undefined)
    .slice(0, CHART_SIZE)
    .map((video, index) => {
      const { song, plays = 0 } = played.get(video) ?? {};
      const previousRank = song && placeIn(yesterday, song);
      return { ...toVideoResult(video), rank: index + 1, plays, previousRank };
    });
}

/** Equal plays keep the library's order of views. */
function topVideos(library: Library, week: Week): PlayedSong[] {
  return week.played
    .flatMap((one) => (one.song.video ? { ...one, place: library.placeOf(one.song.video) } : []))
    .sort((a, b) => b.plays - a.plays || a.place - b.place)
    .slice(0, CHART_SIZE);
}

function mostViewed(library: Library, week: Week): ChartEntry[] {
  const plays = new Map(week.played.map((one) => [one.song.video, one.plays]));
  return library.videos.slice(0, CHART_SIZE).map((video, index) => ({
    ...toVideoResult(video),
    rank: index + 1,
    plays: plays.get(video) ?? 0,
    views: video.views ?? 0,
  }));
}
