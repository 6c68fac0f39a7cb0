// expo-file-system as its Kotlin and Swift behave, on real files.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const { fileURLToPath, pathToFileURL } = process.getBuiltinModule('node:url');
const { timers } = globalThis.outside;
const PLENTY = 10_000_000_000;
let root;
let writes = 0;

/** The phone's storage, for a test to act on. */
export const disk = {
  freeBytes: PLENTY,
  /** Writes and copies fail. */
  isFull: false,
  openHandles: 0,
  path(...names) {
    root ??= fs.mkdtempSync(join(tmpdir(), 'greek-radio-files-'));
    for (const folder of ['documents', 'cache'])
      fs.mkdirSync(join(root, folder), { recursive: true });
    return join(root, ...names);
  },
  /** The names in the recordings folder. */
  get recordings() {
    const folder = this.path('documents', 'recordings');
    return fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  },
  uri: (...names) => pathToFileURL(disk.path(...names)).href,
  read: (uri) => fs.readFileSync(fileURLToPath(uri)),
  erase() {
    if (root) fs.rmSync(root, { recursive: true });
    root = undefined;
    Object.assign(this, { freeBytes: PLENTY, isFull: false, openHandles: 0 });
  },
};

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

class Entry {
  constructor(first, ...names) {
    this.location = join(first.location ?? fileURLToPath(first), ...names);
    // The library leaves these unescaped, and java.net.URI refuses them.
    if (Platform.OS === 'android' && /[[\]|^]/.test(this.location)) {
      throw new Error('Illegal character in path');
    }
  }
  get uri() {
    return pathToFileURL(this.location).href;
  }
  get exists() {
    return fs.existsSync(this.location);
  }
  /** Throws if there is nothing to delete. */
  delete() {
    fs.rmSync(this.location, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!this.exists) fs.mkdirSync(this.location, { recursive: intermediates });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.location).size : null;
  }
  create() {
    fs.writeFileSync(this.location, '', { flag: 'wx' });
  }
  async copy(destination) {
    if (disk.isFull) throw new Error('No space left on device');
    fs.copyFileSync(this.location, destination.location, fs.constants.COPYFILE_EXCL);
  }
  async move(destination) {
    if (destination.exists) throw new Error('The destination already exists');
    fs.renameSync(this.location, destination.location);
    this.location = destination.location;
  }
  open(mode) {
    if (!this.exists) throw new Error('No such file');
    const descriptor = fs.openSync(this.location, mode === FileMode.Append ? 'a' : 'r');
    let isOpen = true;
    disk.openHandles++;
    return {
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      // Every other write is slow, so writes that aren't awaited change places.
      async writeBytes(bytes) {
        await new Promise((resolve) => timers.setTimeout(resolve, writes++ % 2 ? 0 : 30));
        if (!isOpen) throw new Error('The file handle is closed');
        if (disk.isFull) throw new Error('No space left on device');
        fs.writeSync(descriptor, bytes);
      },
      close() {
        if (!isOpen) return;
        isOpen = false;
        disk.openHandles--;
        fs.closeSync(descriptor);
      },
    };
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.uri('documents'));
  },
  get cache() {
    return new Directory(disk.uri('cache'));
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
