import { File, Paths } from 'expo-file-system';

import { deviceFileStore as files } from '@/services/media/device/file-store';

// These run on expo-file-system's JavaScript classes and its own mock of the native module.

const REQUEST = {
  url: 'https://api.whozit.test/result',
  headers: { Authorization: 'Bearer token' },
};

async function writeFile(path: string, bytes: number[]) {
  const writer = await files.openWriter(path);
  await writer.write(0, new Uint8Array(bytes));
  await writer.close();
}

async function readFile(path: string) {
  const reader = await files.openReader(path);
  return [...(await reader.read(0, reader.size))];
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('root');
});

test('files are in the cache directory', async () => {
  await writeFile('root/a/file', [1]);
  expect(await files.getUri('root/a/file')).toBe(new File(Paths.cache, 'root/a/file').uri);
});

test('a read returns exactly the requested range', async () => {
  await writeFile('root/file', [1, 2, 3, 4, 5]);
  const bytes = await (await files.openReader('root/file')).read(1, 3);
  expect([...new Uint8Array(bytes.buffer)]).toEqual([2, 3]);
});

test('a writer can go back and overwrite', async () => {
  const writer = await files.openWriter('root/file');
  await writer.write(0, new Uint8Array([0, 0, 3]));
  await writer.write(0, new Uint8Array([1, 2]));
  await writer.close();
  expect(await readFile('root/file')).toEqual([1, 2, 3]);
});

test('an import leaves no temporary copy', async () => {
  await writeFile('root/picker/copy.mov', [7]);
  await files.importFile(await files.getUri('root/picker/copy.mov'), 'root/draft/source.mov');
  expect(await files.getUri('root/picker/copy.mov')).toBeNull();
  expect(await readFile('root/draft/source.mov')).toEqual([7]);
});

test('removing a directory removes its tree', async () => {
  await writeFile('root/a/b/file', [1]);
  await files.remove('root/a');
  expect(await files.listDirectory('root')).toEqual([]);
});

test('a download appears under its final name only', async () => {
  await files.downloadFile('root/result.mp4', REQUEST);
  expect(await files.listDirectory('root')).toEqual(['result.mp4']);
});

test('an interrupted download leaves no file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.write('partial');
    throw new Error('Connection lost');
  });
  await expect(files.downloadFile('root/result.mp4', REQUEST)).rejects.toThrow('Connection lost');
  expect(await files.listDirectory('root')).toEqual([]);
});
