/** Design tokens. Tailwind's theme and the app config are derived from this module. */

export const colors = {
  page: '#0b0d12',
  card: '#171b23',
  raised: '#232936',
  outline: '#303847',
  primary: '#f3f5fa',
  secondary: '#acb6c9',
  accent: '#38bdf8',
  'on-accent': '#071b28',
  danger: '#ff8d9a',
  success: '#7dddb0',
  warning: '#f59e0b',
  black: '#000000',
  white: '#ffffff',
} as const;

export type ColorName = keyof typeof colors;

export const maskColors = {
  sky: colors.accent,
  pink: '#f472b6',
  yellow: '#facc15',
  green: '#4ade80',
  black: colors.page,
} as const;

export const radii = { xs: 6, sm: 10, md: 14, lg: 18 } as const;

export const typeScale = {
  heading: { size: 28, lineHeight: 34 },
  title: { size: 20, lineHeight: 26 },
  body: { size: 16, lineHeight: 22 },
  callout: { size: 14, lineHeight: 20 },
  caption: { size: 13, lineHeight: 18 },
  micro: { size: 12, lineHeight: 16 },
} as const;

export const SCREEN_MARGIN = 20;

/** Upper bound on the system text scale; WCAG requires support up to 200%. */
export const MAX_FONT_SCALE = 2;
