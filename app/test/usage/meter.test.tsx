import { screen } from '@testing-library/react-native';
import { setNetwork } from '../support/fake-netinfo';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

// Every component that follows a store gets it from this hook, so its callers are what re-renders.
const mockCallers = new Set();
jest.mock('@/core/use-services', () => {
  const actual = jest.requireActual('@/core/use-services');
  return {
    ...actual,
    useServices() {
      mockCallers.add(/([\w-]+)\.tsx?:/.exec(new Error().stack.split('\n')[2])[1]);
      return actual.useServices();
    },
  };
});

const reading = () => screen.getByText(/this session/).props.children;

async function nextReading() {
  const before = reading();
  await eventually(() => expect(reading()).not.toBe(before));
}

test('only the meter re-renders while a station plays, and it opens Data usage', async () => {
  await startServers({ stations: { a: { title: 'Artist A - Song B' } } });
  setNetwork('cellular');
  await launchApp();
  await press('Stand-in a');
  await eventually(() => screen.getByText('You are listening on mobile data.'));
  await press('Open Now Playing');
  await eventually(() => [screen.getByText('Song B'), screen.getByText('Live')]);
  await nextReading();

  mockCallers.clear();
  for (let change = 0; change < 4; change++) await nextReading();
  expect([...mockCallers]).toEqual(['data-meter']);

  await press(/^Data usage: .* Mobile data$/);
  await eventually(() => screen.getByLabelText(/^Today, Listening, Mobile: 0\.(?!00)/));
  expect(screen.getByLabelText('Today, Total, Wi-Fi: 0.00 MB')).toBeOnTheScreen();
});
