import type { ImageProps } from 'expo-image';

/** `width` and `height` are those of the upright frame. `uri` names a temporary copy. */
export interface PickedVideo {
  uri: string;
  fileExtension: string;
  width: number;
  height: number;
  durationSeconds: number;
}

export type PickResult =
  { status: 'picked'; video: PickedVideo } | { status: 'cancelled' } | { status: 'denied' };

export interface VideoPicker {
  /** Rejects when the system cannot load the chosen video. */
  pickVideo(): Promise<PickResult>;
}

/** An in-memory image that expo-image can display. */
export type Thumbnail = ImageProps['source'];

export const THUMBNAIL_MAX_SIZE = 240;

/** The tracker selects a subject at about 1024 px, so a larger frame adds only upload time. */
export const FRAME_MAX_SIZE = 1280;
export const FRAME_JPEG_QUALITY = 0.9;

export interface FrameExtractor {
  extractThumbnails(videoUri: string, timesSeconds: number[]): Promise<Thumbnail[]>;
  /** Writes the upright frame to a temporary JPEG file and returns its URI. */
  exportFrame(videoUri: string, timeSeconds: number): Promise<string>;
}

export interface ByteReader {
  size: number;
  /** Returns bytes `start` to `end` (exclusive) in a buffer of exactly that length. */
  read(start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): void;
}

export interface ByteWriter {
  write(position: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/**
 * Files that only this app can read and that no backup includes. Paths are relative and separated
 * by slashes. Writing creates parent directories and replaces an existing file. The system may
 * evict any file while the app is not running.
 */
export interface FileStore {
  /** Returns null when there is no file at `path`. */
  getUri(path: string): Promise<string | null>;
  /** Moves a temporary file into the store and returns its new URI. */
  importFile(temporaryUri: string, path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns the file's URI. The file appears at `path` only when it is complete. */
  downloadFile(path: string, request: DownloadRequest): Promise<string>;
  openReader(path: string): Promise<ByteReader>;
  openWriter(path: string): Promise<ByteWriter>;
  /** Returns the names of the entries, or none when the directory is absent. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. An absent path is not an error. */
  remove(path: string): Promise<void>;
}

export interface PhotoLibrary {
  /** Asks for add-only permission, then adds the video. */
  saveVideo(uri: string): Promise<'saved' | 'denied'>;
}

export type HapticEffect = 'selection' | 'limit' | 'success' | 'error';

export interface MediaServices {
  picker: VideoPicker;
  frames: FrameExtractor;
  files: FileStore;
  photoLibrary: PhotoLibrary;
  shareVideo(uri: string): Promise<void>;
  openSettings(): Promise<void>;
  playHaptic(effect: HapticEffect): void;
}
