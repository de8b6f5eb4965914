import { expect } from '@playwright/test';

const CONTROL_SELECTOR = 'a, button, input, select, textarea, [role="radio"], [role="switch"], [tabindex="0"]';

/** Fails if a visible control in `page` has no accessible name. */
export async function expectNamedControls(page) {
  const unnamedControls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => !(control.ariaLabel || control.title || control.textContent.trim()))
        .map((control) => control.outerHTML),
    );
  expect(unnamedControls).toEqual([]);
}
