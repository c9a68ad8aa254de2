import type { Project, ProjectMode, Shape } from '@whozit/api-client';

export const MODE_LABELS: Record<ProjectMode, string> = {
  masked: 'Masked only',
  game: 'Guessing game',
};

export const SHAPE_LABELS: Record<Shape, { name: string; ratio: string }> = {
  tall: { name: 'Tall', ratio: '9:16' },
  square: { name: 'Square', ratio: '1:1' },
  wide: { name: 'Wide', ratio: '16:9' },
};

export function getProjectTitle({ question }: Pick<Project, 'question'>): string {
  return question ?? 'Masked clip';
}

export function describeProjectFormat({ mode, shape }: Pick<Project, 'mode' | 'shape'>): string {
  return `${MODE_LABELS[mode]} · ${SHAPE_LABELS[shape].name} ${SHAPE_LABELS[shape].ratio}`;
}
