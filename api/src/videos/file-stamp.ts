import { stat } from 'node:fs/promises';

/** Changes whenever the file is written or replaced. Empty if there is no file. */
export async function fileStamp(file: string): Promise<string> {
  const info = await stat(file).catch(() => undefined);
  return info ? `${info.ino} ${info.size} ${info.mtimeMs} ${info.ctimeMs}` : '';
}
