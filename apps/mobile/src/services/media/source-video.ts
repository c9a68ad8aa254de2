import { randomUUID } from 'expo-crypto';

import { validateSource, type SourceRefusal } from '@/lib/source-limits';

import type { MediaServices, PickedVideo, Thumbnail } from './media-services';
import { readFileSize } from './private-files';
import { readVideoEnd, resolveFrameTime } from './video-index';

/** A picked video in the file store. `directory` also holds the files derived from it. */
export interface SourceVideo {
  directory: string;
  path: string;
  uri: string;
  /** The first frame. */
  poster: Thumbnail;
  aspectRatio: number;
  durationSeconds: number;
  sizeBytes: number;
  /** True when the file has a readable sample table, which cutting and frame lookup need. */
  isIndexed: boolean;
}

export interface SourceFrame {
  path: string;
  uri: string;
  /** The time that identifies this frame to every decoder. */
  timeSeconds: number;
}

type ImportResult = { source: SourceVideo } | { refusal: SourceRefusal };

/** Moves the picker's copy into `directory`. A refused video leaves no file behind. */
export async function importSourceVideo(
  media: MediaServices,
  video: PickedVideo,
  directory: string,
): Promise<ImportResult> {
  const result = await inspectVideo(media, video, directory).catch((): ImportResult => ({
    refusal: 'unreadable',
  }));
  if ('refusal' in result) await media.files.remove(directory);
  return result;
}

async function inspectVideo(
  { files, frames }: MediaServices,
  video: PickedVideo,
  directory: string,
): Promise<ImportResult> {
  // AVFoundation chooses its demuxer by the file's extension.
  const path = `${directory}/source${video.fileExtension}`;
  const uri = await files.importFile(video.uri, path);
  const sizeBytes = await readFileSize(files, path);
  const videoEnd = await readVideoEnd(files, path);
  // The picker's duration includes audio after the last frame, and the index includes frames that
  // an edit list hides. Android's picker can report no duration.
  const durationSeconds = Math.min(video.durationSeconds || Infinity, videoEnd ?? Infinity);
  const properties = { durationSeconds, sizeBytes, isIndexed: videoEnd !== null };

  const refusal = validateSource({ ...video, ...properties });
  if (refusal) return { refusal };
  // Rejects when this phone has no decoder for the video.
  const [poster] = await frames.extractThumbnails(uri, [0]);
  const aspectRatio = video.width / video.height;
  return { source: { directory, path, uri, poster, aspectRatio, ...properties } };
}

/** Stores the frame that is on screen at `positionSeconds` as a JPEG file. */
export async function exportSourceFrame(
  { files, frames }: MediaServices,
  source: SourceVideo,
  positionSeconds: number,
): Promise<SourceFrame> {
  const timeSeconds = source.isIndexed
    ? await resolveFrameTime(files, source.path, positionSeconds)
    : positionSeconds;
  const path = `${source.directory}/frame-${randomUUID()}.jpg`;
  const uri = await files.importFile(await frames.exportFrame(source.uri, timeSeconds), path);
  return { path, uri, timeSeconds };
}
