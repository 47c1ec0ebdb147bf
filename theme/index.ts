import type { TextStyle } from 'react-native';

export const colors = {
  page: '#0B0F14',
  sunken: '#0E1218',
  card: '#11161F',
  raised: '#141922',
  frost: 'rgba(18,22,30,0.94)',
  border: '#232A35',
  hairline: 'rgba(255,255,255,0.12)',
  wash: 'rgba(255,255,255,0.08)',
  scrim: 'rgba(0,0,0,0.6)',
  input: '#1F2937',
  inputEdge: '#6B7280',
  skeleton: '#1D2430',
  text: '#F8FAFC',
  muted: '#9CA3AF',
  /** Text on any solid accent. */
  onAccent: '#0B0F14',
  orange: '#FF7A00',
  mint: '#34D399',
  amber: '#FBBF24',
  red: '#F87171',
  sky: '#7DD3FC',
  star: '#FFD60A',
  /** Behind a QR code, which scanners need dark on light. */
  paper: '#FFFFFF',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** A six-digit hex colour at an opacity from 0 to 1. */
export function faded(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const tint = (solid: string, label: string) => ({
  solid,
  label,
  fill: faded(solid, 0.15),
  edge: faded(solid, 0.4),
});

export const tones = {
  neutral: {
    solid: colors.muted,
    label: colors.text,
    fill: colors.wash,
    edge: colors.clear,
  },
  orange: tint(colors.orange, '#FDBA74'),
  mint: tint(colors.mint, '#A7F3D0'),
  amber: tint(colors.amber, '#FDE68A'),
  red: tint(colors.red, '#FCA5A5'),
  sky: tint(colors.sky, colors.sky),
} as const;

export type Tone = keyof typeof tones;

/** Each reaches a contrast of 7 or more under `onAccent`. */
export const personColors = [
  '#FDBA74',
  '#6EE7B7',
  '#7DD3FC',
  '#FDE68A',
  '#F9A8D4',
  '#C4B5FD',
  '#BEF264',
  '#FCA5A5',
] as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;

export type Space = keyof typeof space;

export const radius = {
  badge: 8,
  input: 12,
  button: 14,
  dialog: 16,
  card: 20,
  panel: 26,
  round: 999,
} as const;

export const size = {
  target: 44,
  button: 52,
  column: 560,
  narrowColumn: 420,
  tabBar: 62,
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = {
  sheet: '0 12px 28px rgba(0,0,0,0.45)',
  toast: '0 4px 10px rgba(0,0,0,0.3)',
} as const;

export const motion = { enterMs: 220, rise: 8, pulseMs: 1100 } as const;

export const textStyles = {
  hero: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -1 },
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.6,
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '800',
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24 },
  secondary: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  pill: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { fontSize: 40, lineHeight: 48, fontWeight: '800', letterSpacing: 6 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
