import { buildSyntheticVideo } from './synthetic-video';

const URI_PREFIX = 'file:///cache/';

/** An in-memory file store. `contents` maps each path to its bytes. */
export function createFakeFileStore() {
  const contents = new Map<string, Uint8Array>();

  function readFile(path: string): Uint8Array {
    if (!contents.has(path)) throw new Error(`No file at path=${path}`);
    return contents.get(path);
  }

  function writeFile(path: string, bytes: Uint8Array): string {
    contents.set(path, bytes);
    return URI_PREFIX + path;
  }

  const listTree = (path: string) =>
    [...contents.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

  return {
    contents,
    writeFile,
    listPaths: () => [...contents.keys()],

    getUri: async (path) => (contents.has(path) ? URI_PREFIX + path : null),
    readBase64: async (path) => Buffer.from(readFile(path)).toString('base64'),
    copyFile: async (from, to) => void writeFile(to, readFile(from)),
    downloadFile: jest.fn(async (path, _request) => writeFile(path, new Uint8Array(8))),
    remove: async (path) => listTree(path).forEach((key) => contents.delete(key)),

    async importFile(temporaryUri, path) {
      const temporaryPath = temporaryUri.replace(URI_PREFIX, '');
      const uri = writeFile(path, readFile(temporaryPath));
      contents.delete(temporaryPath);
      return uri;
    },

    async listDirectory(path) {
      return [...new Set(listTree(path).map((key) => key.slice(path.length + 1).split('/')[0]))];
    },

    async openReader(path) {
      const bytes = readFile(path);
      return {
        size: bytes.length,
        read: async (start, end) => bytes.slice(start, end),
        close() {},
      };
    },

    async openWriter(path) {
      writeFile(path, new Uint8Array());
      return {
        async write(position, bytes) {
          const previous = readFile(path);
          const grown = new Uint8Array(Math.max(previous.length, position + bytes.length));
          grown.set(previous);
          grown.set(bytes, position);
          writeFile(path, grown);
        },
        async close() {},
      };
    },
  };
}

/** The picker returns `libraryVideo`, which a test may change. Without `bytes` it is a real MP4. */
export function createFakeMediaServices() {
  const files = createFakeFileStore();
  const libraryVideo = {
    durationSeconds: 30,
    width: 1920,
    height: 1080,
    packetBytes: 16,
    bytes: null,
  };

  async function pickVideo() {
    const { bytes, packetBytes, ...properties } = libraryVideo;
    const content = bytes ?? (await buildSyntheticVideo(properties.durationSeconds, packetBytes));
    const uri = files.writeFile('picker/video.mp4', content);
    return { status: 'picked', video: { uri, fileExtension: '.mp4', ...properties } };
  }

  return {
    libraryVideo,
    files,
    picker: { pickVideo: jest.fn(pickVideo) },
    frames: {
      extractThumbnails: jest.fn(async (_uri, times) =>
        times.map((time) => ({ uri: `thumbnail:${time}` })),
      ),
      // The image's content is the time that was asked for.
      exportFrame: jest.fn(async (_uri, timeSeconds) =>
        files.writeFile(
          `frames/${crypto.randomUUID()}`,
          new TextEncoder().encode(String(timeSeconds)),
        ),
      ),
    },
    photoLibrary: { saveVideo: jest.fn(async () => 'saved') },
    shareVideo: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
  };
}
