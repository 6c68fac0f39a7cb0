import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { audioSystem } from '../support/fake-expo-audio';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

// The libraries' own code runs, down to their native modules.
const keepAwake = { activate: jest.fn(), deactivate: jest.fn() };
const haptics = { impactAsync: jest.fn() };
for (const [library, name, fake] of [
  ['expo-keep-awake', 'ExpoKeepAwake', keepAwake],
  ['expo-haptics', 'ExpoHaptics', haptics],
]) {
  const file = require.resolve(library).replace(/\w+\.[jt]s$/, name);
  jest.doMock(file, () => ({ __esModule: true, default: fake }));
}

test('car mode starts the top station, keeps the screen awake, and leaves on a swipe', async () => {
  const { standins } = await startServers({ stations: { a: {}, b: {} } });
  await launchApp();
  await press('Car mode');
  await eventually(() => expect(screen.getByText('Stand-in a')).toHaveStyle({ fontSize: 40 }));
  await eventually(() => expect(keepAwake.activate).toHaveBeenCalledTimes(1));

  await press('Play');
  await eventually(() => expect(audioSystem.sounding).toEqual([standins.a.url]));
  expect(haptics.impactAsync).toHaveBeenCalledWith('heavy');
  haptics.impactAsync.mockRejectedValueOnce(new Error('No vibrator'));
  await press('Previous station');
  await eventually(() => expect(audioSystem.sounding).toEqual([standins.b.url]));

  fireGestureHandler(getByGestureTestId('swipe-up'));
  await eventually(() => screen.getByText('Top stations'));
  await eventually(() =>
    expect(keepAwake.deactivate.mock.calls).toEqual(keepAwake.activate.mock.calls),
  );
  expect(audioSystem.sounding).toEqual([standins.b.url]);
});

test('with nothing chosen, Next plays the station after the one that is shown', async () => {
  const { standins } = await startServers({ stations: { a: {}, b: {}, c: {} } });
  await launchApp('/car');
  await eventually(() => screen.getByText('Stand-in a'));
  await press('Next station');
  await eventually(() => expect(audioSystem.sounding).toEqual([standins.b.url]));
});

test('with no stations at all it says why, and can still be left', async () => {
  await (await startServers({ stations: { a: {} } })).stopBackend();
  await launchApp('/car');
  await eventually(() => screen.getByText(/^The stations couldn't be loaded/));
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  await press('Exit car mode');
  await eventually(() => screen.getByText('Top stations'));
});
