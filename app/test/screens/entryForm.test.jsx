import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { quartersFile } from '../../../e2e/support/pictures';
import { addSite, launchApp, network, renderApp } from '../support/renderApp';
import { disk, picker, pickerResult, unreleased } from '../support/tabletCamera';

const form = async () => within(await screen.findByTestId('entry-form'));
const button = (name) => screen.findByRole('button', { name });
const press = async (name) => void fireEvent.press(await button(name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const expectInForm = async (text) =>
  expect(await (await form()).findByText(text)).toBeOnTheScreen();

const answerWith = async (launch, options) => {
  const { buffer } = await quartersFile(options);
  launch.mockImplementationOnce(async () => pickerResult(buffer));
};

function setPermission(granted) {
  const permission = { granted, canAskAgain: granted };
  picker.getCameraPermissionsAsync.mockResolvedValue(permission);
  picker.requestCameraPermissionsAsync.mockResolvedValue(permission);
}

async function openEntry(fields = {}) {
  const site = await addSite([fields]);
  const [{ id, label }] = site.entries;
  const address = `projects/${site.project.id}/plan?entryId=${id}`;
  await renderApp(site, address);
  await expectInForm(label);
  const inOffice = (expected) =>
    waitFor(async () => expect(await site.office.get(`/entries/${id}`)).toMatchObject(expected));
  return { address, inOffice };
}

beforeEach(() => setPermission(true));

test('both photos are resized, keep their time and reach the office', async () => {
  const { inOffice } = await openEntry();
  expect(await button('Take After photo')).toBeDisabled();

  const exif = { DateTimeOriginal: '2020:08:06 16:12:32', OffsetTimeOriginal: '-04:00' };
  await answerWith(picker.launchCameraAsync, { width: 2250, height: 3000, orientation: 6, exif });
  await press('Take Before photo');
  await expectInForm('Before taken');
  await answerWith(picker.launchImageLibraryAsync);
  await press('Choose After photo from library');
  await expectInForm('Finished');

  await inOffice({
    beforePhoto: {
      widthPx: 1500,
      heightPx: 2000,
      capturedAt: '2020-08-06T20:12:32.000Z',
      capturedOffset: '-04:00',
      source: 'camera',
    },
    afterPhoto: { widthPx: 900, heightPx: 600, source: 'library' },
  });
  expect([...disk.files.keys()].filter((path) => /^cache|originals/.test(path))).toEqual([]);
  expect(unreleased.size).toBe(0);
});

test('a wrong rating blocks the save, and the draft outlasts the app', async () => {
  const { address, inOffice } = await openEntry();
  await type('Note', 'Behind the duct');
  await type('Fire rating (min)', '45');
  await press('Save');
  await expectInForm('Choose 30, 60, 90 or 120');

  screen.unmount();
  launchApp(address);
  expect(await screen.findByDisplayValue('Behind the duct')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: '120' }));
  await press('Save');
  await inOffice({ fireRatingMin: 120, note: 'Behind the duct' });
});

test('a denied camera leads to the settings', async () => {
  await openEntry();
  setPermission(false);
  await press('Take Before photo');
  await press(/Camera access needed – open settings/);
  expect(Linking.openSettings).toHaveBeenCalled();

  await answerWith(picker.launchImageLibraryAsync);
  await press('Choose Before photo from library');
  await expectInForm('Before taken');
});

test('a photo taken while the system closed the app is attached at the next start', async () => {
  const { inOffice } = await openEntry();
  await type('Material', 'Mortar');
  picker.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await press('Take Before photo');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  screen.unmount();
  await answerWith(picker.getPendingResultAsync);
  launchApp();
  await inOffice({ status: 'before_taken', material: 'Mortar' });
});

test('on a full disk the photo waits in its slot for another try', async () => {
  const { inOffice } = await openEntry();
  await answerWith(picker.launchCameraAsync);
  const { capacity } = disk;
  disk.beforeChange = () => {
    if ([...disk.files.keys()].some((path) => path.includes('originals'))) disk.capacity = 0;
  };
  await press('Take Before photo');
  await expectInForm('Before photo not saved');

  Object.assign(disk, { capacity, beforeChange() {} });
  await press('Retry');
  await inOffice({ status: 'before_taken' });
});

test('a mark drawn offline goes up beside its photo', async () => {
  const { inOffice } = await openEntry({ status: 'before_taken' });
  network.isCut = true;
  await press('Mark up Before photo');
  fireEvent(screen.getByTestId('photo-room'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 300 } },
  });
  const stroke = [
    { x: 100, y: 150 },
    { x: 100, y: 150 },
    { x: 300, y: 75 },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('draw'), stroke));
  await press('Undo');
  await press('Redo');
  await press('Save marks');
  await press('Sync status: 1 pending');
  network.isCut = false;
  await press('Retry all');
  await inOffice({
    beforePhoto: {
      marks: [
        {
          colour: '#CD060E',
          points: [
            [0.25, 0.5],
            [0.75, 0.25],
          ],
        },
      ],
    },
  });
});
