import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import * as support from '../support/index.js';
import { siteSizedJpeg, variableBytesAt } from '../support/sitePhotos.js';

const { expect, launchOptions, signIn, TABLET, test, untilHeldOffline } = support;

const ENTRIES = 360;
const MEGABYTE = 1024 * 1024;

/** Runs in the page: stages and saves as the entry form does, on the app's own open tablet. */
async function logSeals({ count, projectId, floorPlanId, base64, variableAt }) {
  const root = document.getElementById('root');
  const key = Object.keys(root).find((name) => name.startsWith('__reactContainer'));
  let fiber = root[key].stateNode.current;
  const rest = [];
  while (!fiber.memoizedProps?.value?.photos?.stage) {
    rest.push(...[fiber.sibling, fiber.child].filter(Boolean));
    fiber = rest.pop();
  }
  const tablet = fiber.memoizedProps.value;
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
  const hashes = {};
  for (let index = 0; index < count; index += 1) {
    const id = crypto.randomUUID();
    const photos = { before: await stage(2 * index), after: await stage(2 * index + 1) };
    const details = { type: 'penetration', element: 'wall', fireRatingMin: 60 };
    const fields = { ...details, floorPlanId, x: index / count, y: 0.5 };
    await tablet.entries.save({ id, projectId, fields, photos });
    hashes[id] = [photos.before.sha256, photos.after.sha256];
  }
  return hashes;
}

/** The memory of all the browser's processes, leaving out files that they have mapped. Linux only. */
async function memoryOf(session) {
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const statuses = await Promise.allSettled(
    processInfo.map(({ id }) => readFile(`/proc/${id}/status`, 'utf8')),
  );
  const kilobytes = statuses.map(({ value }) => Number(/RssAnon:\s*(\d+)/.exec(value)?.[1] ?? 0));
  return (kilobytes.reduce((sum, each) => sum + each) * 1024) / MEGABYTE;
}

test('360 entries with 720 photos made offline outlive the browser and all arrive', async ({
  server,
  firm,
  site,
}) => {
  const profile = await support.scratchFolder();
  const launch = (offline) =>
    chromium.launchPersistentContext(profile, {
      ...launchOptions,
      ...TABLET,
      baseURL: server.url,
      offline,
    });
  let context = await launch(false);
  try {
    let page = await context.newPage();
    await signIn(page, site.technician);
    await expect(page.getByText('Ready offline').first()).toBeVisible({ timeout: 60_000 });
    await untilHeldOffline(page);
    await context.setOffline(true);
    const jpeg = await siteSizedJpeg();
    const hashes = await page.evaluate(logSeals, {
      count: ENTRIES,
      projectId: site.project.id,
      floorPlanId: site.plan.id,
      base64: jpeg.toString('base64'),
      variableAt: variableBytesAt(jpeg),
    });
    expect(new Set(Object.values(hashes).flat()).size).toBe(2 * ENTRIES);
    await context.close();

    context = await launch(true);
    page = await context.newPage();
    await page.goto('/');
    const badge = page.getByTestId('sync-badge').first();
    await expect(badge).toContainText(`${2 * ENTRIES} pending`, { timeout: 60_000 });
    const session = await context.browser().newBrowserCDPSession();
    const samples = [await memoryOf(session)];
    await context.setOffline(false);
    await expect(async () => {
      samples.push(await memoryOf(session));
      expect(await badge.textContent()).toContain('Synced');
    }).toPass({ intervals: [500], timeout: 20 * 60_000 });
    console.log(`Memory in MB while uploading: ${samples.map(Math.round).join(' ')}`);

    const logbook = await firm.planner.api.get(`/projects/${site.project.id}/entries?limit=1000`);
    const headers = { authorization: `Bearer ${firm.planner.accessToken}` };
    const hashAt = async (url) => {
      const reply = await fetch(server.url + url, { headers });
      return createHash('sha256')
        .update(Buffer.from(await reply.arrayBuffer()))
        .digest('hex');
    };
    const arrived = {};
    for (const { id, beforePhotoUrl, afterPhotoUrl } of logbook.items) {
      arrived[id] = await Promise.all([beforePhotoUrl, afterPhotoUrl].map(hashAt));
    }
    expect(arrived).toEqual(hashes);
    expect(Math.max(...samples) - samples[0]).toBeLessThan(50);
  } finally {
    await context.close();
    await support.removeFolder(profile);
  }
});
