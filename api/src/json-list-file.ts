import { readFile, stat } from 'node:fs/promises';
import { getSystemErrorMap } from 'node:util';
import type { z } from 'zod';
import { inSlices } from './in-slices';
import { parseEntry } from './list-entry';
import { OperatorError } from './operator-error';
import { parseJsonArray } from './parse-json-array';

export const MAX_FILE_BYTES = 20_000_000;
export const MAX_ENTRIES = 20_000;
const MAX_PROBLEMS_NAMED = 100;

export interface JsonListFormat<T> {
  /** What the file is to the operator, as in "Cannot read the station list". */
  what: string;
  schema: z.ZodType<T>;
  /** The field that names an entry. It must be unique: a repeat is skipped. */
  idField: keyof T & string;
}

/**
 * Reads an operator's JSON array. A file that cannot be used at all is an OperatorError;
 * a bad entry is skipped and named through `log`, and the rest is returned.
 */
export async function readJsonList<T>(
  file: string,
  { what, schema, idField }: JsonListFormat<T>,
  log: (line: string) => void,
): Promise<T[]> {
  const entries = await readJsonArray(file, what);

  const byId = new Map<unknown, T>();
  const problems: string[] = [];
  const ignored: string[] = [];
  await inSlices(entries.entries(), ([index, entry]) => {
    const parsed = parseEntry(schema, entry);
    const place = (): string => `entry ${index + 1}${nameOf(entry, idField)}`;
    if (parsed.ok && !byId.has(parsed.value[idField])) {
      byId.set(parsed.value[idField], parsed.value);
      for (const field of parsed.ignored) ignored.push(`${place()}: ignored ${field}`);
      return;
    }
    const problem = parsed.ok ? `an earlier entry has the same ${idField}` : parsed.problem;
    problems.push(`${place()}: ${problem}`);
  });

  if (byId.size === 0 && problems.length > 0) {
    throw unusable(file, what, `no entry is valid; ${problems[0]}`);
  }
  for (const problem of problems.slice(0, MAX_PROBLEMS_NAMED)) log(`${file}: skipped ${problem}`);
  if (problems.length > MAX_PROBLEMS_NAMED) {
    log(`${file}: skipped ${problems.length - MAX_PROBLEMS_NAMED} more entries`);
  }
  for (const field of ignored.slice(0, MAX_PROBLEMS_NAMED)) log(`${file}: ${field}`);
  if (ignored.length > MAX_PROBLEMS_NAMED) {
    log(`${file}: ignored ${ignored.length - MAX_PROBLEMS_NAMED} more fields`);
  }
  return [...byId.values()];
}

/** The entries as they are written. A file that cannot be used at all is an OperatorError. */
export function readJsonArray(file: string, what: string): Promise<unknown[]> {
  return readArray(file).catch((error: Error) => {
    throw unusable(file, what, describeFileError(error));
  });
}

function unusable(file: string, what: string, cause: string): OperatorError {
  return new OperatorError(`Cannot read the ${what} ${file}: ${cause}.`);
}

async function readArray(file: string): Promise<unknown[]> {
  const info = await stat(file);
  if (!info.isFile()) throw new Error('it is not a file');
  if (info.size > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / 1e6} MB`);

  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  if (text.trim() === '') throw new Error('it is empty');
  const content = await parseJson(text);
  if (!content) throw new Error('it must hold a JSON array, [ ... ]');
  if (content.length > MAX_ENTRIES) throw new Error(`it has over ${MAX_ENTRIES} entries`);
  return content;
}

async function parseJson(text: string): Promise<unknown[] | undefined> {
  try {
    // One entry past the limit is enough to refuse the file.
    return await parseJsonArray(text, MAX_ENTRIES + 1);
  } catch (error) {
    const { message } = error as SyntaxError;
    // For this commonest slip, the parser's own message gives no line.
    const lastComma = message.startsWith("Unexpected token ']'") ? text.search(/,\s*]/) : -1;
    const cause =
      lastComma >= 0
        ? `remove the comma before "]", on line ${text.slice(0, lastComma).split('\n').length}`
        : message.replace(/ is not valid JSON$/, '').replace(/\s+/g, ' ');
    throw new Error(`it is not valid JSON (${cause})`);
  }
}

export function describeFileError(error: NodeJS.ErrnoException): string {
  if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') return 'save it as UTF-8';
  return getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.message;
}

function nameOf(entry: unknown, idField: string): string {
  const fields = Object(entry) as Record<string, unknown>;
  const name = fields[idField] || fields.name;
  return typeof name === 'string' ? ` (${JSON.stringify(name.slice(0, 60))})` : '';
}
