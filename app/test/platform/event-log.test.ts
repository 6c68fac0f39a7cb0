import { diagnosticsReport } from '@/core/platform/diagnostics';
import { logEvent, logFailure, loggedEvents } from '@/core/platform/event-log';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { createMMKV } from '../support/fake-mmkv';

const lastEvent = () => loggedEvents().at(-1).text;

test.each([
  ['http://radio.example:8000/live?token=SECRET', 'http://radio.example:8000'],
  ['http://127.0.0.1:50123/SECRET', 'http://127.0.0.1:50123'],
  ['https://listener:SECRET@radio.example/;stream', 'https://radio.example'],
  ['https://radio.example?key=SECRET', 'https://radio.example'],
  ['{"url":"https://radio.example/SECRET"}', 'https://radio.example'],
  ['https://radio.example?user=a@SECRET.example', 'https://radio.example'],
  ['radio.example:8000/SECRET/live', 'radio.example:8000'],
  ['GET /videos/search?q=SECRET', 'GET /videos/search'],
  ['mailto:SECRET@radio.example?body=SECRET', 'mailto:'],
  ['No account for SECRET@ραδιόφωνο.ελ', 'No account for'],
  ['Unable to open tel:+302101234567', 'Unable to open tel:'],
  ['No line to +30 (210) 123-4567', 'No line to'],
])('nothing private is left of %s', (message, kept) => {
  logFailure('Trying', new Error('It broke', { cause: new Error(message) }));
  expect(lastEvent()).toContain('Trying failed: It broke, because: ');
  expect(lastEvent()).toContain(kept);
  expect(lastEvent()).not.toMatch(/SECRET|4567/);
});

test('only the last few hundred events are kept, and none is long', () => {
  for (let count = 1; count <= 5000; count++) logEvent(`Event ${count} ${'word '.repeat(2000)}`);
  expect(loggedEvents().length).toBeGreaterThanOrEqual(200);
  expect(loggedEvents().length).toBeLessThanOrEqual(500);
  expect(loggedEvents()[0].text).toMatch(`Event ${5001 - loggedEvents().length} `);
  expect(lastEvent()).toMatch('Event 5000 ');
  // Android hands shared text over in a buffer of 1 MB, at two bytes a letter and in two copies.
  expect(diagnosticsReport().length).toBeLessThan(200_000);
});

test('a failure that repeats is counted, and pushes nothing out', () => {
  logEvent('The first sign');
  for (let count = 0; count < 1000; count++) logFailure('Saving', new Error('The disk is full'));
  expect(diagnosticsReport()).toMatch(
    /Z The first sign\n\S+Z Saving failed: The disk is full \(1000 times\)$/,
  );
});

test('a damaged stored value is logged by its name', () => {
  createMMKV({ id: 'settings' }).set('theme', '{"version":1,"val');
  expect(new KeyValueStore('settings').read('theme')).toBeUndefined();
  expect(lastEvent()).toMatch(/^Reading the stored theme failed: .*JSON/);
});
