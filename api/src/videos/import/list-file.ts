import { existsSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import {
  describeFileError,
  MAX_ENTRIES,
  MAX_FILE_BYTES,
  readJsonArray,
} from '../../json-list-file';
import { OperatorError } from '../../operator-error';
import { removeUnfinished, replaceFile } from '../../replace-file';
import { libraryFile } from '../library/library-entry';

/** The entries of `videos.json` as they are written, good or bad. None if there is no such file. */
export async function readListed(folder: string): Promise<unknown[]> {
  const file = libraryFile(folder);
  return existsSync(file) ? readJsonArray(file, 'video library') : [];
}

/** Replaces `videos.json` whole, provided that it still holds `before`. */
export async function writeListed(
  folder: string,
  entries: unknown[],
  before: unknown[],
): Promise<void> {
  const file = libraryFile(folder);
  const refusal = (cause: string): OperatorError =>
    new OperatorError(`Cannot write ${file}: ${cause}. It is left as it was.`);
  const text = `${JSON.stringify(entries, null, 2)}\n`;
  if (entries.length > MAX_ENTRIES) throw refusal(`it would have over ${MAX_ENTRIES} entries`);
  if (Buffer.byteLength(text) > MAX_FILE_BYTES) {
    throw refusal(`it would be over ${MAX_FILE_BYTES / 1e6} MB`);
  }
  if (!isDeepStrictEqual(await readListed(folder), before)) {
    throw refusal('it was changed during the import, so run that again');
  }
  try {
    await removeUnfinished(file);
    await replaceFile(file, text);
  } catch (error) {
    throw refusal(describeFileError(error as Error));
  }
}
