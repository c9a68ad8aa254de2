/** Translucent background classes for content drawn in the tone of the same name. */
export const TINT_CLASSES = {
  secondary: 'bg-raised',
  accent: 'bg-accent/15',
  success: 'bg-success/15',
  warning: 'bg-warning/15',
  danger: 'bg-danger/15',
} as const;

export type TintTone = keyof typeof TINT_CLASSES;
