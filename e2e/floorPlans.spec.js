import { answerPicker, saveEntry } from './support/entry.js';
import {
  expect,
  expectAccessible,
  expectPins,
  pdfFile,
  placePin,
  planAddress,
  planBox,
  planFile,
  signIn,
  test,
  untilHeldOffline,
} from './support/index.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const floorsAddress = (building) => `/buildings/${building.id}/floor-plans`;
const named = (file, name) => ({ ...file, name });

/** Checks the order on the server, and then on the screen, whose rows are recycled out of order. */
async function expectFloors(page, firm, building, labels) {
  const stored = async () =>
    (await firm.planner.api.get(`/floor-plans?buildingId=${building.id}`)).items.map(
      (plan) => plan.floorLabel,
    );
  await expect.poll(stored).toEqual(labels);
  const topDown = (cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((card) => card.innerText.split('\n')[0]);
  await expect.poll(() => page.getByTestId('floor-plan').evaluateAll(topDown)).toEqual(labels);
}

test('several plans go up at once in floor order, and each bad file says why', async ({
  page,
  firm,
}) => {
  const building = await firm.addBuilding(await firm.addOrganisation());
  await signIn(page, firm.planner, floorsAddress(building));
  await expect(page.getByText('No floor plans yet')).toBeVisible();
  const picture = await planFile({ width: 400, height: 300 });
  await answerPicker(page, button(page, 'Upload plans'), [
    named(picture, 'Level_10.png'),
    named(await pdfFile({ pages: 3 }), 'Level-2.pdf'),
    named(await pdfFile({ userPassword: 'secret' }), 'Roof.pdf'),
    named({ ...picture, buffer: picture.buffer.subarray(0, 200) }, 'Plant.png'),
    named(picture, 'scan0042.png'),
    named(picture, 'B1.png'),
  ]);
  const row = (name) => page.getByRole('group', { name });
  const label = (name) => row(name).getByRole('textbox', { name: 'Floor label' });
  await expect(label('Level_10.png')).toHaveValue('Level 10');
  await label('scan0042.png').fill(' ');
  await button(page, 'Upload 6 plans').tap();

  await expect(row('Level-2.pdf')).toContainText('This PDF has 3 pages. Its first page was used.');
  await expect(row('Roof.pdf').getByRole('alert')).toContainText(/password/i);
  await expect(row('Plant.png').getByRole('alert')).toContainText(/damaged|cut short/i);
  await expect(row('scan0042.png')).toContainText('Enter a floor label');
  await expect(label('Roof.pdf')).toHaveValue('Roof');
  await expectAccessible(page);

  await button(page, 'Leave out Roof.pdf').tap();
  await button(page, 'Leave out Plant.png').tap();
  await label('scan0042.png').fill('G');
  await button(page, 'Upload 1 plan').tap();
  await button(page, 'Done').tap();
  await expectFloors(page, firm, building, ['B1', 'G', 'Level 2', 'Level 10']);
});

test('a planner orders, renames and deletes plans, but not one with entries', async ({
  page,
  firm,
  site,
}) => {
  const { building } = site;
  await firm.addPlan(building, { floorLabel: 'Level 1' });
  await firm.addPlan(building, { floorLabel: 'Level 2' });
  await firm.addEntry(site);
  await signIn(page, firm.planner, floorsAddress(building));

  await button(page, 'Move Level 2 up the list').tap();
  await expectFloors(page, firm, building, ['Ground floor', 'Level 2', 'Level 1']);
  await button(page, 'Rename Level 1').tap();
  await page.getByRole('textbox', { name: 'Floor label' }).fill('B2');
  await button(page, 'Save').tap();
  await expectFloors(page, firm, building, ['Ground floor', 'Level 2', 'B2']);
  await button(page, 'Sort by floor').tap();
  await expectFloors(page, firm, building, ['B2', 'Ground floor', 'Level 2']);

  for (const floor of ['Level 2', 'Ground floor']) {
    await button(page, `Delete ${floor}`).tap();
    await button(page, 'Delete').tap();
  }
  await expect(page.getByText(/has entries/)).toBeVisible();
  await expectFloors(page, firm, building, ['B2', 'Ground floor']);
});

test('a revised drawing is previewed under the pins, the earlier one is kept, and a late pin is marked', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  await firm.addEntry(site);
  const tablet = await openAs(site.technician, { address: planAddress(site) });
  await planBox(tablet);
  await untilHeldOffline(tablet);
  await tablet.context().setOffline(true);
  await placePin(tablet, { x: 0.2, y: 0.2 });
  await saveEntry(tablet);

  const shape = async () => {
    const { width, height } = await planBox(page);
    return Number((width / height).toFixed(2));
  };
  const revision = async () =>
    (await firm.planner.api.get(`/floor-plans/${site.plan.id}`)).revision;
  const choose = (file) => answerPicker(page, button(page, 'Upload a revised drawing'), file);
  await signIn(page, firm.planner, floorsAddress(site.building));
  await page.getByRole('button', { name: /^Ground floor/ }).tap();
  await choose(await pdfFile({ userPassword: 'secret' }));
  await expect(page.getByRole('alert')).toContainText(/password/i);

  await choose(await planFile({ width: 2000, height: 1000 }));
  await expect(page.getByText(/different shape/)).toBeVisible();
  await expectPins(page, { open: 1 });
  expect([await shape(), await revision()]).toEqual([2, 1]);
  await button(page, 'Use this drawing').tap();
  await expect.poll(revision).toBe(2);
  await page.getByRole('radio', { name: 'Revision 1' }).tap();
  expect(await shape()).toBe(1.33);

  await tablet.context().setOffline(false);
  await page.goto(planAddress(site));
  await expectPins(page, { open: 2, attention: 1 });
  await button(page, 'To check 1').tap();
  await expect(page.getByTestId('pin-row')).toHaveText([/Placed on an earlier drawing/]);
});
