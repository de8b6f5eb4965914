import { TEXT_VARIANTS } from '@wallet/mobile/src/ui/tokens.ts';
import { Dimensions } from 'react-native';

// react-native-web ignores the system text size, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.

/**
 * Builds CSS that enlarges each text variant by the root's `--font-scale`, as a phone does.
 * Text with another size, such as a tab label, is fixed.
 */
function buildScalingRules(): string {
  const variantRules = Object.values(TEXT_VARIANTS).map(({ fontSize, lineHeight, maxScale }) => {
    const scale = `min(var(--font-scale, 1), ${maxScale})`;
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: calc(${fontSize}px * ${scale} * var(--fit, 1)) !important;
      line-height: calc(${lineHeight}px * ${scale}) !important;
    }`;
  });
  return [
    ...variantRules,
    `input { font-size: calc(${TEXT_VARIANTS.body.fontSize}px * var(--font-scale, 1)) !important; }`,
  ].join('\n');
}

function shrinkOverflowingText(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-testid="fitted-text"]')) {
    const textRange = document.createRange();
    textRange.selectNodeContents(element);
    element.style.removeProperty('--fit');
    for (
      let percent = 97;
      percent > 20 && textRange.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.02;
      percent -= 3
    ) {
      element.style.setProperty('--fit', String(percent / 100));
    }
  }
}

function getFontScale(): number {
  return Number(document.documentElement.style.getPropertyValue('--font-scale') || 1);
}

/** Makes `useWindowDimensions` return `--font-scale`. This listener is the first, so the app's listeners see its value. */
function reportFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = getFontScale()));
  window.addEventListener('resize', () => {
    if (Dimensions.get('window').fontScale !== getFontScale()) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}

export function emulateTextSizing(): void {
  reportFontScale();
  document.head.append(Object.assign(document.createElement('style'), { textContent: buildScalingRules() }));
  new MutationObserver(shrinkOverflowingText).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ['aria-hidden'],
  });
  document.fonts.addEventListener('loadingdone', shrinkOverflowingText);
  window.addEventListener('resize', shrinkOverflowingText);
}
