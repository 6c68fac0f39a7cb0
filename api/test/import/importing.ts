import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const listedIn = async (folder: string): Promise<Record<string, unknown>[]> =>
  JSON.parse(await readFile(join(folder, 'videos.json'), 'utf8'));

/** Changes `videos.json` as an operator would. */
export async function edit(folder: string, change: (entries: Record<string, unknown>[]) => void) {
  const entries = await listedIn(folder);
  change(entries);
  await writeFile(join(folder, 'videos.json'), JSON.stringify(entries));
}
