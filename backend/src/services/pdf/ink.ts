/** The app's colours, as far as paper needs them. */
export const INK = {
  text: '#0f172a',
  secondary: '#475569',
  brand: '#0a7ea4',
  brandText: '#086f91',
  brandDeep: '#064e66',
  brandSoft: '#3b98b6',
  brandTint: '#e2f0f4',
  onBrand: '#ffffff',
  inset: '#f6f7f9',
  border: '#e2e8f0',
} as const;

export const TONES = {
  green: { ink: '#15803d', fill: '#f0fdf4', edge: '#86efac' },
  red: { ink: '#b91c1c', fill: '#fee2e2', edge: '#fca5a5' },
  orange: { ink: '#9a3412', fill: '#fff7ed', edge: '#fdba74' },
  blue: { ink: '#0369a1', fill: '#f0f9ff', edge: '#7dd3fc' },
} as const;
export type Tone = keyof typeof TONES;
