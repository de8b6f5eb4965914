import { globSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SCREENSHOT_DIRECTORY } from './capture-screen.ts';

/** Writes a page that shows the variants of each screen state side by side. */
export default function writeScreenshotIndex() {
  const files = globSync('*/*.png', { cwd: SCREENSHOT_DIRECTORY }).sort();
  if (files.length === 0) {
    return;
  }
  const sections = [...Map.groupBy(files, (file) => path.parse(file).name)]
    .sort(([firstName], [secondName]) => firstName.localeCompare(secondName))
    .map(
      ([name, variants]) =>
        `<h2>${name}</h2><p>${variants.map((file) => `<img loading="lazy" alt="${file}" srcset="${file} 2x">`).join('')}</p>`,
    );
  const style =
    'body { font-family: sans-serif; background: #dadde6 } p { display: flex; align-items: start; gap: 24px } img { min-width: 0; border-radius: 32px } img[alt^=console] { border-radius: 8px }';
  writeFileSync(
    path.join(SCREENSHOT_DIRECTORY, 'index.html'),
    `<!doctype html><title>Screenshots</title><style>${style}</style>${sections.join('\n')}`,
  );
}
