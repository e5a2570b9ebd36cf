export const lightPalette = {
  page: '#FDFAF6',
  card: '#FFFFFF',
  /** Inputs, idle chips, picture backgrounds and skeletons. */
  well: '#F5F0EA',
  brand: '#C0392B',
  onBrand: '#FFFFFF',
  brandWash: '#FDECEA',
  text: '#1A1A2E',
  supporting: '#424751',
  faint: '#6A6E76',
  slate: '#2C3E50',
  slateWash: '#E8ECF1',
  amber: '#9D5312',
  amberWash: '#FCEFE3',
  green: '#1A7541',
  greenWash: '#E3F5EA',
  error: '#BF2718',
  divider: '#E8E0D5',
  /** The edge of a control. */
  edge: '#A5865C',
  /** Toasts stand out by wearing the other theme. */
  inverse: '#1A1A2E',
  onInverse: '#FFFFFF',
  brandOnInverse: '#F5B1AA',
  /** Laid over the brand colour: ornaments, and the buttons that sit on it. */
  glint: 'rgba(255, 255, 255, 0.06)',
  shade: 'rgba(0, 0, 0, 0.16)',
  shadow: 'rgba(26, 26, 46, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  page: '#0F0E11',
  card: '#1A1820',
  well: '#242130',
  brand: '#E36D64',
  onBrand: '#0F0E11',
  brandWash: '#3D1F1D',
  text: '#F1EEE9',
  supporting: '#DBE1EA',
  faint: '#828A97',
  slate: '#DBE1EA',
  slateWash: '#2D2B38',
  amber: '#F59E0B',
  amberWash: '#3A2A10',
  green: '#34D399',
  greenWash: '#12332A',
  error: '#F87171',
  divider: '#2D2B38',
  edge: '#6D6988',
  inverse: '#F1EEE9',
  onInverse: '#1A1A2E',
  brandOnInverse: '#B03224',
  glint: 'rgba(255, 255, 255, 0.1)',
  shade: 'rgba(255, 255, 255, 0.22)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#1A1A2E',
  welcomeGradient: ['#C0392B', '#9D5312'],
  flags: { FR: ['#21409A', '#FFFFFF', '#E1323C'], BE: ['#1A1A1A', '#FBD83A', '#E1323C'] },
} as const;

export interface Paint {
  ink: ColorName;
  fill?: ColorName;
  edge?: ColorName;
}

/** Pairs of a colour and the fill that it is legible on. */
export const tones = {
  brand: { ink: 'brand', fill: 'brandWash' },
  amber: { ink: 'amber', fill: 'amberWash' },
  green: { ink: 'green', fill: 'greenWash' },
  slate: { ink: 'slate', fill: 'slateWash' },
  neutral: { ink: 'supporting', fill: 'well' },
  plain: { ink: 'text', fill: 'card' },
  accent: { ink: 'brand', fill: 'card' },
  solid: { ink: 'onBrand', fill: 'brand' },
} as const satisfies Record<string, Paint>;
export type Tone = keyof typeof tones;
