import type { ColorName } from '@wallet/presentation';

/** The foreground and background color of each tinted element: icon circles, avatars, badges and banners. */
export const TONES = {
  plain: { foreground: 'text', background: 'background' },
  neutral: { foreground: 'text', background: 'surface' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  onGradient: { foreground: 'white', background: 'gradientSurface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system text size. Large variants grow less, as in the platforms' own type scales. */
export const TEXT_VARIANTS = {
  display: { fontSize: 60, lineHeight: 68, letterSpacing: -1.8, weight: 'bold', maxScale: 1 },
  amount: { fontSize: 42, lineHeight: 50, letterSpacing: -1.2, weight: 'bold', maxScale: 1.2 },
  hero: { fontSize: 36, lineHeight: 44, letterSpacing: -1, weight: 'bold', maxScale: 1.2 },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'bold', maxScale: 1.4 },
  subtitle: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 'semibold', maxScale: 1.6 },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'semibold', maxScale: 1.8 },
  barTitle: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold', maxScale: 1.3 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'regular', maxScale: 2 },
  label: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1, weight: 'semibold', maxScale: 2 },
  segment: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, weight: 'semibold', maxScale: 1.4 },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SIZES = {
  screenPadding: 20,
  cardRadius: 20,
  fieldRadius: 16,
  sheetRadius: 28,
  pillRadius: 999,
  buttonHeight: 54,
  rowHeight: 64,
  touchTarget: 48,
  avatar: 44,
};

export const MOTION_DURATION_MS = 200;
export const PRESS_DURATION_MS = 140;
