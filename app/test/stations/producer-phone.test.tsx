import { Linking } from 'react-native';
import { phoneLink } from '@/features/player/phone-link';
import { launchApp } from '../support/launch-app';
import { press } from '../support/press';
import { startServers } from '../support/servers';

test('a number listed among other words is dialled as the backend read it', async () => {
  await startServers({ stations: { a: { station: { producerPhone: 'Studio 2: 210 1234567' } } } });
  await launchApp();
  await press('Stand-in a');
  await press('Open Now Playing');
  await press('Contact');
  Linking.openURL.mockResolvedValueOnce(true);
  await press(/^Call the producer/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+302101234567');
});

test.each([
  ['+30 21 0123 4567 ext. 12', 'tel:+302101234567'],
  // As an older backend served them, and a phone may still have them saved.
  ['Τηλ. 210 1234567 (εσωτ. 12)', 'tel:2101234567'],
  ['+357 22 123456 / 22 123457', 'tel:+35722123456'],
  ['μόνο με e-mail', undefined],
  ['2310/123456', undefined],
  ['Studio 2: 210 1234567', undefined],
  ['210 1234567 - 210 7654321', undefined],
  ['+30 (0)210 1234567', undefined],
])('the text %s dials %s', (phone, link) => {
  expect(phoneLink(phone)).toBe(link);
});
