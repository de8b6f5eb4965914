import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type VariantColorsResolver,
} from '@mantine/core';
import { DARK_THEME, LIGHT_THEME, type Theme } from '@wallet/presentation';

const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'] as const;

/** The values of a component's `color`. Each has the CSS variables `--color-<tone>` and `--color-<tone>Tint`. */
export type Tone = (typeof TONES)[number];

const LIGHT = LIGHT_THEME.colors;
const DARK = DARK_THEME.colors;

function mixColors(color: string, percent: number, baseColor: string): string {
  return `color-mix(in srgb, ${color} ${percent}%, ${baseColor})`;
}

function buildColorVariables({ colors, gradients }: Theme): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--color-${name}`, value])),
    '--color-neutral': colors.textMuted,
    '--color-neutralTint': mixColors(colors.border, 60, 'transparent'),
    '--gradient-brand': `linear-gradient(160deg, ${gradients.personal.join()})`,
    '--mantine-color-error': colors.danger,
    '--mantine-color-placeholder': mixColors(colors.textMuted, 90, colors.background),
    '--mantine-primary-color-contrast': colors.onPrimary,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    ...buildColorVariables(LIGHT_THEME),
    '--color-page': mixColors(LIGHT.surface, 70, LIGHT.background),
    '--color-toast': LIGHT.text,
    '--color-overlay': mixColors(LIGHT.text, 48, 'transparent'),
    '--gradient-sidebar': `linear-gradient(170deg, ${DARK_THEME.gradients.personal.join()})`,
  },
  dark: {
    ...buildColorVariables(DARK_THEME),
    '--color-page': DARK.background,
    '--color-toast': DARK.raisedSurface,
    '--color-overlay': mixColors('black', 68, 'transparent'),
    '--gradient-sidebar': `linear-gradient(170deg, ${DARK.primaryTint}, ${DARK.black})`,
    '--mantine-color-body': mixColors(DARK.surface, 65, DARK.background),
  },
});

const resolveVariantColors: VariantColorsResolver = (input) => {
  const defaults = defaultVariantColorsResolver(input);
  const tone = TONES.find((name) => name === input.color) ?? 'neutral';
  const color = `var(--color-${tone})`;
  const tint = `var(--color-${tone}Tint)`;
  switch (input.variant) {
    case 'filled': {
      const hover = mixColors('var(--color-text)', 14, color);
      return { ...defaults, background: color, hover, color: 'var(--color-onPrimary)' };
    }
    case 'light':
      return { ...defaults, background: tint, hover: mixColors(color, 10, tint), color };
    case 'subtle':
      return { ...defaults, hover: tint, color };
    default:
      return defaults;
  }
};

export const THEME = createTheme({
  black: LIGHT.text,
  primaryColor: 'primary',
  colors: {
    ...Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--color-${tone})`)])),
    // Mantine's components take their surfaces, borders and muted text from these two scales.
    gray: [
      LIGHT.surface,
      LIGHT.surface,
      LIGHT.border,
      LIGHT.border,
      mixColors(LIGHT.textMuted, 20, LIGHT.border),
      LIGHT.textMuted,
      LIGHT.textMuted,
      LIGHT.textMuted,
      LIGHT.text,
      LIGHT.text,
    ],
    dark: [
      DARK.text,
      DARK.textMuted,
      DARK.textMuted,
      mixColors(DARK.textMuted, 60, DARK.border),
      DARK.raisedSurface,
      DARK.border,
      DARK.surface,
      DARK.background,
      DARK.background,
      DARK.background,
    ],
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: '"Inter Variable", sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.9375rem', lg: '1.125rem', xl: '1.375rem' },
  fontWeights: { medium: '500', bold: '600' },
  headings: {
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.22', fontWeight: '700' },
      h2: { fontSize: '1rem', lineHeight: '1.5' },
    },
  },
  radius: { md: '0.625rem', lg: '1rem', xl: '2rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { variant: 'subtle', color: 'neutral', radius: 'xl', size: 32 } },
    Anchor: { defaultProps: { size: 'sm', fw: 500 } },
    Button: { defaultProps: { radius: 'xl', fw: 600 } },
    Checkbox: { defaultProps: { iconColor: 'var(--color-onPrimary)', radius: 'sm' } },
    Code: { defaultProps: { bg: 'var(--color-neutralTint)' } },
    Divider: { defaultProps: { color: 'var(--color-border)' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Menu: { defaultProps: { shadow: 'md', position: 'bottom-end' } },
    Radio: { defaultProps: { iconColor: 'var(--color-onPrimary)' } },
    Table: { defaultProps: { borderColor: 'var(--color-border)' } },
    Text: { defaultProps: { size: 'sm' } },
    Tooltip: { defaultProps: { fz: 'xs', openDelay: 300, events: { hover: true, focus: true, touch: false } } },
  },
});
