import { MIN_CLIP_SECONDS } from './trim-range';

export const MAX_UPLOAD_BYTES = 2 * 1024 ** 3;
const MAX_UPLOAD_SECONDS = 30 * 60;
const MAX_FRAME_SIDE = 8192;

export type SourceRefusal = 'unreadable' | 'too_short' | 'resolution_too_high' | 'too_large';

interface SourceProperties {
  width: number;
  height: number;
  durationSeconds: number;
  sizeBytes: number;
  /** False when the file cannot be cut, so that all of it would be uploaded. */
  isIndexed: boolean;
}

export function exceedsUploadLimits(file: { durationSeconds: number; sizeBytes: number }): boolean {
  return file.sizeBytes > MAX_UPLOAD_BYTES || file.durationSeconds > MAX_UPLOAD_SECONDS;
}

export function validateSource(source: SourceProperties): SourceRefusal | null {
  const { width, height, durationSeconds } = source;
  const isReadable = [width, height, durationSeconds].every((n) => Number.isFinite(n) && n > 0);
  if (!isReadable) return 'unreadable';
  if (durationSeconds < MIN_CLIP_SECONDS) return 'too_short';
  if (Math.max(width, height) > MAX_FRAME_SIDE) return 'resolution_too_high';
  return !source.isIndexed && exceedsUploadLimits(source) ? 'too_large' : null;
}
