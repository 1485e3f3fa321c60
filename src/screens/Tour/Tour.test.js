import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getCurrentRoute, renderApp } from '../../../test/renderApp';

const renderTour = () => renderApp({ deviceState: { tour: { isActive: true } } });
const getButton = (name) => screen.getByRole('button', { name });

test('opens the tab of each step and ends on Listings', async () => {
  const { user } = await renderTour();
  const routeNames = [getCurrentRoute().name];

  for (const label of ['Next', 'Next', 'Next', 'Next', 'Done']) {
    await user.press(getButton(label));
    routeNames.push(getCurrentRoute().name);
  }

  expect(routeNames).toEqual(['Listings', 'OpenHouses', 'OpenHouses', 'Leads', 'Settings', 'Listings']);
  expect(screen.queryByText(/^Step \d of 5$/)).toBeNull();
});

test('hides the app from screen readers while it is active', async () => {
  await renderTour();

  expect(screen.queryByRole('tab')).toBeNull();
});

test('stays skipped after a restart', async () => {
  const { user, restartApp } = await renderTour();

  await user.press(getButton('Skip tour'));
  await restartApp();

  expect(screen.queryByText('Step 1 of 5')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Listings' })).toBeOnTheScreen();
});

test('goes to the previous step with the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await renderTour();
  await user.press(getButton('Next'));

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});
