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
