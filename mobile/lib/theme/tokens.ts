// The values of the look. LOOK.md says where each is used.

export type ThemeName = 'dark' | 'light';

const dark = {
  page: '#000000',
  bar: '#050507',
  card: '#0a0a0d',
  raised: '#121216',
  hairline: '#1d1c18',
  outline: '#66635a',
  text: '#ebe9df',
  secondary: '#9a978a',
  faint: '#8c897f',
  accent: '#d4a93f',
  onAccent: '#000000',
  /** The accent over a card, mixed beforehand so that its contrast is the same on any ground. */
  tint: '#241f13',
  win: '#7aab78',
  loss: '#e5675f',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export type Colors = typeof dark;

const light: Colors = {
  page: '#eef0f3',
  bar: '#e7eaee',
  card: '#f7f8fa',
  raised: '#ffffff',
  hairline: '#d3d8de',
  outline: '#7c848f',
  text: '#16181c',
  secondary: '#5d6570',
  faint: '#5f6772',
  accent: '#7a5c0e',
  onAccent: '#ffffff',
  tint: '#efe9d8',
  win: '#22703f',
  loss: '#c03038',
  scrim: 'rgba(22, 24, 28, 0.5)',
};

export const PALETTES: Record<ThemeName, Colors> = { dark, light };

export const space = { xs: 4, row: 8, md: 12, gutter: 16, section: 24 } as const;

export const radius = { card: 12, button: 14, sheet: 20, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TAP_SIZE = 44;

/** On a tablet or in a wide browser the app keeps to a column of this width. */
export const COLUMN_WIDTH = 520;

export const PRESS = { scale: 0.96, durationMs: 110 } as const;
