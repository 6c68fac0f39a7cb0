import { randomBytes } from 'node:crypto';
import { bestSpelling, readSpelling } from '@greek-radio/domain/matching/best-spelling';
import { SongIndex, type SongName } from '@greek-radio/domain/matching/song-index';
import { SongNamer, type HeardName } from '@greek-radio/domain/matching/song-namer';
import { inSlices } from '../../in-slices';
import { songName, type Library } from '../library/library';
import type { LibraryEntry } from '../library/library-entry';
import type { Title } from './tallies';

export interface Song {
  id: string;
  knownAs: SongName;
  video?: LibraryEntry;
  titles: Title[];
}

const playsOf = ({ counts }: Title): number => counts.reduce((sum, { plays }) => sum + plays, 0);
const stationsOf = ({ counts }: Title): number => new Set(counts.map((c) => c.stationId)).size;

/** The counted titles, sorted into songs and tied to one library's videos. */
export class Songs {
  readonly all: Song[] = [];
  private readonly namer = new SongNamer();
  /** Only the spelling that began each song, so that a vague one can't join two songs together. */
  private readonly index = new SongIndex<SongName & { song: Song }>();
  private readonly byVideo = new Map<LibraryEntry, Song>();
  private readonly byText = new Map<string, Song | undefined>();
  private readonly spellings = new Map<Title, SongName | undefined>();

  private constructor(readonly library: Library) {}

  /** With all the titles at hand, the surest spellings can begin the songs. */
  static async sort(titles: Title[], library: Library): Promise<Songs> {
    const songs = new Songs(library);
    const learnt: { title: Title; stations: number; read(): HeardName | undefined }[] = [];
    await inSlices(titles, (title) => {
      const stations = stationsOf(title);
      learnt.push({ title, stations, read: songs.namer.learn(title.text, stations) });
    });

    const byMerit = new Map<number, [Title, HeardName | undefined][]>();
    await inSlices(learnt, ({ title, stations, read }) => {
      const name = read();
      const merit = (name?.certainty ?? -1) - 1 / (stations + 1);
      if (!byMerit.has(merit)) byMerit.set(merit, []);
      byMerit.get(merit)?.push([title, name]);
    });
    const bestFirst = [...byMerit].sort(([a], [b]) => b - a).flatMap(([, equals]) => equals);
    await inSlices(bestFirst, ([title, name]) => songs.place(title, name));
    await songs.keepEarlierIds();
    return songs;
  }

  /** The songs as they were last sorted, which spares a start from matching the week again. */
  static async restore(titles: Title[], library: Library): Promise<Songs> {
    const songs = new Songs(library);
    const byId = new Map<string | undefined, Song>();
    await inSlices(titles, ({ text, knownAs, songId }) => {
      if (!knownAs || !songId) return;
      const video = songs.videoOf(text, knownAs);
      byId.set(songId, songs.know(knownAs, byId.get(songId) ?? songs.open(knownAs, video, songId)));
    });
    if (byId.size === 0) return Songs.sort(titles, library);

    await inSlices(titles, (title) => {
      const song = byId.get(title.songId);
      if (song) songs.file(title, song);
      else songs.add(title);
    });
    await inSlices(songs.all, (song) =>
      songs.namer.learn(songName(song.knownAs), song.titles.length),
    );
    return songs;
  }

  /** How many titles have been sorted. */
  get size(): number {
    return this.byText.size;
  }

  add(title: Title): void {
    if (this.byText.has(title.text)) return;
    title.songId = this.place(title, this.namer.learn(title.text, 1)())?.id;
  }

  /** The song of a title that has been counted. */
  get(text: string): Song | undefined {
    return this.byText.get(text);
  }

  /** The same for any title. */
  find(text: string): Song | undefined {
    return this.byText.has(text) ? this.get(text) : this.index.find(text)?.song;
  }

  shownName({ knownAs, titles }: Song): SongName {
    const heard = titles.flatMap((title) => {
      if (!this.spellings.has(title)) this.spellings.set(title, readSpelling(title.text, knownAs));
      const name = this.spellings.get(title);
      return name ? { ...name, plays: playsOf(title) } : [];
    });
    return {
      artist: bestSpelling(heard, 'artist') ?? knownAs.artist,
      title: bestSpelling(heard, 'title') ?? knownAs.title,
    };
  }

  private place(title: Title, name?: HeardName): Song | undefined {
    title.knownAs = undefined;
    const song = this.knownSong(title, name) ?? this.beginSong(title, name);
    this.file(title, song);
    return song;
  }

  private knownSong({ text }: Title, name?: HeardName): Song | undefined {
    const tidied = name ? songName(name) : text;
    // The library may know that "12 Μήνες" is not track 12, "Μήνες".
    const video = name && !name.isPlain && this.library.findSong(tidied);
    if (video) return this.byVideo.get(video);
    return (this.index.find(tidied) ?? (tidied === text ? undefined : this.index.find(text)))?.song;
  }

  private beginSong(title: Title, name?: HeardName): Song | undefined {
    const video = this.videoOf(title.text, name);
    const surest = name?.isPlain ? name : (video ?? name);
    if (!surest) return undefined;
    title.knownAs = { artist: surest.artist, title: surest.title };
    return this.know(
      title.knownAs,
      this.open(title.knownAs, video, randomBytes(6).toString('hex')),
    );
  }

  private videoOf(text: string, name?: SongName): LibraryEntry | undefined {
    return (name && this.library.findSong(songName(name))) ?? this.library.findSong(text);
  }

  /** A new song, unless the video has one already. */
  private open(knownAs: SongName, video: LibraryEntry | undefined, id: string): Song {
    let song = video && this.byVideo.get(video);
    if (!song) this.all.push((song = { id, knownAs, video, titles: [] }));
    if (video) this.byVideo.set(video, song);
    return song;
  }

  private know(name: SongName, song: Song): Song {
    this.index.add({ ...name, song });
    return song;
  }

  private file(title: Title, song: Song | undefined): void {
    if (song) song.titles.push(title);
    else title.songId = undefined;
    this.byText.set(title.text, song);
  }

  /** A song takes the id of its most played title, unless an earlier song has it. */
  private async keepEarlierIds(): Promise<void> {
    const taken = new Set<string | undefined>([undefined]);
    await inSlices(this.all, (song) => {
      const titles = song.titles.toSorted((a, b) => playsOf(b) - playsOf(a));
      song.id = titles.find(({ songId }) => !taken.has(songId))?.songId ?? song.id;
      taken.add(song.id);
      for (const title of titles) title.songId = song.id;
    });
  }
}
