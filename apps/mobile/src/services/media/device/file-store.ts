import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../media-services';

// Both platforms keep the cache directory private to the app and out of backups.
const getFile = (path: string) => new File(Paths.cache, path);
const getDirectory = (path: string) => new Directory(Paths.cache, path);

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const deviceFileStore: FileStore = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async importFile(temporaryUri, path) {
    const destination = prepareDestination(path);
    await new File(temporaryUri).move(destination, { overwrite: true });
    return destination.uri;
  },

  readBase64: (path) => getFile(path).base64(),

  async copyFile(sourcePath, destinationPath) {
    await getFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true });
  },

  async downloadFile(path, { url, headers, signal, onProgress }) {
    // Android streams into the destination, so a failed download would leave a truncated video.
    const partialPath = `${path}.${randomUUID()}.part`;
    try {
      const partialFile = await File.downloadFileAsync(url, prepareDestination(partialPath), {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      const destination = getFile(path);
      await partialFile.move(destination, { overwrite: true });
      return destination.uri;
    } finally {
      await deviceFileStore.remove(partialPath);
    }
  },

  async openReader(path) {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      close: () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = prepareDestination(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.ReadWrite);
    return {
      async write(position, bytes) {
        handle.offset = position;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.cache, path));
    if (exists) (isDirectory ? getDirectory(path) : getFile(path)).delete();
  },
};
