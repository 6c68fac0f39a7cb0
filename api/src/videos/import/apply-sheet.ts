import { parseEntry } from '../../list-entry';
import { entryFields } from '../library/library-entry';
import { fileNameKey, pathKey, songKey, type Draft, type Fields } from './drafts';
import type { Findings } from './findings';
import type { Column, SheetRow } from './read-sheet';

/** What Excel's plain "CSV" leaves of Greek on a computer set to another language. */
const LOST_LETTERS = /(?<![\p{L}?])\?{3}/u;

/** What a row may know a video by, the surest first. */
function keysOf(fields: Fields): string[] {
  const { videoId, file, url, embedUrl } = fields;
  const keys = [
    file && `path ${pathKey(file).replace(/^\.\//, '')}`,
    file && `name ${fileNameKey(file).replace(/\.(?:mp4|m4v|mov|webm)$/, '')}`,
    videoId && `id ${videoId}`,
    (url || embedUrl) && `address ${url || embedUrl}`,
    songKey(fields) && `song ${songKey(fields)}`,
  ];
  return keys.filter((key): key is string => Boolean(key));
}

/** Corrects the drafts from the rows, and adds one for each new address. */
export function applySheet(
  folder: string,
  { rows, drafts }: { rows: SheetRow[]; drafts: Draft[] },
  findings: Findings,
): void {
  const readValues = valueReader(folder, findings);
  const byKey = new Map<string, Set<Draft>>();
  function index(draft: Draft): void {
    // A row still finds its video after the operator has renamed that in videos.json.
    const asInSheet = { ...draft.fields, ...Object(draft.fields.fromSheet) };
    for (const key of [...keysOf(draft.fields), ...keysOf(asInSheet)]) {
      byKey.set(key, (byKey.get(key) ?? new Set<Draft>()).add(draft));
    }
  }
  drafts.forEach(index);

  const done = new Set<Draft>();
  for (const row of rows) {
    const { place, cells } = row;
    const refuse = (cause: string): void => void findings.problems.push(`${place}: ${cause}`);
    // A row for a file that is not there must not be given to another clip of its song.
    const matches = keysOf(cells.file ? { ...cells, title: undefined } : cells).map((key) =>
      byKey.get(key),
    );
    const [known, another] =
      matches.find((fits) => fits?.size === 1) ?? matches.find(Boolean) ?? [];
    if (another) refuse('it fits several videos; give the file with its folder');
    else if (known && done.has(known)) refuse('an earlier row is for the same video');
    else if (!known && !cells.url && !cells.embedUrl) {
      refuse(`no clip fits "${cells.file ?? Object.values(cells).join(' ')}", and it has no url`);
    } else {
      const draft = known ?? { fields: {}, place, isNew: true };
      correct(draft, readValues(row, draft));
      done.add(draft);
      if (known) continue;
      drafts.push(draft);
      index(draft);
    }
  }
}

/** Each cell is checked alone, so that a bad one can't spoil a good entry. */
function valueReader(
  folder: string,
  { problems, notes }: Findings,
): (row: SheetRow, draft: Draft) => Fields {
  const schema = entryFields(folder).partial();
  return ({ place, cells }, { fields, isNew }) => {
    const values: Fields = {};
    for (const [column, cell] of Object.entries(cells) as [Column, string][]) {
      if (column === 'file' || (column === 'videoId' && !isNew)) continue;
      const parsed = parseEntry(schema, { [column]: cell });
      if (fields.file && (column === 'url' || column === 'embedUrl')) {
        notes.push(`${place}: ignored ${column}, since the video has a file`);
      } else if (LOST_LETTERS.test(cell)) {
        problems.push(`${place}: ${column} has lost its letters; save the sheet as "CSV UTF-8"`);
      } else if (!parsed.ok) problems.push(`${place}: ${parsed.problem}`);
      else if (parsed.ignored.length > 0) notes.push(`${place}: ignored ${parsed.ignored[0]}`);
      else values[column] = column === 'thumbnail' ? cell : parsed.value[column];
    }
    return values;
  };
}

/** A cell is applied when it is new or has changed. So a later edit of `videos.json` stands. */
function correct({ fields }: Draft, { videoId, ...values }: Fields): void {
  if (videoId) fields.videoId = videoId;
  const before = Object(fields.fromSheet) as Fields;
  const changed = Object.entries(values).filter(([column, value]) => value !== before[column]);
  if (changed.length === 0) return;
  const changes = Object.fromEntries(changed);
  if (changes.url) delete fields.embedUrl;
  if (changes.embedUrl) delete fields.url;
  Object.assign(fields, changes, { fromSheet: { ...before, ...changes } });
}
