import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { logFailure } from '@/core/platform/event-log';
import type { AudioFolder } from './audio-folder';

const READ_BYTES = 256 * 1024;

// Looked up each time, because the documents folder's path changes when iOS updates the app.
const folder = (): Directory => new Directory(Paths.document, 'recordings');
const fileNamed = (name: string): File => new File(folder(), name);
const copies = (...names: string[]): Directory => new Directory(Paths.cache, 'shared', ...names);

function ensure(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function erase(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function openAudioFolder(): AudioFolder {
  let hasCopied = false;

  return {
    // iOS gives null when it can't tell.
    freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

    async create(name) {
      const file = new File(ensure(folder()), name);
      file.create();
      const handle = file.open(FileMode.Append);
      return { append: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },

    adopt: async (uri, name) => new File(uri).move(new File(ensure(folder()), name)),

    async size(name) {
      const file = fileNamed(name);
      return file.exists ? (file.size ?? 0) : 0;
    },

    async *read(name) {
      const handle = fileNamed(name).open(FileMode.ReadOnly);
      try {
        for (;;) {
          const bytes = await handle.readBytes(READ_BYTES);
          if (bytes.length === 0) return;
          yield bytes;
        }
      } finally {
        handle.close();
      }
    },

    uri: async (name) => fileNamed(name).uri,

    async copyAs(name, shownName) {
      try {
        // A mail app may read its copy much later, so other copies stay until the next run.
        erase(hasCopied ? copies(name) : copies());
        hasCopied = true;
        const copy = new File(ensure(copies(name)), shownName);
        await fileNamed(name).copy(copy);
        return { uri: copy.uri, name: shownName };
      } catch (error) {
        logFailure('Copying a recording to send', error);
        // With no room for a copy, the original goes under its own name.
        erase(copies(name));
        return { uri: fileNamed(name).uri, name };
      }
    },

    async remove(name) {
      erase(copies(name));
      erase(fileNamed(name));
    },
  };
}
