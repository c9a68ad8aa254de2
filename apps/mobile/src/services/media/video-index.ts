import {
  CustomSource,
  EncodedPacketSink,
  Input,
  MP4,
  QTFF,
  type InputVideoTrack,
} from 'mediabunny';

import type { FileStore } from './media-services';
import { withReader } from './private-files';

// iOS and browsers return the frame on screen at a time, and Android the frame that starts closest
// to it. Just after a frame's start both rules give that frame, at up to 240 frames per second.
const FRAME_TIME_OFFSET_SECONDS = 0.001;

/** Rejects unless the file is an MP4 or QuickTime file with a video track. */
export function withVideoTrack<Result>(
  files: FileStore,
  path: string,
  callback: (videoTrack: InputVideoTrack) => Promise<Result>,
): Promise<Result> {
  return withReader(files, path, async (reader) => {
    const source = new CustomSource({ getSize: () => reader.size, read: reader.read });
    const input = new Input({ formats: [MP4, QTFF], source });
    try {
      // Players and the server use the first track; mediabunny's primary one has the highest bitrate.
      const [videoTrack] = await input.getVideoTracks();
      if (!videoTrack) throw new Error(`No video track in ${path}`);
      return await callback(videoTrack);
    } finally {
      input.dispose();
    }
  });
}

/** Returns the timestamp of the frame on screen at `timeSeconds`, or of the first frame. */
export async function findFrameStart(track: InputVideoTrack, timeSeconds: number): Promise<number> {
  const packet = await new EncodedPacketSink(track).getPacket(timeSeconds, { metadataOnly: true });
  return packet?.timestamp ?? track.getFirstTimestamp();
}

/** Returns the end of the video track, or null for a file whose index cannot be read. */
export function readVideoEnd(files: FileStore, path: string): Promise<number | null> {
  return withVideoTrack(files, path, (track) => track.computeDuration()).catch(() => null);
}

/** Returns a time at which every decoder gives the frame that is on screen at `timeSeconds`. */
export async function resolveFrameTime(
  files: FileStore,
  path: string,
  timeSeconds: number,
): Promise<number> {
  const frameStart = await withVideoTrack(files, path, (track) =>
    findFrameStart(track, timeSeconds),
  );
  return frameStart + FRAME_TIME_OFFSET_SECONDS;
}
