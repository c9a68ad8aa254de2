import type { FileStore } from '@/services/media/media-services';

// Files are in the origin private file system, so that a reload acts like an app restart.

async function getDirectory(names: string[], create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, { create });
  return directory;
}

async function resolvePath(path: string, create = false) {
  const separatorIndex = path.lastIndexOf('/');
  const parentNames = separatorIndex < 0 ? [] : path.slice(0, separatorIndex).split('/');
  return { parent: await getDirectory(parentNames, create), name: path.slice(separatorIndex + 1) };
}

async function readFile(path: string): Promise<File> {
  const { parent, name } = await resolvePath(path);
  return (await parent.getFileHandle(name)).getFile();
}

async function createWritable(path: string): Promise<FileSystemWritableFileStream> {
  const { parent, name } = await resolvePath(path, true);
  return (await parent.getFileHandle(name, { create: true })).createWritable();
}

async function writeFile(path: string, content: Blob): Promise<string> {
  await content.stream().pipeTo(await createWritable(path));
  return URL.createObjectURL(content);
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export const browserFileStore: FileStore = {
  async getUri(path) {
    const file = await readFile(path).catch(ignoreNotFound);
    // A file is empty until its writable stream closes.
    return file?.size ? URL.createObjectURL(file) : null;
  },

  importFile: async (temporaryUri, path) =>
    writeFile(path, await (await fetch(temporaryUri)).blob()),

  async readBase64(path) {
    const bytes = new Uint8Array(await (await readFile(path)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },

  async copyFile(sourcePath, destinationPath) {
    await writeFile(destinationPath, await readFile(sourcePath));
  },

  async downloadFile(path, { url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const content = await response.blob();
    onProgress?.(1);
    return writeFile(path, content);
  },

  async openReader(path) {
    const file = await readFile(path);
    return {
      size: file.size,
      read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
      close: () => undefined,
    };
  },

  async openWriter(path) {
    const stream = await createWritable(path);
    return {
      write: (position, data) => stream.write({ type: 'write', position, data }),
      close: () => stream.close(),
    };
  },

  async listDirectory(path) {
    const directory = await getDirectory(path.split('/'), false).catch(ignoreNotFound);
    const names: string[] = [];
    for await (const name of directory?.keys() ?? []) names.push(name);
    return names;
  },

  async remove(path) {
    await resolvePath(path)
      .then(({ parent, name }) => parent.removeEntry(name, { recursive: true }))
      .catch(ignoreNotFound);
  },
};
