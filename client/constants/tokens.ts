export const colors = {
  page: '#0C0A09',
  inset: '#141211',
  card: '#1C1917',
  border: '#292524',
  text: '#FAFAF9',
  secondary: '#A8A29E',
  action: '#FB923C',
  partner: '#FCD34D',
  awake: '#22C55E',
  danger: '#EF4444',
  cost: '#F87171',
} as const;

export type Tone = keyof typeof colors;

/** A colour at partial opacity. The default is for behind chips and icon tiles. */
export function tint(tone: Tone, opacity = 0.12): string {
  const alpha = Math.round(opacity * 255);
  return colors[tone] + alpha.toString(16).padStart(2, '0');
}

const channelsOf = (tone: Tone) =>
  [1, 3, 5].map((at) => parseInt(colors[tone].slice(at, at + 2), 16));

/** A tint laid over the inset colour. It is opaque, so the glow behind cannot cost text its contrast. */
export function wash(tone: Tone): string {
  const accent = channelsOf(tone);
  const mixed = channelsOf('inset').map((base, index) => base + ((accent[index] ?? 0) - base) / 10);
  return `rgb(${mixed.map(Math.round).join(', ')})`;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;

export const radii = { chip: 10, button: 14, card: 16, hero: 20, bar: 24, round: 999 } as const;

export const sizes = { target: 44, control: 56, column: 560 } as const;

export const fonts = {
  regular: 'Nunito-Medium',
  bold: 'Nunito-Bold',
  heavy: 'Nunito-ExtraBold',
} as const;

/** `maxScale` caps system text scaling where the type is already large. */
export const typeScale = {
  ringing: { font: fonts.heavy, size: 86, line: 100, maxScale: 1 },
  picker: { font: fonts.heavy, size: 56, line: 68, maxScale: 1 },
  hero: { font: fonts.heavy, size: 48, line: 56, maxScale: 1 },
  time: { font: fonts.heavy, size: 42, line: 50, maxScale: 1.1 },
  display: { font: fonts.heavy, size: 32, line: 40, maxScale: 1.1 },
  title: { font: fonts.heavy, size: 24, line: 32, maxScale: 1.35 },
  heading: { font: fonts.bold, size: 20, line: 28, maxScale: 1.7 },
  bar: { font: fonts.heavy, size: 19, line: 26, maxScale: 1.2 },
  period: { font: fonts.bold, size: 15, line: 19, maxScale: 1.2 },
  tab: { font: fonts.bold, size: 13, line: 17, maxScale: 1.4 },
  strong: { font: fonts.bold, size: 16, line: 22, maxScale: 2 },
  body: { font: fonts.regular, size: 16, line: 22, maxScale: 2 },
  label: { font: fonts.bold, size: 14, line: 20, maxScale: 2 },
  small: { font: fonts.regular, size: 14, line: 20, maxScale: 2 },
  tag: { font: fonts.bold, size: 12, line: 16, maxScale: 2 },
  caption: { font: fonts.bold, size: 12, line: 16, maxScale: 2 },
} as const;

export type TypeVariant = keyof typeof typeScale;
