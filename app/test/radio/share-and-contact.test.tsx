import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { otherApps } from '../support/fake-other-apps';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

const NAME = `Ράδιο "Κύμα" & Σ' αγαπώ 99/5 🎶`;

async function nowPlaying(details, title) {
  const servers = await startServers({
    stations: { a: { title, station: { name: NAME, ...details } } },
  });
  await launchApp();
  await press(NAME);
  await press('Open Now Playing');
  return servers;
}

const shared = () => press('Share').then(() => Share.share.mock.lastCall[0].message);
const eventuallyShares = (text) => eventually(async () => expect(await shared()).toBe(text));

test('sharing keeps odd names whole, and a sheet that fails is reported', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await nowPlaying({}, 'AC/DC - "Γιατί;" &amp; $1 🎸');
  await eventuallyShares(`Listening to "Γιατί;" & $1 🎸 on ${NAME}`);
  expect(screen.queryByRole('button', { name: 'Contact' })).toBeNull();

  share.mockRejectedValue(new Error('Failed to open share dialog'));
  await press('Share');
  await eventually(() => screen.getByText(/couldn't be shared/));
});

test('after a pause, Share no longer names the song from before it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { standins } = await nowPlaying({}, 'Βανδή - Γεια');
  await eventuallyShares(`Listening to Γεια on ${NAME}`);

  await press('Pause');
  standins.a.setTitle('Now On Air:ΕΙΔΗΣΕΙΣ [a1R]');
  expect(await shared()).toBe(`Listening to ${NAME}`);
  share.mockClear();
  await press('Play');
  await eventuallyShares(`Listening to ΕΙΔΗΣΕΙΣ on ${NAME}`);
  expect(JSON.stringify(share.mock.calls)).not.toContain('Γεια');
});

test('the producer can be mailed and called, and the details are shown when that fails', async () => {
  await nowPlaying({
    producerEmail: 'producer@radio.example',
    stationEmail: 'studio@radio.example',
    producerPhone: '+30 000 000 0000',
  });
  const choose = (action) => press('Contact').then(() => press(action));
  await choose(/^E-mail the producer/);
  await eventually(() =>
    expect(otherApps.drafts).toMatchObject([
      { recipients: ['producer@radio.example'], subject: `A listener's message for ${NAME}` },
    ]),
  );
  otherApps.hasMailAccount = false;
  await choose(/^E-mail the producer/);
  await eventually(() => screen.getByText(/The address is producer@radio.example$/));

  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  await choose(/^Call the producer/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+300000000000');
  await eventually(() => screen.getByText(/The number is \+30 000 000 0000$/));
});

test('a station with only its own address offers that', async () => {
  await nowPlaying({ stationEmail: 'studio@radio.example' });
  await press('Contact');
  await press(/^E-mail the station/);
  await eventually(() => expect(otherApps.drafts[0].recipients).toEqual(['studio@radio.example']));
});
