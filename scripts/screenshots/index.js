// npm run screenshots -- [role…] [--size landscape|portrait|phone] [--out DIR]
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { LANDSCAPE, launchOptions, PORTRAIT, TABLET } from '../../e2e/support/browser.js';
import { signIn } from '../../e2e/support/page.js';
import { ROOT } from '../run.js';
import { startDemo } from './demo.js';

/** Each has a file here, whose `tour({ page, shoot, demo })` starts signed in at the first screen. */
const ROLES = ['technician', 'planner', 'admin', 'client'];
const SIZES = { landscape: LANDSCAPE, portrait: PORTRAIT, phone: { width: 390, height: 844 } };
const STILL_MS = 400;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: 'string', default: 'landscape' },
    out: { type: 'string', default: path.join(ROOT, 'docs/images') },
  },
});
const roles = positionals.length > 0 ? positionals : ROLES;
if (!SIZES[values.size] || roles.some((role) => !ROLES.includes(role))) {
  throw new Error(`The roles are ${ROLES.join(', ')}; the sizes ${Object.keys(SIZES).join(', ')}`);
}

/** Pictures load after their screen does, so this waits until two shots in a row agree. */
async function stillPicture(page) {
  let picture = Buffer.alloc(0);
  let earlier;
  do {
    earlier = picture;
    await page.waitForTimeout(STILL_MS);
    picture = await page.screenshot();
  } while (!picture.equals(earlier));
  return picture;
}

async function photograph(role, browser, demo) {
  const page = await browser.newPage({
    ...TABLET,
    viewport: SIZES[values.size],
    baseURL: demo.url,
  });
  async function shoot(screen) {
    const file = path.join(values.out, `${role}-${screen}.png`);
    await sharp(await stillPicture(page))
      .png({ palette: true, quality: 90, dither: 0.5, effort: 10 })
      .toFile(file);
    console.log(path.relative(process.cwd(), file));
  }
  const { tour } = await import(`./${role}.js`);
  await signIn(page, demo.account(role));
  await tour({ page, shoot, demo });
  await page.close();
}

await mkdir(values.out, { recursive: true });
const browser = await chromium.launch(launchOptions);
try {
  for (const role of roles) {
    // A tour may change the data, so each has a demo of its own.
    const demo = await startDemo();
    await photograph(role, browser, demo).finally(demo.stop);
  }
} finally {
  await browser.close();
}
