import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { loggedEvents } from '@/core/platform/event-log';
import { audioSystem } from '../support/fake-expo-audio';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

test('the diagnostics name what failed, but not the search or the token in an address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const stack = await startServers({
    stations: { a: {} },
    catalogue: ([a]) => [{ ...a, streamUrl: `${a.streamUrl}?token=mystiko` }],
  });
  await launchApp();
  await press('Stand-in a');
  await eventually(() => expect(audioSystem.sounding).toHaveLength(1));

  await stack.stopBackend();
  await press('Search', 'tab');
  await fireEvent.changeText(await eventually(() => screen.getByRole('searchbox')), 'kryfo');
  await press(/^Videos/, 'tab');
  await eventually(() => screen.getByRole('button', { name: 'Retry' }));
  await press('Home', 'tab');
  await press('Settings');
  expect(share).not.toHaveBeenCalled();

  await press(/^Share diagnostics/);
  const { message } = share.mock.lastCall[0];
  expect(message).toMatch(new RegExp(`^Greek Radio .*\n${Platform.OS} `, 'i'));
  expect(message).toContain(loggedEvents()[0].text);
  expect(message).toMatch(/Loading .* failed: /);
  expect(message).not.toMatch(/mystiko|kryfo/);
});
