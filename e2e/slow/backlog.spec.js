import { createHash } from 'node:crypto';
import { chromium } from '@playwright/test';
import { openBareBrowser } from '../support/bareBrowser.js';
import { logSeal } from '../support/entry.js';
import * as support from '../support/index.js';
import { siteSizedJpeg, variableBytesAt } from '../support/sitePhotos.js';
import { tabletIn } from '../support/tabletInPage.js';

const { expect, launchOptions, signIn, TABLET, test, untilHeldOffline } = support;

const ENTRIES = 360;
// These go through the form. The rest skip the camera and the resizing, for speed.
const BY_TOUCH = 5;

/**
 * Runs in the page: stages and saves as the entry form does, on the app's own open tablet.
 * Gives the hashes of all the project's photos, by entry.
 */
async function logSeals(tablet, { count, projectId, floorPlanId, base64, variableAt }) {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const stage = (serial) => {
    bytes.set([1 + (serial % 250), 1 + Math.floor(serial / 250)], variableAt);
    const capturedAt = new Date().toISOString();
    return tablet.photos.stage({
      bytes,
      widthPx: 1024,
      heightPx: 768,
      capturedAt,
      source: 'camera',
    });
  };
  for (let index = 0; index < count; index += 1) {
    const id = crypto.randomUUID();
    const photos = { before: await stage(2 * index), after: await stage(2 * index + 1) };
    const details = { type: 'penetration', element: 'wall', fireRatingMin: 60 };
    const fields = { ...details, floorPlanId, x: index / count, y: 0.5 };
    await tablet.entries.save({ id, projectId, fields, photos });
  }
  const { items } = await tablet.entries.list(projectId, { limit: 1000 });
  return Object.fromEntries(
    items.map(({ id, beforePhoto, afterPhoto }) => [id, [beforePhoto.sha256, afterPhoto.sha256]]),
  );
}

async function logSealsOffline(profile, baseURL, site) {
  const options = { ...launchOptions, ...TABLET, baseURL };
  const context = await chromium.launchPersistentContext(profile, options);
  try {
    const page = await context.newPage();
    await signIn(page, site.technician);
    await expect(page.getByText('Ready offline').first()).toBeVisible({ timeout: 60_000 });
    await untilHeldOffline(page);
    await context.setOffline(true);
    await page.goto(support.planAddress(site));
    for (let seal = 1; seal <= BY_TOUCH; seal += 1) {
      const photos = [0, 1].map((slot) => support.photoFile({ seed: 2 * seal + slot }));
      const [before, after] = await Promise.all(photos);
      await logSeal(page, { x: seal / 12, y: 0.3, before, after });
    }
    const jpeg = await siteSizedJpeg();
    return await (
      await tabletIn(page)
    ).evaluate(logSeals, {
      count: ENTRIES - BY_TOUCH,
      projectId: site.project.id,
      floorPlanId: site.plan.id,
      base64: jpeg.toString('base64'),
      variableAt: variableBytesAt(jpeg),
    });
  } finally {
    await context.close();
  }
}

/**
 * Reopens the browser with no answer from the server, then lets it upload. Gives the
 * megabytes by which it grew: at the peak, garbage included, and once that is collected.
 */
async function reopenAndUpload(profile, server) {
  process.kill(server.pid, 'SIGSTOP');
  const browser = await openBareBrowser(profile, server.url);
  try {
    const badge = () => browser.textOf('sync-badge');
    await expect.poll(badge, { timeout: 60_000 }).toContain(`${2 * ENTRIES} pending`);
    await browser.collectGarbage();
    const before = await browser.memory();
    const samples = [];
    async function sample() {
      samples.push(await browser.memory());
      return badge();
    }
    process.kill(server.pid, 'SIGCONT');
    await expect.poll(sample, { intervals: [100], timeout: 20 * 60_000 }).toContain('Synced');
    await browser.collectGarbage();
    return { peak: Math.max(...samples) - before, held: (await browser.memory()) - before };
  } finally {
    await browser.close();
  }
}

async function hashesAtOffice(origin, { api, accessToken }, project) {
  const hashAt = async (url) => {
    const reply = await fetch(origin + url, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    return createHash('sha256')
      .update(Buffer.from(await reply.arrayBuffer()))
      .digest('hex');
  };
  const hashes = {};
  for (const entry of (await api.get(`/projects/${project.id}/entries?limit=1000`)).items) {
    hashes[entry.id] = await Promise.all([entry.beforePhotoUrl, entry.afterPhotoUrl].map(hashAt));
  }
  return hashes;
}

test('360 entries with 720 photos made offline outlive the browser and all arrive', async ({
  server,
  firm,
  site,
}) => {
  const profile = await support.scratchFolder();
  try {
    const hashes = await logSealsOffline(profile, server.url, site);
    expect(new Set(Object.values(hashes).flat()).size).toBe(2 * ENTRIES);
    const { peak, held } = await reopenAndUpload(profile, server);
    expect(await hashesAtOffice(server.url, firm.planner, site.project)).toEqual(hashes);

    console.log(`Memory grew by ${peak} MB at its peak, and by ${held} MB after a collection`);
    expect(Math.max(peak, held)).toBeLessThan(50);
  } finally {
    await support.removeFolder(profile);
  }
});
