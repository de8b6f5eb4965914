const SHARED_COLORS = {
  dollar: '#4ADE9B',
  bitcoin: '#FFAB40',
  /** For QR codes and coin symbols, which are dark on light in both themes. */
  black: '#0B1020',
  white: '#FFFFFF',
  navy: '#0B1F7A',
  darkGreen: '#04512F',
  onGradientMuted: '#DDE4FF',
  gradientSurface: 'rgba(255, 255, 255, 0.13)',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F3F5F9',
  raisedSurface: '#FFFFFF',
  border: '#E3E7EF',
  text: '#0B1020',
  textMuted: '#5A6378',
  primary: '#1740E0',
  primaryTint: '#E9EEFF',
  onPrimary: '#FFFFFF',
  success: '#067647',
  successTint: '#E3F6EC',
  warning: '#934A00',
  warningTint: '#FFF1DB',
  danger: '#C4251C',
  dangerTint: '#FDEBE9',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#0A0D16',
  surface: '#161B29',
  raisedSurface: '#2C3550',
  border: '#252C3F',
  text: '#F4F6FB',
  textMuted: '#9AA4BC',
  primary: '#8AA4FF',
  primaryTint: '#18224A',
  onPrimary: '#0A0D16',
  success: '#4ADE9B',
  successTint: '#0E2B20',
  warning: '#FFB95C',
  warningTint: '#33240C',
  danger: '#FF8A80',
  dangerTint: '#3A1614',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  gradients: Record<'personal' | 'business' | 'paid', [string, string]>;
}

const SHARED_GRADIENTS: Omit<Theme['gradients'], 'personal'> = {
  business: ['#222B45', '#0B1020'],
  paid: ['#08874F', '#04512F'],
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  gradients: { ...SHARED_GRADIENTS, personal: ['#1F4BF2', '#0B1F7A'] },
};
export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  gradients: { ...SHARED_GRADIENTS, personal: ['#1733A8', '#0A1240'] },
};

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
  pillRadius: 999,
  buttonHeight: 54,
  rowHeight: 64,
  touchTarget: 48,
  avatar: 44,
};

export const MOTION_DURATION_MS = 200;
