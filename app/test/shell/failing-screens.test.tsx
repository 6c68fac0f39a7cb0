import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { launchApp } from '../support/launch-app';
import { eventually, sleep } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

// Any screen, sheet or bar can be made to throw, by the label of an icon button on it.
let mockBrokenButton;
jest.mock('@/views/controls/icon-button', () => {
  const { IconButton } = jest.requireActual('@/views/controls/icon-button');
  return {
    IconButton(props) {
      if (props.label === mockBrokenButton) throw new Error(`${props.label} is broken`);
      return <IconButton {...props} />;
    },
  };
});

const seen = (text) => eventually(() => screen.getByText(text));
let sounding;

async function expectFailureWithSound(event) {
  await seen("This screen couldn't be shown");
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share diagnostics');
  expect(share.mock.lastCall[0].message).toContain(event);
  await sleep(500);
  expect(audioSystem.sounding).toEqual(sounding);
}

beforeEach(async () => {
  mockBrokenButton = undefined;
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startServers({ stations: { a: { title: 'Artist A - Song B' }, b: {} } });
  await launchApp();
  await press('Stand-in a');
  await seen('Artist A – Song B');
  await eventually(() => expect(audioSystem.sounding).toHaveLength(1));
  sounding = audioSystem.sounding;
});

afterEach(() => console.error.mockRestore());

test('a page that throws leads back, and the sound goes on', async () => {
  mockBrokenButton = 'Back';
  await press('Settings');
  await expectFailureWithSound('Showing the settings screen failed: Back is broken');
  await press('Back');
  await seen('Top stations');
  expect(audioSystem.sounding).toEqual(sounding);
});

test('a tab that throws keeps the tab bar, and can be tried again', async () => {
  mockBrokenButton = 'Add Stand-in b to favourites';
  await press('Browse', 'tab');
  await expectFailureWithSound('Showing the browse screen failed');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  mockBrokenButton = undefined;
  await press('Retry');
  await eventually(() => screen.getByRole('tab', { name: 'Cyprus' }));
});

test('a sheet that throws, which lies outside every screen, leaves the sound on too', async () => {
  await press('Settings');
  mockBrokenButton = 'Close';
  await press(/^Theme/);
  await expectFailureWithSound('Showing the app failed: Close is broken');
  await press('Retry');
  await press('Open Now Playing');
  await eventually(() => screen.getByRole('button', { name: 'Record' }));
  expect(audioSystem.sounding).toEqual(sounding);
});

test('when the mini player keeps throwing, Stop leads back', async () => {
  mockBrokenButton = 'Play';
  await press('Pause');
  await press('Retry');
  await seen("This screen couldn't be shown");
  await press('Stop');
  await seen('Top stations');
});
