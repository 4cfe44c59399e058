import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { PdfViewer } from '../../src/components/organisms/PdfViewer';
import { addSite, launchApp, network, renderApp } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LABEL = /^[A-Z]\w+-\d+$/;

const labelsShown = () =>
  screen.getAllByTestId('logbook-card').map((card) => within(card).getByText(LABEL).props.children);
const expectShown = (...entries) =>
  waitFor(() => expect(labelsShown()).toEqual(entries.map(({ label }) => label)));

test('the logbook lists, filters and opens entries without a signal', async () => {
  const site = await addSite([
    { status: 'finished', material: 'Mortar' },
    { status: 'open' },
    { status: 'before_taken' },
  ]);
  const [finished, open, started] = site.entries;
  await renderApp(site);
  screen.unmount();
  network.isCut = true;
  launchApp(`projects/${site.project.id}/logbook`);
  await expectShown(started, open, finished);

  const search = screen.getByLabelText('Search by label');
  fireEvent.changeText(search, open.label.toLowerCase());
  await expectShown(open);
  fireEvent.press(screen.getByRole('radio', { name: 'Finished' }));
  expect(await screen.findByText('No entries match')).toBeOnTheScreen();
  fireEvent.changeText(search, '');
  await expectShown(finished);

  fireEvent.press(screen.getByText(finished.label));
  expect(await screen.findByText('Mortar')).toBeOnTheScreen();
  expect(await screen.findByText('The history shows when there is a signal.')).toBeOnTheScreen();
});

test('the CSV of the filtered logbook goes to the share sheet', async () => {
  const site = await addSite([{ status: 'finished' }, { status: 'open' }]);
  await renderApp(site, `projects/${site.project.id}/logbook?status=open`);
  fireEvent.press(await screen.findByRole('button', { name: 'CSV' }));

  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  const { File } = jest.requireMock('expo-file-system');
  const file = new File(uri);
  expect([file.name, mimeType]).toEqual(['Riser sealing.csv', 'text/csv']);
  expect(site.entries.map(({ label }) => file.textSync().includes(label))).toEqual([false, true]);
});

test('the PDF viewer opens a local file, trusts no certificate and asks for a password', async () => {
  const onError = jest.fn();
  const pdf = () => screen.UNSAFE_getByType('Pdf');
  render(<PdfViewer uri="file:///cache/report" onError={onError} />);
  expect(pdf().props).toMatchObject({
    source: { uri: 'file:///cache/report' },
    trustAllCerts: false,
  });

  fireEvent(pdf(), 'error', new Error('Password required or incorrect password.'));
  fireEvent.changeText(await screen.findByLabelText('Document password'), 'sesame');
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await waitFor(() => expect(pdf().props.password).toBe('sesame'));
  fireEvent(pdf(), 'loadComplete', 39);
  expect(await screen.findByText('Page 1 of 39')).toBeOnTheScreen();
  expect(onError).not.toHaveBeenCalled();
});
