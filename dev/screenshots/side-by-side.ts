import { join } from 'node:path';

import type { Browser } from 'playwright-core';

const STYLE = `
  body { display: grid; gap: 20px; width: max-content; margin: 0; padding: 20px; background: #CBD5E1 }
  figure { margin: 0; text-align: center; font: 13px/24px monospace; color: #0F172A }
  img { display: block; margin: auto; border-radius: 15px }`;

export interface Shot {
  png: Buffer;
  caption?: string;
}

/** Writes screenshots to docs/images as one picture. */
export async function writeSideBySide(
  browser: Browser,
  name: string,
  shots: Shot[],
  columns = shots.length,
) {
  const figures = shots.map(
    ({ png, caption = '' }) =>
      `<figure><img srcset="data:image/png;base64,${png.toString('base64')} 2x">${caption}</figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<!doctype html><style>${STYLE}</style>
    <body style="grid-template-columns: repeat(${columns}, 1fr)">${figures.join('')}</body>`,
  );
  await page.locator('body').screenshot({ path: join(__dirname, `../../docs/images/${name}.png`) });
  await page.close();
  console.log(`Wrote docs/images/${name}.png`);
}
