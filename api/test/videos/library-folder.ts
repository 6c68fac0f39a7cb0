import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { TestContext } from 'node:test';
import type { LibraryEntry } from '../../src/videos/library/library-entry';
import { scratchFolder } from '../support/test-backend';

export const entry = (videoId: string, fields: Partial<LibraryEntry> = {}): LibraryEntry => ({
  videoId,
  artist: 'Artist',
  title: videoId,
  channel: 'Channel',
  url: `http://127.0.0.1:9/${videoId}.mp4`,
  ...fields,
});

/** A folder that holds `files`, and is removed after the test. */
export async function folderWith(
  t: TestContext,
  files: Record<string, string | object> = {},
): Promise<string> {
  const folder = await scratchFolder(t);
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    await writeFile(join(folder, name), text);
  }
  return folder;
}
