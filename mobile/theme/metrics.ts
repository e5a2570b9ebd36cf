export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const radius = { input: 12, card: 16, tile: 20, deck: 24, panel: 32, pill: 999 } as const;

export const size = {
  /** The smallest thing that a thumb can tap. */
  target: 44,
  input: 56,
  /** On a wide window the app is a centred column of this width. */
  column: 480,
} as const;
