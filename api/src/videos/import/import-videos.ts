import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describeFileError } from '../../json-list-file';
import { parseEntry } from '../../list-entry';
import { entrySchema } from '../library/library-entry';
import { applySheet } from './apply-sheet';
import { checkClip } from './check-clip';
import { makeDrafts, songKey, takeId, type Draft, type Fields } from './drafts';
import { forEachClip, hasFfmpeg, type OnProgress } from './ffmpeg';
import { findClips } from './find-clips';
import type { Findings } from './findings';
import { readListed, writeListed } from './list-file';
import { readSheet } from './read-sheet';
import { takeThumbnail } from './take-thumbnail';

export interface ImportOptions {
  /** By default the folder's `videos.csv`, if there is one. */
  sheet?: string;
  onProgress?: OnProgress;
}

export interface ImportReport extends Findings {
  added: number;
  changed: number;
  unchanged: number;
  /** The clips that were neither checked nor given a thumbnail, for want of ffmpeg. */
  unchecked: number;
}

/** Brings the folder's `videos.json` up to date with its clips. It removes no entry. */
export async function importVideos(
  folder: string,
  { onProgress, ...options }: ImportOptions = {},
): Promise<ImportReport> {
  const findings: Findings = { problems: [], notes: [] };
  const clips = await findClips(folder, findings);
  const before = await readListed(folder);
  const listed = structuredClone(before);
  const all = makeDrafts(folder, { listed, clips }, findings);
  const sheet = options.sheet ?? [join(folder, 'videos.csv')].find(existsSync);
  if (sheet !== undefined) {
    applySheet(folder, { rows: await readSheet(sheet, findings), drafts: all }, findings);
  }
  const drafts = withoutIncomplete(folder, all, findings);

  const toInspect = drafts.filter(
    ({ clip, isNew, fields }) => clip && (isNew || !fields.thumbnail),
  );
  const canInspect = toInspect.length > 0 && (await hasFfmpeg());
  const unplayable = new Set<Draft>();
  if (canInspect) {
    const results = await forEachClip(toInspect, onProgress, (draft) => inspect(folder, draft));
    for (const { draft, problem, notes } of results) {
      findings.notes.push(...notes.map((note) => `${draft.place}: ${note}`));
      if (!problem) continue;
      findings.problems.push(
        `${draft.place}: ${problem}${draft.isNew ? '' : '; its entry is kept'}`,
      );
      unplayable.add(draft);
    }
  }

  const kept = drafts.filter((draft) => !unplayable.has(draft));
  noteDoubts(kept, findings);
  const added = kept.filter(({ isNew }) => isNew).map(({ fields }) => inReadingOrder(fields));
  const isChanged = (entry: unknown, at: number): boolean =>
    JSON.stringify(entry) !== JSON.stringify(before[at]);
  const changed = listed.filter(isChanged).length;
  if (added.length + changed > 0) await writeListed(folder, [...listed, ...added], before);
  return {
    ...findings,
    added: added.length,
    changed,
    unchanged: listed.length - changed,
    unchecked: canInspect ? 0 : toInspect.length,
  };
}

/** Gives each new draft its id, and drops the new ones that the server would skip. */
function withoutIncomplete(folder: string, drafts: Draft[], { problems }: Findings): Draft[] {
  const schema = entrySchema(folder);
  const idOf = ({ fields }: Draft): string => `${fields.videoId ?? ''}`.trim().normalize();
  const owners = Map.groupBy(drafts, idOf);
  const taken = new Set(owners.keys());

  function problemOf(draft: Draft): string | undefined {
    const { fields, clip } = draft;
    if (clip && !songKey(fields)) {
      return 'its name is not "Artist - Title"; rename it, or give both in the spreadsheet';
    }
    if (fields.videoId && owners.get(idOf(draft))?.[0] !== draft) {
      return `another video has the id "${fields.videoId}"`;
    }
    fields.videoId ??= takeId(fields, taken);
    const parsed = parseEntry(schema, fields);
    return parsed.ok ? undefined : parsed.problem;
  }

  return drafts.filter((draft) => {
    const problem = draft.isNew && problemOf(draft);
    if (problem) problems.push(`${draft.place}: ${problem}`);
    return !problem;
  });
}

/** Checks a draft's clip, and gives it a thumbnail if it has none. */
async function inspect(
  folder: string,
  draft: Draft,
): Promise<{ draft: Draft; problem?: string; notes: string[] }> {
  const { fields, clip } = draft;
  if (!clip) return { draft, notes: [] };
  const { problem, note, seconds } = await checkClip(clip.realPath);
  const notes = note ? [note] : [];
  try {
    if (!problem) fields.thumbnail ||= await takeThumbnail(folder, clip, seconds);
  } catch (error) {
    notes.push(`no thumbnail could be taken (${describeFileError(error as Error)})`);
  }
  return { draft, problem, notes };
}

function noteDoubts(drafts: Draft[], { notes }: Findings): void {
  const bySong = Map.groupBy(drafts, ({ fields }) => songKey(fields));
  for (const draft of drafts.filter(({ isNew }) => isNew)) {
    const { fields, clip, place } = draft;
    const [first = draft] = bySong.get(songKey(fields)) ?? [];
    if (first !== draft) notes.push(`${place}: the same song as ${first.place}`);
    if (fields.artist === clip?.song?.artist && /^\d{1,3}[- ]/.test(String(fields.artist))) {
      notes.push(`${place}: its number was kept as part of the artist's name`);
    }
  }
}

function inReadingOrder({ videoId, artist, title, fromSheet, ...rest }: Fields): Fields {
  return { videoId, artist, title, ...rest, fromSheet };
}
