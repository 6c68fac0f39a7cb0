import { SearchIndex } from '@greek-radio/domain/matching/search-index';
import { SongIndex } from '@greek-radio/domain/matching/song-index';
import { LRUCache } from 'lru-cache';
import type { LibraryEntry } from './library-entry';

/** The watcher hears each title many times over. */
const REMEMBERED_TITLES = 5000;

/** One spelling for a song, whichever way a station wrote it. */
export const songName = ({ artist, title }: { artist: string; title: string }): string =>
  `${artist} - ${title}`;

/** One reading of the operator's videos, indexed. It never changes. */
export class Library {
  /** The most viewed first, and otherwise in the file's order. Every tie is settled this way. */
  readonly videos: readonly LibraryEntry[];
  private readonly byId: Map<string, LibraryEntry>;
  private readonly bySongName = new Map<string, LibraryEntry>();
  private readonly words: SearchIndex<LibraryEntry>;
  private readonly songs: SongIndex<LibraryEntry>;
  private readonly ties = new LRUCache<string, { video?: LibraryEntry }>({
    max: REMEMBERED_TITLES,
    memoMethod: (rawTitle) => ({ video: this.songs.find(rawTitle) }),
  });

  constructor(entries: LibraryEntry[]) {
    this.videos = entries.toSorted((a, b) => (b.views ?? 0) - (a.views ?? 0));
    this.byId = new Map(entries.map((video) => [video.videoId, video]));
    for (const video of this.videos.toReversed()) this.bySongName.set(songName(video), video);
    this.songs = new SongIndex(this.videos);
    this.words = new SearchIndex(this.videos, (video) => [
      video.title,
      video.artist,
      video.channel ?? '',
    ]);
    this.words.build();
  }

  static async index(entries: LibraryEntry[]): Promise<Library> {
    return new Library(entries);
  }

  get(videoId: string): LibraryEntry | undefined {
    return this.byId.get(videoId);
  }

  search(query: string, limit: number): LibraryEntry[] {
    return this.words.search(query, limit);
  }

  /** By its exact `songName`. */
  named(name: string): LibraryEntry | undefined {
    return this.bySongName.get(name);
  }

  /** The video of the song that a radio title names. */
  findSong(rawTitle: string): LibraryEntry | undefined {
    return this.named(rawTitle) ?? this.ties.memo(rawTitle).video;
  }
}
