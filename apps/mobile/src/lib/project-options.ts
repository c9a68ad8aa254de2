import type { MaskColor, ProjectMode, Shape } from '@whozit/api-client';

export const COUNTDOWN_CHOICES = [3, 5, 10] as const;

export const SHAPE_ASPECT_RATIOS: Record<Shape, number> = { tall: 9 / 16, square: 1, wide: 16 / 9 };

// Aspect ratios within this factor of 1 count as square.
const SQUARE_TOLERANCE = 1.15;

/** The game's fields keep their values while `mode` is `masked`. */
export interface ProjectOptions {
  mode: ProjectMode;
  question: string;
  countdownSeconds: (typeof COUNTDOWN_CHOICES)[number];
  muteUntilReveal: boolean;
  shape: Shape;
  maskColor: MaskColor;
}

export const DEFAULT_OPTIONS: ProjectOptions = {
  mode: 'masked',
  question: '',
  countdownSeconds: 5,
  muteUntilReveal: false,
  shape: 'tall',
  maskColor: 'sky',
};

export function getDefaultShape(sourceAspectRatio: number): Shape {
  if (sourceAspectRatio > SQUARE_TOLERANCE) return 'wide';
  return sourceAspectRatio < 1 / SQUARE_TOLERANCE ? 'tall' : 'square';
}
