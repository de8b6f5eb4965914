import path from 'node:path';
import { expectNamedControls } from './expect-named-controls.ts';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');

const STANDARD_DISPLAY = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 };
const SMALL_DISPLAY = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 };

/** The output directories of each language. Spanish, whose text is longer, gets the small phone. */
const DISPLAYS = {
  en: { 'light-en': STANDARD_DISPLAY, 'large-text-en': { ...STANDARD_DISPLAY, fontScale: 2 } },
  es: { 'dark-es': STANDARD_DISPLAY, 'small-es': SMALL_DISPLAY },
};

/** A resize takes several frames to pass through layout callbacks and the renders that they cause. */
const LAYOUT_FRAME_COUNT = 6;

/**
 * Returns a function that saves the current screen under a name, once for each display of `language`. It fails if a
 * control on the screen has no accessible name.
 */
export async function createScreenCapturer(page, language) {
  const devToolsSession = await page.context().newCDPSession(page);

  async function applyDisplay({ viewport, insets, fontScale }) {
    await page.setViewportSize(viewport);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.evaluate(
      async ({ fontScale, frameCount }) => {
        document.documentElement.style.setProperty('--font-scale', fontScale);
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
          await new Promise(requestAnimationFrame);
          window.dispatchEvent(new Event('resize'));
        }
      },
      { fontScale, frameCount: LAYOUT_FRAME_COUNT },
    );
  }

  await applyDisplay(STANDARD_DISPLAY);
  return async (name) => {
    await page.bringToFront();
    for (const [directory, display] of Object.entries(DISPLAYS[language])) {
      await applyDisplay(display);
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, directory, `${name}.png`),
        animations: 'disabled',
      });
    }
    await applyDisplay(STANDARD_DISPLAY);
    await expectNamedControls(page);
  };
}
