import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addSite, launchApp, network, renderApp } from '../support/renderApp';

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => void fireEvent.press(await button(name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new tablet asks once for its server, and refuses one without TLS', async () => {
  const { origin, technician } = await addSite();
  launchApp();
  await type('Server address', 'http://field.example.com');
  await press('Connect');
  expect(await screen.findByText(/Use an https:\/\/ address/)).toBeOnTheScreen();

  await type('Server address', ` ${origin.toUpperCase()}/sign-in `);
  await press('Connect');
  await type('Email', technician.email);
  await type('Password', technician.password);
  await press('Sign in');
  expect(await screen.findByText('Mill House, Leeds')).toBeOnTheScreen();

  screen.unmount();
  network.isCut = true;
  launchApp();
  expect(await screen.findByText('Mill House, Leeds')).toBeOnTheScreen();
});

test('Start work is kept offline, shows in the sync sheet and reaches the office', async () => {
  const site = await addSite();
  await renderApp(site, `projects/${site.project.id}`);
  network.isCut = true;
  await press('Start work');
  expect(await screen.findByText('In progress')).toBeOnTheScreen();

  await press('Sync status: 1 pending');
  expect(await screen.findByText('Waiting for a signal')).toBeOnTheScreen();
  network.isCut = false;
  await press('Retry all');
  expect(await screen.findByText('Everything has reached the office')).toBeOnTheScreen();
  expect((await site.office.get(`/projects/${site.project.id}`)).status).toBe('in_progress');
});

test('Mark complete waits for every entry to be finished, and says so', async () => {
  const site = await addSite([{ status: 'finished' }, { status: 'before_taken' }]);
  await renderApp(site, `projects/${site.project.id}`);
  expect(await button('Mark complete')).toBeDisabled();
  expect(screen.getByText('1 entry is not finished yet.')).toBeOnTheScreen();

  await site.office.delete(`/entries/${site.entries[1].id}`, { reason: 'Wrong wall' });
  await waitFor(async () => expect(await button('Mark complete')).toBeEnabled());
  await press('Mark complete');
  expect(await screen.findByText(/This project is done/)).toBeOnTheScreen();
});

test('Mark complete asks first while a form has unsaved changes', async () => {
  const site = await addSite([{ status: 'finished' }]);
  await renderApp(site, `projects/${site.project.id}/plan?entryId=${site.entries[0].id}`);
  await type('Note', 'Behind the duct');
  screen.unmount();
  launchApp(`projects/${site.project.id}`);
  expect(await screen.findByText('1 entry has changes that are not saved.')).toBeOnTheScreen();

  await press('Mark complete');
  await press('Cancel');
  await press('Open unsaved work');
  expect(await screen.findByDisplayValue('Behind the duct')).toBeOnTheScreen();
  expect((await site.office.get(`/projects/${site.project.id}`)).status).toBe('in_progress');

  await press('Back');
  await press('Mark complete');
  await press('Complete anyway');
  expect(await screen.findByText(/This project is done/)).toBeOnTheScreen();
});
