import type { ByteReader, DownloadRequest, FileStore } from './media-services';

const ROOT_DIRECTORY = 'users';

const PROJECT_FILE_NAMES = {
  thumbnail: 'thumbnail.jpg',
  // The share sheet and the photo library show this name.
  result: 'Whozit.mp4',
};

export type ProjectFileKind = keyof typeof PROJECT_FILE_NAMES;

export function getDraftsDirectory(userId: string): string {
  return `${ROOT_DIRECTORY}/${userId}/drafts`;
}

export function getUploadsDirectory(userId: string): string {
  return `${ROOT_DIRECTORY}/${userId}/uploads`;
}

/** The footage of a project in progress: the file to upload and the tapped frame. */
export function getUploadPaths(userId: string, projectId: string) {
  const directory = `${getUploadsDirectory(userId)}/${projectId}`;
  return { directory, source: `${directory}/source`, frame: `${directory}/frame.jpg` };
}

function getProjectsDirectory(userId: string): string {
  return `${ROOT_DIRECTORY}/${userId}/projects`;
}

export function getProjectFilePath(
  userId: string,
  projectId: string,
  kind: ProjectFileKind,
): string {
  return `${getProjectsDirectory(userId)}/${projectId}/${PROJECT_FILE_NAMES[kind]}`;
}

/** Returns the URI of the cached file, after downloading it if it is absent. */
export async function loadCachedFile(
  files: FileStore,
  path: string,
  request: DownloadRequest,
): Promise<string> {
  return (await files.getUri(path)) ?? files.downloadFile(path, request);
}

export async function withReader<Result>(
  files: FileStore,
  path: string,
  callback: (reader: ByteReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(path);
  try {
    return await callback(reader);
  } finally {
    reader.close();
  }
}

export function readFileSize(files: FileStore, path: string): Promise<number> {
  return withReader(files, path, async (reader) => reader.size);
}

export function removeProjectFiles(
  files: FileStore,
  userId: string,
  projectId: string,
): Promise<void> {
  return files.remove(`${getProjectsDirectory(userId)}/${projectId}`);
}

/** Removes every entry of `directory` whose name is not in `retainedNames`. */
export async function pruneDirectory(
  files: FileStore,
  directory: string,
  retainedNames: ReadonlySet<string | null>,
): Promise<void> {
  const staleNames = (await files.listDirectory(directory)).filter(
    (name) => !retainedNames.has(name),
  );
  await Promise.all(staleNames.map((name) => files.remove(`${directory}/${name}`)));
}

export function pruneProjectFiles(
  files: FileStore,
  userId: string,
  retainedProjectIds: ReadonlySet<string>,
): Promise<void> {
  return pruneDirectory(files, getProjectsDirectory(userId), retainedProjectIds);
}

export function removeAllPrivateFiles(files: FileStore): Promise<void> {
  return files.remove(ROOT_DIRECTORY);
}
