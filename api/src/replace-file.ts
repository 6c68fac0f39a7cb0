import { open, readdir, realpath, rename, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

export function undefinedIfMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/**
 * Replaces a file whole, or throws and leaves it as it was. Its permissions, and a link to it, are
 * kept. Pieces are written one at a time, so that a large file does not hold the event loop.
 *
 * write-file-atomic would not do: it takes a full disk's short write for a whole one.
 */
export async function replaceFile(
  file: string,
  content: string | Iterable<string | Uint8Array>,
): Promise<void> {
  const target = (await realpath(file).catch(undefinedIfMissing)) ?? file;
  const existing = await stat(target).catch(undefinedIfMissing);
  const unfinished = `${target}.${process.pid}.unfinished`;
  try {
    const handle = await open(unfinished, 'w');
    try {
      if (existing) await handle.chmod(existing.mode);
      for (const piece of typeof content === 'string' ? [content] : content) {
        await handle.writeFile(piece);
      }
      await handle.sync();
    } finally {
      await handle.close();
    }
    await rename(unfinished, target);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** Clears away what a killed `replaceFile` left. Nothing else may be writing the file. */
export async function removeUnfinished(file: string): Promise<void> {
  const target = (await realpath(file).catch(undefinedIfMissing)) ?? file;
  for (const name of await readdir(dirname(target))) {
    if (name.startsWith(`${basename(target)}.`) && name.endsWith('.unfinished')) {
      await rm(join(dirname(target), name), { force: true });
    }
  }
}
