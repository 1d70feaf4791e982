import type { TextStyle } from 'react-native';

import type { Kind } from '@/core/sessions/session';
import type { ThemeColor } from '@/core/settings/settings';

const raw = {
  white: '#FFFFFF',
  slate50: '#F8FAFC',
  slate100: '#F1F5F9',
  slate200: '#E2E8F0',
  slate300: '#CBD5E1',
  slate500: '#64748B',
  slate600: '#475569',
  slate800: '#1E293B',
  sky100: '#E0F2FE',
  sky700: '#0369A1',
  orange100: '#FFEDD5',
  orange700: '#C2410C',
  red50: '#FEF2F2',
  red600: '#DC2626',
  red700: '#B91C1C',
  green50: '#F0FDF4',
  green700: '#15803D',
  amber100: '#FEF3C7',
  amber500: '#F59E0B',
  amber800: '#92400E',
} as const;

export const color = {
  page: raw.white,
  card: raw.slate50,
  inset: raw.slate100,
  border: raw.slate200,
  fieldBorder: raw.slate300,
  text: raw.slate800,
  textSoft: raw.slate600,
  /** Reaches 4.5:1 on the page and on cards, but not on an inset or a tint. */
  textFaint: raw.slate500,
  onSolid: raw.white,
  danger: raw.red600,
  dangerText: raw.red700,
  dangerTint: raw.red50,
  success: raw.green700,
  successTint: raw.green50,
  record: raw.amber500,
  warningText: raw.amber800,
  warningTint: raw.amber100,
} as const;

export type Tone = { solid: string; tint: string };
export type Accent = Tone & { border: string };

/** Never themed, and never the only signal: an icon or a word goes with each. */
export const kindTone: Record<Kind, Tone> = {
  cold: { solid: raw.sky700, tint: raw.sky100 },
  heat: { solid: raw.orange700, tint: raw.orange100 },
  contrast: { solid: raw.slate600, tint: raw.slate200 },
};

export const accents: Record<ThemeColor, Accent> = {
  blue: { solid: '#2563EB', tint: '#EFF6FF', border: '#BFDBFE' },
  teal: { solid: '#0F766E', tint: '#F0FDFA', border: '#99F6E4' },
  green: { solid: '#15803D', tint: '#F0FDF4', border: '#BBF7D0' },
  violet: { solid: '#7C3AED', tint: '#F5F3FF', border: '#DDD6FE' },
  rose: { solid: '#BE123C', tint: '#FFF1F2', border: '#FECDD3' },
};

export const space = { xs: 4, gap: 8, card: 12, gutter: 16, section: 20 } as const;
export const radius = { button: 8, card: 10, hero: 14, pill: 999 } as const;
export const size = { touch: 44, button: 48, column: 480, icon: 20, iconLarge: 24 } as const;
export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const FONT_FAMILY = 'Inter';

function face(fontSize: number, lineHeight: number, fontWeight: '400' | '600' | '700'): TextStyle {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight };
}

/** Figures of equal width, so that a changing number does not jitter. */
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...face(40, 48, '700'), ...tabular },
  figure: { ...face(22, 28, '700'), ...tabular },
  header: face(18, 24, '700'),
  strong: face(15, 22, '600'),
  body: face(15, 22, '400'),
  number: { ...face(15, 22, '600'), ...tabular },
  chip: face(14, 20, '600'),
  label: face(13, 18, '700'),
  note: face(13, 18, '400'),
  caption: face(12, 16, '400'),
} satisfies Record<string, TextStyle>;
