import { readdir, stat } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { describeFileError, MAX_ENTRIES } from '../../json-list-file';
import { OperatorError } from '../../operator-error';
import { CLIP_ENDINGS } from '../library/library-entry';
import { locateFile } from '../library/locate-file';
import { areNumbered, readClipName, type SongName } from './clip-name';
import type { Findings } from './findings';

export interface Clip {
  /** As `videos.json` lists it. */
  file: string;
  realPath: string;
  song?: SongName;
}

const OTHER_VIDEO = /\.(?:mkv|avi|wmv|flv|mpe?g|m2?ts|ts|vob|3gp|ogv|mxf|divx)$/i;
/** Hidden files, which include a Mac's `._` twins, and what systems and archivers leave about. */
const NOT_THE_OPERATORS = /^(?:\.|__MACOSX$|@eaDir$|[$#]recycle|System Volume Inf|lost\+found$)/i;

const isClip = (name: string): boolean => CLIP_ENDINGS.includes(extname(name).toLowerCase());

/** The server finds a name that is all composed or all decomposed, and has no stray bytes. */
const canBeListed = (name: string): boolean =>
  !/^\s|[\\\p{Cc}\ufffd]/u.test(name) && [name.normalize(), name.normalize('NFD')].includes(name);

const inOrder = new Intl.Collator('el', { numeric: true }).compare;

/** The clips of a folder and its subfolders, in the order of their names. */
export async function findClips(folder: string, { problems, notes }: Findings): Promise<Clip[]> {
  const byRealPath = new Map<string, Clip>();

  function add(names: string[], song: SongName | undefined): void {
    if (!names.every(canBeListed)) throw new Error('its path has a stray character; rename it');
    const file = names.join('/').normalize();
    const realPath = locateFile(folder, file);
    if (!byRealPath.get(realPath)?.song) byRealPath.set(realPath, { file, realPath, song });
  }

  async function walk(parents: string[]): Promise<void> {
    const found = (await readdir(join(folder, ...parents), { withFileTypes: true }))
      .filter(({ name }) => !NOT_THE_OPERATORS.test(name))
      .sort((a, b) => inOrder(a.name, b.name));
    const isNumbered = areNumbered(found.map(({ name }) => name).filter(isClip));
    for (const item of found) {
      const names = [...parents, item.name];
      const shown = names.join('/').normalize();
      try {
        if (item.isDirectory()) await walk(names);
        else if (isClip(item.name)) add(names, readClipName(item.name, isNumbered));
        else if (OTHER_VIDEO.test(item.name)) {
          problems.push(`${shown}: phones can't play ${extname(item.name)} files`);
        } else if (item.isSymbolicLink() && (await stat(join(folder, ...names))).isDirectory()) {
          notes.push(`${shown}: a link to a folder is not followed`);
        }
      } catch (error) {
        if (error instanceof OperatorError) throw error;
        problems.push(`${shown}: ${describeFileError(error as Error)}`);
      }
      if (byRealPath.size > MAX_ENTRIES) {
        throw new OperatorError(`${folder} has over ${MAX_ENTRIES} clips, a library's limit.`);
      }
    }
  }

  await walk([]).catch((error: Error) => {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot read the folder ${folder}: ${describeFileError(error)}.`);
  });
  return [...byRealPath.values()];
}
