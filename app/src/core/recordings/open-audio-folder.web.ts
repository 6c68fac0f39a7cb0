import type { AudioFolder } from './audio-folder';

const MEDIA_TYPES: Record<string, string> = {
  mp3: 'audio/mpeg',
  aac: 'audio/aac',
  webm: 'audio/webm',
};

// The browser's file storage keeps nothing of a file until it is closed. So a recording is a folder
// of numbered parts, and a closed tab costs only the part that was being written.

async function root(): Promise<FileSystemDirectoryHandle> {
  const storage = await navigator.storage.getDirectory();
  return storage.getDirectoryHandle('recordings', { create: true });
}

async function partWriter(name: string): Promise<(part: Blob | BufferSource) => Promise<void>> {
  const folder = await (await root()).getDirectoryHandle(name, { create: true });
  let parts = 0;
  return async (part) => {
    const file = await folder.getFileHandle(String(parts++), { create: true });
    const writable = await file.createWritable();
    await writable.write(part);
    await writable.close();
  };
}

async function partsOf(name: string): Promise<File[]> {
  const folder = await (await root()).getDirectoryHandle(name).catch(ignoreMissing);
  const parts: Promise<File>[] = [];
  for await (const entry of folder?.values() ?? []) {
    if (entry.kind === 'file' && /^\d+$/.test(entry.name)) parts.push(entry.getFile());
  }
  return (await Promise.all(parts)).sort((a, b) => Number(a.name) - Number(b.name));
}

async function wholeFile(name: string): Promise<Blob> {
  return new Blob(await partsOf(name), { type: MEDIA_TYPES[name.split('.').at(-1) ?? ''] });
}

function ignoreMissing(error: DOMException): undefined {
  if (error.name !== 'NotFoundError') throw error;
}

export function openAudioFolder(): AudioFolder {
  const uris = new Map<string, string>();
  async function uri(name: string): Promise<string> {
    const made = uris.get(name) ?? URL.createObjectURL(await wholeFile(name));
    uris.set(name, made);
    return made;
  }

  return {
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async create(name) {
      const write = await partWriter(name);
      return { append: (bytes) => write(bytes.slice()), close: () => undefined };
    },

    async adopt(blobUri, name) {
      const write = await partWriter(name);
      await write(await (await fetch(blobUri)).blob());
      URL.revokeObjectURL(blobUri);
    },

    size: async (name) => (await wholeFile(name)).size,

    async *read(name) {
      for (const part of await partsOf(name)) yield new Uint8Array(await part.arrayBuffer());
    },

    uri,

    copyAs: async (name, shownName) => ({ uri: await uri(name), name: shownName }),

    async remove(name) {
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      await (await root()).removeEntry(name, { recursive: true }).catch(ignoreMissing);
    },
  };
}
