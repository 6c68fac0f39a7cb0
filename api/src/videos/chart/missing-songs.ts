import { SongIndex } from '@greek-radio/domain/matching/song-index';
import { parseTrack } from '@greek-radio/domain/stream/track';
import type { Library } from '../library/library';

/** Only this many of the most played spellings can lead the list; the rest add their plays. */
const CANDIDATES = 300;

export interface MissingSong {
  artist: string;
  title: string;
  plays: number;
}

/** The songs of a week's tallies that have no video, most played first, with spellings merged. */
export function missingSongs(library: Library, week: Map<string, number>): MissingSong[] {
  const spellings = [...week].filter(([name]) => !library.findSong(name));
  spellings.sort(([, a], [, b]) => b - a);

  const songs: MissingSong[] = [];
  let index = new SongIndex(songs);
  spellings.forEach(([name, plays], place) => {
    const song = index.find(name);
    if (song) song.plays += plays;
    else if (place < CANDIDATES) {
      const { artist = '', title = name } = parseTrack(name) ?? {};
      songs.push({ artist, title, plays });
      index = new SongIndex(songs);
    }
  });
  return songs.sort((a, b) => b.plays - a.plays);
}
