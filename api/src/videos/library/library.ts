import { ArtistIndex } from '@greek-radio/domain/matching/artist-index';
import { SearchIndex } from '@greek-radio/domain/matching/search-index';
import { SongIndex, type SongName } from '@greek-radio/domain/matching/song-index';
import { LRUCache } from 'lru-cache';
import { inSlices } from '../../in-slices';
import type { LibraryEntry } from './library-entry';

/** Listeners ask about the same titles many times over. */
const REMEMBERED_TITLES = 5000;

export const songName = ({ artist, title }: SongName): string => `${artist} - ${title}`;

/** One reading of the operator's videos, indexed. It never changes. */
export class Library {
  private readonly byId = new Map<string, LibraryEntry>();
  private readonly places = new Map<LibraryEntry, number>();
  private readonly bySongName = new Map<string, LibraryEntry>();
  private readonly words: SearchIndex<LibraryEntry>;
  private readonly songs = new SongIndex<LibraryEntry>();
  private readonly artists = new ArtistIndex<LibraryEntry>();
  private readonly ties = new LRUCache<string, { video?: LibraryEntry }>({
    max: REMEMBERED_TITLES,
    memoMethod: (rawTitle) => ({ video: this.songs.find(rawTitle) }),
  });

  /** The most viewed first, and otherwise in the file's order. Every tie is settled this way. */
  private constructor(readonly videos: readonly LibraryEntry[]) {
    this.words = new SearchIndex(videos, ({ title, artist, channel = '' }) => [
      title,
      artist,
      channel,
    ]);
  }

  static async index(entries: LibraryEntry[]): Promise<Library> {
    const library = new Library(entries.toSorted((a, b) => (b.views ?? 0) - (a.views ?? 0)));
    await inSlices(library.videos, (video) => library.add(video));
    return library;
  }

  get(videoId: string): LibraryEntry | undefined {
    return this.byId.get(videoId);
  }

  /** Its position in `videos`. */
  placeOf(video: LibraryEntry): number {
    return this.places.get(video) ?? this.videos.length;
  }

  search(query: string, limit: number): LibraryEntry[] {
    return this.words.search(query, limit);
  }

  /** The videos that share a performer with `artist`. */
  byArtist(artist: string, limit: number): LibraryEntry[] {
    return this.artists.find(artist, limit);
  }

  /** The video of the song that a radio title names. */
  findSong(rawTitle: string): LibraryEntry | undefined {
    return this.bySongName.get(rawTitle) ?? this.ties.memo(rawTitle).video;
  }

  private add(video: LibraryEntry): void {
    this.byId.set(video.videoId, video);
    this.places.set(video, this.places.size);
    if (!this.bySongName.has(songName(video))) this.bySongName.set(songName(video), video);
    this.songs.add(video);
    this.artists.add(video);
    this.words.build(1);
  }
}
