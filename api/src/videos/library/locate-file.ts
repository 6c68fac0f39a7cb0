import { accessSync, constants, existsSync, realpathSync, statSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { isAbsolute, join, relative, resolve, sep } from 'node:path';

function isInside(realFolder: string, realPath: string): boolean {
  const way = relative(realFolder, realPath);
  return !way.startsWith(`..${sep}`) && !isAbsolute(way);
}

/** macOS and Windows store the same accented name differently, and one path may mix the two. */
function asStored(parent: string, name: string): string {
  const written = join(parent, name);
  return existsSync(written) ? written : join(parent, name.normalize('NFD'));
}

/** The real path of a listed file. No link may lead out of the library. Throws what is wrong. */
export function locateFile(folder: string, listedPath: string): string {
  const names = relative(folder, resolve(folder, listedPath.replaceAll('\\', '/'))).split(sep);
  const path = names.reduce(asStored, folder);
  const info = statSync(path, { throwIfNoEntry: false });
  if (!info?.isFile()) throw new Error('no such file in the library folder');
  const real = realpathSync.native(path);
  if (!isInside(realpathSync.native(folder), real)) {
    throw new Error('must be inside the library folder');
  }
  if (info.size === 0) throw new Error('the file is empty');
  accessSync(real, constants.R_OK);
  return real;
}

/** Since it was located, a file may have been removed, or replaced by a link that leads out. */
export async function isStillInLibrary(folder: string, located: string): Promise<boolean> {
  try {
    const real = await realpath(located);
    return real === located || isInside(await realpath(folder), real);
  } catch {
    return false;
  }
}
