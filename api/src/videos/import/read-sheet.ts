import { readFile, stat } from 'node:fs/promises';
import { fold } from '@greek-radio/domain/matching/fold';
import Papa from 'papaparse';
import { describeFileError, MAX_ENTRIES, MAX_FILE_BYTES } from '../../json-list-file';
import { OperatorError } from '../../operator-error';
import type { Findings } from './findings';

const HEADINGS = {
  file: 'file, file name, path, clip, αρχείο, όνομα αρχείου',
  videoId: 'video id, id',
  artist: 'artist, singer, καλλιτέχνης, ερμηνευτής, τραγουδιστής',
  title: 'title, song, song title, τίτλος, τραγούδι',
  channel: 'channel, κανάλι',
  views: 'views, view count, προβολές',
  url: 'url, address, link, διεύθυνση, σύνδεσμος',
  embedUrl: 'embed url, embed',
  thumbnail: 'thumbnail, thumbnail url, μικρογραφία',
};
export type Column = keyof typeof HEADINGS;

export interface SheetRow {
  /** As in "Spreadsheet, row 7". */
  place: string;
  /** The cells that say something. */
  cells: Partial<Record<Column, string>>;
}

/** Excel and Numbers write the list separator of their language: in Greek, a semicolon. */
const DELIMITERS = [',', ';', '\t', '|'];
/** A title, a table's name or empty rows may stand above the headings. */
const MAX_ROWS_ABOVE = 20;
/** How people and failed formulas say "nothing". */
const NO_VALUE = /^(?:[-–—]*|#?n\/a|#[δΔ]\/[υΥ]|null|#\p{L}+[!?])$/iu;
const SAVE_AS = 'save it as "CSV UTF-8"';

const keyOf = (heading: string): string => fold(heading).replace(/[^\p{L}\p{N}]/gu, '');
const columnByKey = new Map(
  Object.entries(HEADINGS).flatMap(([column, headings]) =>
    headings.split(',').map((heading) => [keyOf(heading), column as Column] as const),
  ),
);
const columnOf = (heading: string): Column | undefined => columnByKey.get(keyOf(heading));

/** Reads the operator's spreadsheet. One that cannot be used at all is an OperatorError. */
export async function readSheet(file: string, findings: Findings): Promise<SheetRow[]> {
  try {
    if (/\.(?:xlsx?|numbers|ods)$/i.test(file)) throw new Error(SAVE_AS);
    const info = await stat(file);
    if (!info.isFile()) throw new Error('it is not a file');
    if (info.size > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / 1e6} MB`);
    const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
    // A file that was edited by hand mixes its line ends, and has spaces before a quoted cell.
    const tidied = text.replace(/\r+\n?/g, '\n').replace(/(?<=[,;]) +"(?!")/g, '"');
    return readRows(tidied, findings);
  } catch (error) {
    const isEncoding = Object(error).code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
    const cause = isEncoding ? SAVE_AS : describeFileError(error as Error);
    throw new OperatorError(`Cannot read the spreadsheet ${file}: ${cause}.`);
  }
}

function findHeadings(text: string): { delimiter: string; index: number; headings: string[] } {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_ROWS_ABOVE + 1 }).data.map(
      (headings, index) => ({
        delimiter,
        index,
        headings,
        known: headings.filter(columnOf).length,
      }),
    ),
  ).sort((a, b) => b.known - a.known);
  if (best && best.known >= 2) return best;
  throw new Error('it has no row of headings, such as file, artist, title, channel, views, url');
}

function readRows(text: string, { problems, notes }: Findings): SheetRow[] {
  const { delimiter, index: headingsAt, headings } = findHeadings(text);
  const columns = headings.map(columnOf);
  const twice = columns.find((column, at) => column && columns.indexOf(column) < at);
  if (twice) throw new Error(`two of its columns mean "${twice}"`);
  const unknown = headings.filter((heading) => heading.trim() && !columnOf(heading));
  if (unknown.length > 0) notes.push(`Spreadsheet: columns not used: ${unknown.join(', ')}`);

  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // The cell would swallow the rows below it.
  if (errors[0]) throw new Error(`row ${(errors[0].row ?? 0) + 1} has a stray quotation mark`);

  const rows: SheetRow[] = [];
  for (const [index, row] of data.entries()) {
    const isHeadings = columns.every((column, at) => !column || columnOf(row[at] ?? '') === column);
    if (index <= headingsAt || isHeadings) continue;
    const place = `Spreadsheet, row ${index + 1}`;
    const cells = columns
      .map((column, at) => [column, row[at]?.trim() ?? ''] as const)
      .filter(([column, cell]) => column && !NO_VALUE.test(cell));
    if (row.slice(headings.length).some((cell) => cell.trim())) {
      problems.push(`${place}: more cells than headings; quote any that holds "${delimiter}"`);
    } else if (cells.length > 0) rows.push({ place, cells: Object.fromEntries(cells) });
    if (rows.length > MAX_ENTRIES) throw new Error(`it has over ${MAX_ENTRIES} rows`);
  }
  return rows;
}
