import {
  entryForm,
  expectInOffice,
  expectSynced,
  formButton,
  formField,
  saveEntry,
} from './support/entry.js';
import {
  drag,
  expect,
  expectAccessible,
  expectPins,
  LANDSCAPE,
  longPress,
  pinch,
  pinLayer,
  pinSpots,
  placePin,
  planAddress,
  planBox,
  planFile,
  pointIn,
  PORTRAIT,
  signIn,
  spotOnPlan,
  tapPin,
  test,
  untilHeldOffline,
} from './support/index.js';

const openPlan = async (page, site, params) => {
  await signIn(page, site.technician, planAddress(site, params));
  return planBox(page);
};
const button = (page, name) => page.getByRole('button', { name });
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const pointAt = (spot, box) => ({
  x: (spot.x - box.x) / box.width,
  y: (spot.y - box.y) / box.height,
});
const centreOfWindow = (page) => pointIn(page.getByTestId('plan-canvas'));

function expectSameBox(actual, expected) {
  for (const side of ['x', 'y', 'width']) expect(actual[side]).toBeCloseTo(expected[side], 0);
}

async function zoomIn(page) {
  await pinch(page, await spotOnPlan(page, { x: 0.6, y: 0.4 }), { from: 100, to: 300 });
  return planBox(page);
}

test('Acceptance check 3: a long-press and Save without a photo leave a grey pin and an Open entry', async ({
  page,
  firm,
  site,
}) => {
  await openPlan(page, site);
  await expect(page.getByText('Long-press the plan to place a pin')).toBeVisible();
  await page.context().setOffline(true);
  await placePin(page, { x: 0.25, y: 0.3 });
  await saveEntry(page);

  await expectPins(page, { open: 1, before_taken: 0, finished: 0, unsaved: 0, unsynced: 1 });
  await expect(pinLayer(page, 'open')).toHaveAttribute('fill', '#7C8894');
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expectPins(page, { open: 1, unsynced: 0 });
  await expectInOffice(firm, site, (entry) => [entry.status, entry.beforePhotoUrl], [
    ['open', null],
  ]);
});

for (const [name, viewport] of Object.entries({ landscape: LANDSCAPE, portrait: PORTRAIT })) {
  test(`in ${name}, a pin lands within a pixel of the finger at every zoom, and there for the planner`, async ({
    page,
    firm,
    site,
    openAs,
  }) => {
    await page.setViewportSize(viewport);
    await openPlan(page, site);
    const touched = [];
    for (const [left, top] of [
      [0.23, 0.37],
      [0.81, 0.62],
      [0.47, 0.83],
    ]) {
      if (touched.length > 0) await zoomIn(page);
      const box = await planBox(page);
      const finger = await pointIn(page.getByTestId('plan-canvas'), left, top);
      await longPress(page, finger);
      await saveEntry(page);
      await expectPins(page, { unsaved: 0 });

      expectSameBox(await planBox(page), box);
      const drawn = await pinSpots(page, 'open');
      expect(Math.min(...drawn.map((spot) => distance(spot, finger)))).toBeLessThanOrEqual(1);
      touched.push({ finger, box });
    }
    expect(touched[2].box.width).toBeGreaterThan(4 * touched[0].box.width);

    const entries = await expectInOffice(firm, site, (entry) => entry.status, [
      'open',
      'open',
      'open',
    ]);
    const office = await openAs(firm.planner, { address: planAddress(site) });
    const officeBox = await planBox(office);
    await expectPins(office, { open: 3 });
    const officeSpots = await pinSpots(office, 'open');
    for (const [index, { finger, box }] of touched.entries()) {
      const point = pointAt(finger, box);
      expect(distance(point, entries[index]) * box.width).toBeLessThanOrEqual(1);
      const wanted = {
        x: officeBox.x + point.x * officeBox.width,
        y: officeBox.y + point.y * officeBox.height,
      };
      expect(Math.min(...officeSpots.map((spot) => distance(spot, wanted)))).toBeLessThanOrEqual(1);
    }
  });
}

test('a long-press beside the sheet puts the pin on its edge', async ({ page, firm, site }) => {
  await openPlan(page, site);
  await placePin(page, { x: -0.05, y: 0.5 });
  await saveEntry(page);
  await expectInOffice(firm, site, (entry) => entry.x, [0]);
});

test('pinch, double-tap and wheel zoom about their spot; a mouse drags; Fit shows it all', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { x: 0.3, y: 0.7 });
  const fit = await openPlan(page, site);
  const spot = { x: 456, y: 610 };
  const under = pointAt(spot, fit);
  const pinWidth = async () => (await pinLayer(page, 'open').boundingBox()).width;
  const widthAtFit = await pinWidth();
  await expect(page.getByText(entry.label)).toBeHidden();

  const zooms = {
    pinch: () => pinch(page, spot, { from: 100, to: 300, steps: 30 }),
    doubleTap: () => page.mouse.dblclick(spot.x, spot.y, { delay: 20 }),
    wheel: async () => {
      await page.mouse.move(spot.x, spot.y);
      for (let notch = 0; notch < 3; notch += 1) await page.mouse.wheel(0, -120);
    },
  };
  for (const [name, zoom] of Object.entries(zooms)) {
    await zoom();
    await expect(page.getByText(entry.label), name).toBeVisible();
    expect((await planBox(page)).width, name).toBeGreaterThan(2 * fit.width);
    expect(distance(await spotOnPlan(page, under), spot), name).toBeLessThan(1);
    expect(await pinWidth(), name).toBeCloseTo(widthAtFit, 0);
    await button(page, 'Fit').tap();
    await expect(page.getByText(entry.label)).toBeHidden();
    expectSameBox(await planBox(page), fit);
  }

  await page.mouse.move(500, 400);
  await page.mouse.down();
  await page.mouse.move(700, 400, { steps: 20 });
  await page.mouse.up();
  expect((await planBox(page)).x).toBeGreaterThan(fit.x + 170);
  await expect(entryForm(page)).toBeHidden();
});

test('the view survives an offline restart and turning the tablet', async ({ page, site }) => {
  await openPlan(page, site);
  await untilHeldOffline(page);
  await zoomIn(page);
  await drag(page, { x: 400, y: 400 }, { x: 560, y: 480 });
  const box = await planBox(page);
  const centre = pointAt(await centreOfWindow(page), box);
  const expectSameView = async () => {
    expect((await planBox(page)).width).toBeCloseTo(box.width, 0);
    expect(distance(await spotOnPlan(page, centre), await centreOfWindow(page))).toBeLessThan(1);
  };

  await page.setViewportSize(PORTRAIT);
  await expectSameView();
  await page.context().setOffline(true);
  await page.reload();
  await expectSameView();
  await page.setViewportSize(LANDSCAPE);
  await expectSameView();
});

test('the pin being logged stays in sight beside the form, and above it in portrait', async ({
  page,
  site,
}) => {
  await openPlan(page, site);
  const point = { x: 0.97, y: 0.85 };
  await placePin(page, point);
  const form = () => entryForm(page).boundingBox();
  expect((await spotOnPlan(page, point)).x).toBeLessThan((await form()).x - 40);

  await page.setViewportSize(PORTRAIT);
  const spot = await spotOnPlan(page, point);
  expect(spot.y).toBeLessThan((await form()).y - 40);
  expect(spot.x).toBeLessThan(PORTRAIT.width);
});

test('Add pin places one under the crosshair, and can be cancelled', async ({
  page,
  firm,
  site,
}) => {
  await openPlan(page, site);
  await button(page, 'Add pin').tap();
  await button(page, 'Cancel').tap();
  await expect(page.getByTestId('crosshair')).toBeHidden();

  await button(page, 'Add pin').tap();
  await drag(page, { x: 300, y: 300 }, { x: 420, y: 380 });
  const box = await planBox(page);
  const aimed = pointAt(await pointIn(page.getByTestId('crosshair')), box);
  expect(aimed.x).toBeLessThan(0.42);
  await button(page, 'Place here').tap();
  await saveEntry(page);
  const [entry] = await expectInOffice(firm, site, ({ status }) => status, ['open']);
  expect(distance(entry, aimed) * box.width).toBeLessThanOrEqual(1);
});

test('Move pin drags the pin and keeps what was typed; Cancel leaves it where it was', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { x: 0.3, y: 0.3 });
  const box = await openPlan(page, site);
  const from = await spotOnPlan(page, entry);
  const to = await spotOnPlan(page, { x: 0.5, y: 0.6 });
  await tapPin(page, entry);
  await formField(page, 'Material').fill('Copper');
  const dragPin = async (ending) => {
    await formButton(page, 'Move pin').tap();
    await expect
      .poll(async () => distance(await pointIn(page.getByTestId('crosshair')), from))
      .toBeLessThan(1);
    await drag(page, from, to);
    await button(page, ending).tap();
    await expect(formField(page, 'Material')).toHaveValue('Copper');
    expectSameBox(await planBox(page), box);
    return (await pinSpots(page, 'open'))[0];
  };

  expect(distance(await dragPin('Cancel'), from)).toBeLessThanOrEqual(1);
  expect(distance(await dragPin('Place here'), to)).toBeLessThanOrEqual(1.5);
  await saveEntry(page);
  const read = ({ x, y, material }) => [x.toFixed(2), y.toFixed(2), material];
  await expectInOffice(firm, site, read, [['0.50', '0.60', 'Copper']]);
});

test('a long-press while a form is open loses nothing, and a restart reopens the draft', async ({
  page,
  firm,
  site,
}) => {
  await openPlan(page, site);
  await placePin(page, { x: 0.2, y: 0.3 });
  await formField(page, 'Note').fill('Behind the riser door');
  await placePin(page, { x: 0.4, y: 0.6 });
  await expect(formField(page, 'Note')).toHaveValue('');
  await saveEntry(page);
  await expectPins(page, { open: 1, unsaved: 1 });
  await expect(button(page, '1 unsaved')).toBeVisible();
  await expectSynced(page);

  await page.reload();
  await expect(formField(page, 'Note')).toHaveValue('Behind the riser door');
  await saveEntry(page);
  await expectPins(page, { open: 2, unsaved: 0 });
  const read = ({ x, note }) => [x.toFixed(2), note];
  await expectInOffice(firm, site, read, [
    ['0.40', null],
    ['0.20', 'Behind the riser door'],
  ]);
});

test('detail tiles load only when zoomed, and only those in view', async ({ page, firm, site }) => {
  const plan = await firm.addPlan(site.building, {
    floorLabel: 'Level 1',
    file: await planFile({ width: 8000, height: 6000 }),
  });
  await openPlan(page, { ...site, plan });
  const tiles = page.getByTestId('plan-tile');
  await expect(tiles).toHaveCount(0);
  for (let step = 0; step < 3; step += 1) {
    await button(page, 'Zoom in').tap();
    await planBox(page);
  }
  await expect(tiles.first()).toBeVisible();
  expect(await tiles.count()).toBeLessThanOrEqual(4);
  expect(plan.detail.tiles.length).toBeGreaterThan(4);
  await button(page, 'Fit').tap();
  await expect(tiles).toHaveCount(0);
});
