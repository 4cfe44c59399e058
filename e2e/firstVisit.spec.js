import { firstVisit } from './support/firstVisit.js';
import { expect, test } from './support/index.js';

// A string from each library that a client's dashboard has no use for.
const UNWANTED = {
  SQLite: 'wa-sqlite',
  HEIC: 'heif_context_alloc',
  PDF: 'AnnotationEditorLayer',
  Sentry: 'sentry.javascript',
};

test("a client's first visit is under 1 MB, and loads no code that it does not need", async ({
  page,
  server,
  firm,
}) => {
  const { files, wireBytes } = await firstVisit({ page, server, firm });
  expect(wireBytes).toBeLessThan(1_000_000);

  for (const [library, sign] of Object.entries(UNWANTED)) {
    const carriers = files.filter(({ body }) => body.includes(sign)).map(({ path }) => path);
    expect(carriers, library).toEqual([]);
  }
  const fonts = files.filter(({ path }) => path.endsWith('.ttf'));
  expect(fonts).toHaveLength(1);
  expect(fonts[0].body.length).toBeLessThan(60_000);
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});
