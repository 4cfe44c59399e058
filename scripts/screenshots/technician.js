import { expect } from '@playwright/test';
import { entryForm, formButton, saveEntry, takePhoto } from '../../e2e/support/entry.js';
import { planBox, tapPin } from '../../e2e/support/plan.js';

const PROJECT = 'Compartment wall remedials';
const FLOOR = 'Ground floor';

/** An Open entry of the busy floor, and a demo photo to give it. */
async function openWork(demo) {
  const api = await demo.apiAs('technician');
  const { items: projects } = await api.get('/projects');
  const { id } = projects.find(({ title }) => title === PROJECT);
  const { floorPlans } = await api.get(`/projects/${id}`);
  const plan = floorPlans.find(({ floorLabel }) => floorLabel === FLOOR);
  const { items } = await api.get(`/projects/${id}/entries?floorPlanId=${plan.id}`);
  const buffer = await api.get(items[0].beforePhotoUrl);
  return {
    entry: items.find(({ status }) => status === 'open'),
    photo: { name: 'before.jpg', mimeType: 'image/jpeg', buffer },
  };
}

export async function tour({ page, shoot, demo }) {
  const { entry, photo } = await openWork(demo);
  const press = (name) => page.getByRole('button', { name }).click();

  await page.getByText('Ready offline').nth(2).waitFor();
  await shoot('projects');

  await page.getByText(PROJECT).click();
  await page.getByText(FLOOR).waitFor();
  await shoot('project');

  await press('Logbook');
  await page.getByTestId('logbook-card').first().waitFor();
  await shoot('logbook');

  await press('Back');
  await press(FLOOR);
  await planBox(page);
  await shoot('plan');

  await page.context().setOffline(true);
  await tapPin(page, entry);
  await entryForm(page).waitFor();
  await takePhoto(page, 'Before', photo);
  await formButton(page, 'Take After photo').waitFor();
  await shoot('entry');

  await saveEntry(page);
  await press('Sync status');
  await page.getByText('Waiting for a signal').first().waitFor();
  await expect(page.getByText(`${entry.label} saved`)).not.toBeInViewport();
  await shoot('sync');
}
