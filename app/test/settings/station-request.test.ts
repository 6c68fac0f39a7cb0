import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stationRequestSchema } from '@/features/settings/station-request';

const accepts = (field, typed) => stationRequestSchema.shape[field].safeParse(typed).success;

test.each([
  'https://https://radio.example/live',
  'https://http://radio.example:8000/',
  'https://http//radio.example/live',
  'https://www.https://radio.example/live',
  'https:// https://radio.example/live',
  'https://radio.example/my stream',
  'https://radio.example/live\nhttps://radio.example/low',
  'https://radio.\texample/live',
  'https://radio.example/live\u00a0128',
  'https:/radio.example/live',
  'https:///radio.example/live',
  'https://radio,example/live',
  'https://radio..example/live',
  'https://radio/live',
])('the stream address %j is refused', (typed) => {
  expect(accepts('streamUrl', typed)).toBe(false);
});

test.each([
  ' https://radio.example/live\n',
  'HTTP://Radio.Example:8000/;',
  'http://192.0.2.1:8000',
  'http://[2001:db8::1]:8000/live',
  'https://ράδιο.ελ/ζωντανά',
  'https://radio.example/my%20stream?from=http://relay.example/',
  'https://relay.example/http://radio.example:8000/live',
])('the stream address %j is taken', (typed) => {
  expect(accepts('streamUrl', typed)).toBe(true);
});

test('the owner of any listed station can give its address', () => {
  const addresses = ['greek', 'world']
    .flatMap((list) =>
      JSON.parse(readFileSync(join(__dirname, `../../../data/${list}-stations.json`), 'utf8')),
    )
    .map(({ streamUrl }) => streamUrl);
  expect(addresses.length).toBeGreaterThan(500);
  expect(addresses.filter((address) => !accepts('streamUrl', address))).toEqual([]);
});

test.each(['info@ράδιο.ελ', 'info@xn--hxakzf1b.xn--qxam', ' owner@radio.example '])(
  'the e-mail address %j is taken',
  (typed) => expect(accepts('contactEmail', typed)).toBe(true),
);
