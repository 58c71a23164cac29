const palette = {
  teal100: '#e2f0f4',
  teal400: '#3b98b6',
  teal600: '#0a7ea4',
  teal700: '#086f91',
  teal900: '#064e66',
  white: '#ffffff',
  slate50: '#f8fafc',
  slate100: '#f6f7f9',
  slate150: '#e8eef1',
  slate200: '#e2e8f0',
  slate300: '#cbd5e1',
  slate450: '#7c8aa0',
  slate600: '#475569',
  slate900: '#0f172a',
  red700: '#b91c1c',
} as const;

export const colours = {
  brand: palette.teal600,
  /** The fill is too pale to read as text on the page. */
  brandText: palette.teal700,
  brandDeep: palette.teal900,
  brandSoft: palette.teal400,
  brandTint: palette.teal100,
  onBrand: palette.white,
  page: palette.slate100,
  card: palette.white,
  inset: palette.slate50,
  tonal: palette.slate150,
  border: palette.slate200,
  rail: palette.slate300,
  inputBorder: palette.slate450,
  text: palette.slate900,
  secondary: palette.slate600,
  danger: palette.red700,
  shadow: 'rgba(15, 23, 42, 0.22)',
} as const;
export type Colour = keyof typeof colours;

export const tones = {
  green: { text: '#15803d', fill: '#f0fdf4', border: '#86efac' },
  red: { text: palette.red700, fill: '#fee2e2', border: '#fca5a5' },
  orange: { text: '#9a3412', fill: '#fff7ed', border: '#fdba74' },
  blue: { text: '#0369a1', fill: '#f0f9ff', border: '#7dd3fc' },
  grey: { text: palette.slate600, fill: palette.slate50, border: palette.slate300 },
} as const;
export type Tone = keyof typeof tones;
