import { entryForm, formButton } from './support/entry.js';
import {
  expect,
  expectAccessible,
  expectPins,
  longPress,
  planAddress,
  planBox,
  pointIn,
  signIn,
  spotOnPlan,
  tapPin,
  test,
} from './support/index.js';

const button = (page, name) => page.getByRole('button', { name });
const rows = (page) => page.getByTestId('pin-row');
const expectFormOf = (page, entry) =>
  expect(entryForm(page).getByRole('heading')).toHaveText(entry.label);

async function addOneOfEach(firm, site) {
  return {
    open: await firm.addEntry(site, { x: 0.2, y: 0.2 }),
    waiting: await firm.addEntry(site, { x: 0.4, y: 0.5, status: 'before_taken' }),
    finished: await firm.addEntry(site, { x: 0.8, y: 0.7, status: 'finished' }),
  };
}

test('a tap opens a lone pin, and offers a choice among close ones', async ({
  page,
  firm,
  site,
}) => {
  const lone = await firm.addEntry(site, { x: 0.1, y: 0.2 });
  const first = await firm.addEntry(site, { x: 0.4, y: 0.5 });
  const second = await firm.addEntry(site, { x: 0.41, y: 0.5, status: 'finished' });
  await signIn(page, site.technician, planAddress(site));
  await tapPin(page, lone);
  await expectFormOf(page, lone);

  await tapPin(page, first);
  await expect(rows(page)).toHaveText([
    new RegExp(`${first.label}Open`),
    new RegExp(`${second.label}Finished`),
  ]);
  await rows(page).last().tap();
  await expectFormOf(page, second);
});

test('the toggle hides finished pins, also from a tap, and is remembered', async ({
  page,
  firm,
  site,
}) => {
  const { finished, open } = await addOneOfEach(firm, site);
  await signIn(page, site.technician, planAddress(site));
  await expectPins(page, { open: 1, before_taken: 1, finished: 1 });
  const toggle = page.getByRole('checkbox', { name: 'Hide finished' });
  await toggle.tap();
  await expectPins(page, { open: 1, before_taken: 1, finished: 0 });
  await tapPin(page, finished);
  await spotOnPlan(page, open);
  await expect(entryForm(page)).toBeHidden();

  await page.reload();
  await expect(toggle).toBeChecked();
  await toggle.tap();
  await expectPins(page, { finished: 1 });
});

test('each floor has its own pins and view, and search finds a label on another floor', async ({
  page,
  firm,
  site,
}) => {
  await firm.addEntry(site);
  const upper = await firm.addPlan(site.building, { floorLabel: 'Level 1' });
  const wanted = await firm.addEntry(
    { ...site, plan: upper },
    { label: 'K7-014', status: 'finished', x: 0.9, y: 0.1 },
  );
  await signIn(page, site.technician, planAddress(site));
  await button(page, 'Zoom in').tap();
  const groundBox = await planBox(page);

  await button(page, 'Ground floor, change floor').tap();
  await button(page, /Level 1.*1 of 1 finished/).tap();
  await expectPins(page, { open: 0, finished: 1 });
  expect((await planBox(page)).width).toBeCloseTo(groundBox.width / 2, 0);
  await button(page, 'Level 1, change floor').tap();
  await button(page, /Ground floor.*0 of 1 finished/).tap();
  await expectPins(page, { open: 1, finished: 0 });
  expect((await planBox(page)).width).toBeCloseTo(groundBox.width, 0);

  await button(page, 'Find a pin').tap();
  const search = page.getByRole('searchbox', { name: 'Search by label' });
  await search.fill('Z9-999');
  await expect(page.getByText('No label in this project matches “Z9-999”')).toBeVisible();
  await search.fill(' k7 14 ');
  await expect(rows(page)).toHaveText([/K7-014Finished · Level 1/]);
  await expectAccessible(page);
  await search.press('Enter');
  await expectFormOf(page, wanted);
  await expect(button(page, 'Level 1, change floor')).toBeVisible();
  expect((await spotOnPlan(page, wanted)).x).toBeCloseTo(
    (await entryForm(page).boundingBox()).x / 2,
    -1,
  );
});

test('a sent-back comment shows on the pin and in Awaiting After, which jumps to it', async ({
  page,
  firm,
  site,
}) => {
  const { waiting, finished } = await addOneOfEach(firm, site);
  await signIn(page, site.technician, planAddress(site));
  await expect(button(page, 'Awaiting After 1')).toBeVisible();
  await firm.planner.api.post(`/entries/${finished.id}/send-back`, { comment: 'Gap on the left' });

  await expect(page.getByTestId('plan-canvas')).toContainText(`${finished.label} Gap on the left`);
  await expectPins(page, { before_taken: 2, finished: 0, attention: 1 });
  await button(page, 'Awaiting After 2').tap();
  await expect(rows(page)).toHaveText([/Sent back: Gap on the left/, new RegExp(waiting.label)]);
  await rows(page).first().tap();
  await expectFormOf(page, finished);
  expect((await spotOnPlan(page, finished)).x).toBeCloseTo(
    (await entryForm(page).boundingBox()).x / 2,
    -1,
  );
});

test('show=unfinished lists the pins that keep a project open', async ({ page, firm, site }) => {
  const { open, waiting } = await addOneOfEach(firm, site);
  await signIn(page, site.technician, planAddress(site, { show: 'unfinished' }));
  await expect(rows(page)).toHaveText([new RegExp(open.label), new RegExp(waiting.label)]);
  await rows(page).last().tap();
  await expectFormOf(page, waiting);
  await expect(page).not.toHaveURL(/show=/);
});

test('a done project takes no new pin, and one without plans says to ask the office', async ({
  page,
  firm,
  site,
}) => {
  const entry = await firm.addEntry(site, { status: 'finished' });
  await site.technician.api.post(`/projects/${site.project.id}/complete`);
  const bare = await firm.addProject(await firm.addBuilding(site.organisation), {
    technicianId: site.technician.id,
  });
  await signIn(page, site.technician, planAddress(site));
  await expect(page.getByText('This project is done, so the plan is read-only')).toBeVisible();
  await expect(button(page, 'Add pin')).toBeHidden();
  await longPress(page, await spotOnPlan(page, { x: 0.2, y: 0.2 }));
  await expect(entryForm(page)).toBeHidden();
  await tapPin(page, entry);
  await expectFormOf(page, entry);
  await expect(formButton(page, 'Move pin')).toBeHidden();

  await page.goto(`/projects/${bare.id}/plan`);
  await expect(page.getByText('No floor plans yet – ask the office')).toBeVisible();
});

test('a client sees the plan read-only, centred on an entry, with a summary that leads to it', async ({
  page,
  firm,
  site,
}) => {
  const { open, finished } = await addOneOfEach(firm, site);
  const client = await firm.addUser({ role: 'client', organisationId: site.organisation.id });
  await signIn(page, client, planAddress(site, { entryId: finished.id }));
  const summary = page.getByTestId('pin-summary');
  await expect(summary).toContainText(finished.label);
  await expect(summary).toContainText('Penetration seal · Wall · 60 min');
  const centre = await pointIn(page.getByTestId('plan-canvas'));
  const spot = await spotOnPlan(page, finished);
  expect(spot.x).toBeCloseTo(centre.x, 0);
  expect(Math.abs(spot.y - centre.y)).toBeLessThan(80);
  await expectAccessible(page);

  await button(page, 'Fit').tap();
  await longPress(page, await spotOnPlan(page, { x: 0.6, y: 0.2 }));
  await expectPins(page, { open: 1, unsaved: 0 });
  await expect(button(page, 'Add pin')).toBeHidden();
  await tapPin(page, open);
  await expect(summary).toContainText(open.label);
  await button(page, 'Open entry').tap();
  await expect(page).toHaveURL(new RegExp(`/entries/${open.id}`));
});

test('a drawing that cannot be fetched says so, and appears once it can', async ({
  page,
  firm,
  site,
}) => {
  await page.route('**/revisions/*/image', (route) => route.abort());
  await signIn(page, firm.planner, planAddress(site));
  await expect(page.getByText('The drawing could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await planBox(page);
  await expect(page.getByText('The drawing could not be loaded')).toBeHidden();
});
