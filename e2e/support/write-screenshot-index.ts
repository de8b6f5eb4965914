import { globSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SCREENSHOT_DIRECTORY } from './capture-screen.ts';

/** The caption and the CSS width of each output directory, in display order. */
const VARIANTS = {
  'light-en': { caption: 'Light, English, 390×844', width: 390 },
  'dark-es': { caption: 'Dark, Spanish, 390×844', width: 390 },
  'large-text-en': { caption: 'Light, English, 200% text', width: 390 },
  'small-es': { caption: 'Dark, Spanish, 320×568', width: 320 },
  'console-light-en': { caption: 'Light, English', width: 760 },
  'console-dark-es': { caption: 'Dark, Spanish', width: 760 },
};

const STYLE = `
  body { margin: 0; display: flex; font: 14px system-ui, sans-serif; color: #0b1020; background: #dadde6 }
  nav { position: sticky; top: 0; flex: none; box-sizing: border-box; height: 100vh; padding: 0 20px 20px; overflow: auto; background: #fff }
  nav a { display: block; padding: 2px 0; color: #1740e0; text-decoration: none }
  main { min-width: 0; padding: 0 24px 24px }
  section div { display: flex; align-items: start; gap: 20px }
  figure { min-width: 0; margin: 0 }
  figcaption { padding-bottom: 8px; color: #444c60 }
  img { width: 100%; border-radius: 12px }`;

function renderFigure(name, directory) {
  const { caption, width } = VARIANTS[directory];
  const file = `${directory}/${name}.png`;
  return `<figure style="width: ${width}px"><figcaption>${caption}</figcaption>
    <a href="${file}"><img loading="lazy" src="${file}" alt="${name}: ${caption}"></a></figure>`;
}

function renderSection(name, files) {
  const directories = Object.keys(VARIANTS).filter((directory) => files.has(path.join(directory, `${name}.png`)));
  const figures = directories.map((directory) => renderFigure(name, directory));
  return `<section id="${name}"><h2>${name}</h2><div>${figures.join('')}</div></section>`;
}

function renderLinks(title, names) {
  return `<h3>${title} (${names.length})</h3>${names.map((name) => `<a href="#${name}">${name}</a>`).join('')}`;
}

/** Writes a page that lists the screen states, and shows the variants of each side by side. */
export default function writeScreenshotIndex() {
  const files = globSync('*/*.png', { cwd: SCREENSHOT_DIRECTORY });
  if (files.length === 0) {
    return;
  }
  const names = [...new Set(files.map((file) => path.parse(file).name))].sort();
  const { phoneNames = [], consoleNames = [] } = Object.groupBy(names, (name) =>
    name.startsWith('console-') ? 'consoleNames' : 'phoneNames',
  );
  const fileSet = new Set(files);
  writeFileSync(
    path.join(SCREENSHOT_DIRECTORY, 'index.html'),
    `<!doctype html><meta charset="utf-8"><title>Screenshots</title><style>${STYLE}</style>
    <nav>${renderLinks('Phone', phoneNames)}${renderLinks('Console', consoleNames)}</nav>
    <main>${[...phoneNames, ...consoleNames].map((name) => renderSection(name, fileSet)).join('\n')}</main>`,
  );
}
