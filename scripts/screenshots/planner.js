import { button, cards, dialog, openSection, words } from '../../e2e/support/office.js';

const PROJECT = 'Compartment wall remedials';

/** The demo has no tablet, so this reports as the first technician's would. */
export async function reportAsTablet(demo) {
  const api = await demo.apiAs('technician');
  const { items } = await api.get('/projects');
  await api.put('/sync/report', {
    readyProjectIds: items.map(({ id }) => id),
    waiting: 3,
    waitingByProject: { [items.find(({ title }) => title === PROJECT).id]: 3 },
  });
}

export async function tour({ page, shoot, demo }) {
  const back = () => button(page, 'Back').click();
  async function shootWith(text, screen) {
    await words(page, text).first().waitFor();
    await shoot(screen);
  }

  await reportAsTablet(demo);
  await page.reload();
  await shootWith('3 items waiting', 'projects');

  await page.getByRole('checkbox', { name: 'Select the group Late' }).click();
  await button(page, 'Assign selected').click();
  await page.getByRole('radio', { name: 'Demo Technician 2' }).click();
  await shoot('assign');
  await button(dialog(page), 'Cancel').click();

  await cards(page, 'project').getByText(PROJECT).click();
  await shootWith('Has it arrived?', 'project');
  await button(page, 'Edit project').click();
  await shootWith('The building is fixed', 'project-form');
  await back();
  await back();

  await openSection(page, 'Organisations');
  await words(page, 'Riverside Health Trust').click();
  await shootWith('Moor Road Clinic', 'buildings');
  await words(page, 'Riverside Community Hospital').click();
  await openSection(page, 'Maintenance');
  await shootWith('Fire dampers', 'maintenance');
}
