import { fold } from '@greek-radio/domain/matching/fold';
import { describeFileError } from '../../json-list-file';
import { locateFile } from '../library/locate-file';
import type { Clip } from './find-clips';
import type { Findings } from './findings';

export type Fields = Record<string, unknown>;

/** An entry of `videos.json` as it is written, or one that may be added. */
export interface Draft {
  /** Changed in place, so that all else that the operator wrote is kept. */
  readonly fields: Fields;
  /** Names it in a message. */
  readonly place: string;
  readonly isNew: boolean;
  clip?: Clip;
}

/** Leaves room for a number within an id's 64 characters. */
const MAX_ID_STEM = 56;

export const pathKey = (path: unknown): string =>
  String(path).trim().normalize().toLowerCase().replaceAll('\\', '/');
export const fileNameKey = (path: unknown): string => pathKey(path).replace(/.*\//, '');

export function songKey({ artist, title }: { artist?: unknown; title?: unknown } = {}): string {
  return artist && title ? [artist, title].map((name) => fold(String(name).trim())).join('\n') : '';
}

/** The listed entries, each with its clip, and then a new entry for every other clip. */
export function makeDrafts(
  folder: string,
  { listed, clips }: { listed: unknown[]; clips: Clip[] },
  { problems }: Findings,
): Draft[] {
  const byRealPath = new Map(clips.map((clip) => [clip.realPath, clip]));
  const lost = new Map<Draft, string>();
  const drafts = listed.map((entry, index) => {
    const fields = Object(entry) as Fields;
    const file = typeof fields.file === 'string' ? fields.file.trim().normalize() : '';
    const draft: Draft = { fields, place: file || `Entry ${index + 1}`, isNew: false };
    try {
      if (file) draft.clip = byRealPath.get(locateFile(folder, file));
    } catch (error) {
      lost.set(draft, describeFileError(error as Error));
    }
    return draft;
  });

  const unlisted = new Set(clips);
  for (const { clip } of drafts) if (clip) unlisted.delete(clip);
  followMovedClips([...lost.keys()], unlisted);
  for (const [{ clip, place }, cause] of lost) {
    if (!clip) problems.push(`${place}: ${cause}; its entry is kept`);
  }
  for (const clip of unlisted) {
    drafts.push({ fields: { ...clip.song, file: clip.file }, place: clip.file, isNew: true, clip });
  }
  return drafts;
}

/** A clip that was moved, renamed or converted keeps its entry, by its file's name or its song. */
function followMovedClips(lost: Draft[], unlisted: Set<Clip>): void {
  const stemKey = ({ file }: Fields): string => fileNameKey(file).replace(/\.\w+$/, '');
  for (const keyOf of [stemKey, songKey]) {
    const clips = Map.groupBy(unlisted, ({ file, song }) => keyOf({ file, ...song } as Fields));
    const stillLost = lost.filter(({ clip }) => !clip);
    for (const [key, [draft, rival]] of Map.groupBy(stillLost, ({ fields }) => keyOf(fields))) {
      const [clip, another] = clips.get(key) ?? [];
      if (!key || !draft || !clip || rival || another) continue;
      draft.clip = clip;
      draft.fields.file = clip.file;
      unlisted.delete(clip);
    }
  }
}

/** Makes an id of the song's name that is not among `taken`, and adds it there. */
export function takeId({ artist, title }: Fields, taken: Set<string>): string {
  const plain = `${artist} ${title}`.normalize('NFD').replace(/\p{M}/gu, '').normalize();
  const words = plain.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? ['video'];
  const stem = [...words.join('-')].slice(0, MAX_ID_STEM).join('');
  let id = stem;
  for (let n = 2; taken.has(id); n++) id = `${stem}-${n}`;
  taken.add(id);
  return id;
}
