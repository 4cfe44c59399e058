import { button, cards, dialog, fill, openSection, words } from '../../e2e/support/office.js';
import { reportAsTablet } from './planner.js';

export async function tour({ page, shoot, demo }) {
  await reportAsTablet(demo);
  await openSection(page, 'Users');
  await cards(page, 'user').first().waitFor();
  await shoot('users');

  await button(page, 'Deactivate: Demo Technician').click();
  await words(page, 'last synced').waitFor();
  await shoot('deactivate');
  await button(dialog(page), 'Cancel').click();

  await button(page, 'Invite user').click();
  await fill(page, { Name: 'Demo Technician 3', Email: 'technician3@example.com' });
  await button(page, 'Create link').click();
  await page.getByTestId('invitation-link').waitFor();
  await shoot('invitation');
}
