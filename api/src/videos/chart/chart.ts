import { prepareQuery, prepareText, matchScore } from '@greek-radio/domain/matching/text-match';
import type { Track } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { CHART_SIZE, type ChartEntry } from '@greek-radio/domain/models/video';
import type { Settings } from '../../settings';
import { songName, type Library } from '../library/library';
import type { LibraryEntry } from '../library/library-entry';
import { toVideoResult } from '../video-result';
import { daysBefore } from './athens-days';
import type { Tallies } from './tallies';

const MAX_SONG_NAME_LENGTH = 200;

/** Counts a title that a station is playing, and tells whether it made a play. */
export function countTitle(
  library: Library,
  tallies: Tallies,
  { station, track, at }: { station: Station; track: Track; at: number },
): boolean {
  if (station.rank === undefined) return false;
  const video = library.findSong(track.rawTitle);
  if (video) return tallies.hear(station.id, songName(video), at, true);

  const { artist, title } = track;
  if (!artist || !title) return false;
  const song = songName({ artist, title });
  // "Stoxos FM 104.9 - All day music" is a slogan.
  const namesStation = matchScore(prepareQuery(station.name), prepareText(song)) > 0;
  if (namesStation || song.length > MAX_SONG_NAME_LENGTH) return false;
  return tallies.hear(station.id, song, at, false);
}

function playsByVideo(library: Library, week: Map<string, number>): Map<LibraryEntry, number> {
  const total = new Map<LibraryEntry, number>();
  for (const [song, plays] of week) {
    const video = library.named(song);
    if (video) total.set(video, plays);
  }
  return total;
}

/** The sort is stable, so equal plays keep the library's order of views. */
const mostPlayed = (library: Library, plays: Map<LibraryEntry, number>): LibraryEntry[] =>
  library.videos.toSorted((a, b) => (plays.get(b) ?? 0) - (plays.get(a) ?? 0)).slice(0, CHART_SIZE);

export function rankChart(
  library: Library,
  tallies: Tallies,
  { order, today }: { order: Settings['chart']; today: string },
): ChartEntry[] {
  const plays = playsByVideo(library, tallies.week(today));
  const entry = (video: LibraryEntry, index: number): ChartEntry => ({
    ...toVideoResult(video),
    rank: index + 1,
    plays: plays.get(video) ?? 0,
  });
  if (order === 'views') {
    const mostViewed = library.videos.slice(0, CHART_SIZE);
    return mostViewed.map((video, index) => ({ ...entry(video, index), views: video.views ?? 0 }));
  }

  const earlierPlays = playsByVideo(library, tallies.week(daysBefore(today, 1)));
  // A video that only filled yesterday's list had no place to move from.
  const yesterday = mostPlayed(library, earlierPlays).filter((video) => earlierPlays.has(video));
  return mostPlayed(library, plays).map((video, index) => ({
    ...entry(video, index),
    previousRank: yesterday.indexOf(video) + 1 || undefined,
  }));
}
