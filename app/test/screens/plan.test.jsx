import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setUpTests } from 'react-native-reanimated';
import { addSite, launchApp, network, renderApp } from '../support/renderApp';

setUpTests();

// The site's plan is 4 by 3, so it fits this window at 1000 by 750, 12 in from the corner.
const WINDOW = { width: 1024, height: 774 };
const spotOf = ({ x, y }) => ({ x: 12 + 1000 * x, y: 12 + 750 * y });

beforeAll(() => Dimensions.set({ window: { ...WINDOW, scale: 2, fontScale: 1 } }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const gesture = (name, event) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(name), [{ ...event, state: State.ACTIVE }]),
  );
const planWith = (pins) => screen.findByLabelText(`Plan of Ground floor, with ${pins}`);
const addressOf = (site) => `projects/${site.project.id}/plan`;

async function layOut() {
  fireEvent(await screen.findByTestId('plan-window'), 'layout', {
    nativeEvent: { layout: WINDOW },
  });
}

async function openPlan(entries) {
  const site = await addSite(entries);
  await renderApp(site, addressOf(site));
  await layOut();
  return site;
}

test('a pin placed offline is there after a cold start, and reaches the office in its place', async () => {
  const site = await openPlan();
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.allowDownscaling).toBe(false));
  network.isCut = true;
  await gesture('plan-long-press', spotOf({ x: 0.25, y: 0.4 }));
  await press('Save');
  await screen.findByRole('button', { name: 'Sync status: 1 pending' });

  screen.unmount();
  launchApp(addressOf(site));
  await layOut();
  await planWith('1 pin');
  await press('Find a pin');
  expect(await screen.findByText('Open · Ground floor · Waiting to sync')).toBeOnTheScreen();

  network.isCut = false;
  await screen.findByText('Open · Ground floor');
  const { items } = await site.office.get(`/projects/${site.project.id}/pins`);
  expect(items).toMatchObject([{ x: 0.25, y: 0.4, status: 'open', planRevision: 1 }]);
});

test('the toggle hides finished pins, and a tap among close ones offers a choice', async () => {
  const { entries } = await openPlan([
    { x: 0.5 },
    { x: 0.51, status: 'before_taken' },
    { x: 0.505, status: 'finished' },
  ]);
  await planWith('3 pins');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Hide finished' }));
  await planWith('2 pins');

  await gesture('plan-tap', spotOf({ x: 0.505, y: 0.5 }));
  await screen.findByText('Which pin?');
  expect(screen.getAllByTestId('pin-row')).toHaveLength(2);
  await press(new RegExp(entries[1].label));
  expect(await screen.findByTestId('entry-form')).toHaveTextContent(entries[1].label, {
    exact: false,
  });
});

test('Move pin puts an entry under the crosshair', async () => {
  const site = await openPlan([{ x: 0.3, y: 0.3 }]);
  await gesture('plan-tap', spotOf({ x: 0.3, y: 0.3 }));
  await press('Move pin');
  await screen.findByRole('button', { name: 'Place here' });
  await waitFor(() => expect(screen.getByTestId('crosshair')).toHaveAnimatedStyle({ opacity: 1 }));
  await gesture('plan-tap', spotOf({ x: 0.7, y: 0.6 }));
  await press('Place here');
  await press('Save');
  await waitFor(async () => {
    expect(await site.office.get(`/entries/${site.entries[0].id}`)).toMatchObject({
      x: 0.7,
      y: 0.6,
    });
  });
});
