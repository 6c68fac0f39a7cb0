import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { Settings } from '@/core/settings/settings';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { stationRequestSchema } from '@/features/settings/station-request';
import version1 from '../fixtures/settings-v1.json';
import { createMMKV } from '../support/fake-mmkv';
import { otherApps } from '../support/fake-other-apps';
import { launchApp } from '../support/launch-app';
import { eventually } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';

const NAME = `Ράδιο "Κύμα" & <Φίλοι> 99/5 🎶`;
const VALID = {
  stationName: NAME,
  streamUrl: 'http://radio.example:8000/;stream?a=1&b=2',
  requestType: 'add',
  contactEmail: 'owner@radio.example',
};
const storedSettings = () => new Settings(new KeyValueStore('settings')).store.getState();

function store(values) {
  for (const [key, value] of Object.entries(values)) createMMKV({ id: 'settings' }).set(key, value);
}

async function launchSettings() {
  await startServers({ stations: { a: {} } });
  await launchApp('/settings');
}

async function fillForm() {
  await press(/^Add or remove my station/);
  await press('Add my station', 'radio');
  await fireEvent.changeText(
    screen.getByLabelText('Station name'),
    ` ${NAME.replace(' ', '\r\n')}`,
  );
  await fireEvent.changeText(screen.getByLabelText('Stream URL'), VALID.streamUrl);
  await fireEvent.changeText(screen.getByLabelText('Contact e-mail'), `${VALID.contactEmail} `);
}

afterEach(() => delete process.env.EXPO_PUBLIC_TEAM_EMAIL);

test('version 1 settings open, and a damaged one costs only itself', () => {
  store(version1);
  const values = { quality: 'low', mobileDataWarning: false, theme: 'dark', language: 'el' };
  expect(storedSettings()).toEqual(values);
  store({ quality: '{"version":1,"val', theme: '{"version":1,"value":"sepia"}' });
  expect(storedSettings()).toEqual({ ...values, quality: 'auto', theme: 'system' });
});

test('choices are stored, and the language changes at once', async () => {
  await launchSettings();
  await press(/^Mobile data warning/, 'switch');
  await press(/^Stream quality/);
  await press('Low', 'radio');
  await press(/^Language/);
  await press('Ελληνικά', 'radio');
  await eventually(() => screen.getByText('Ρυθμίσεις'));
  expect(storedSettings()).toMatchObject({
    quality: 'low',
    mobileDataWarning: false,
    language: 'el',
  });
});

test('the form writes to the team, and can then be left with no question', async () => {
  process.env.EXPO_PUBLIC_TEAM_EMAIL = 'team@radio.example';
  await launchSettings();
  await fillForm();
  expect(screen.queryByText(/no recipient/)).toBeNull();
  await press('Open mail draft');
  await eventually(() =>
    expect(otherApps.drafts).toMatchObject([
      {
        recipients: ['team@radio.example'],
        subject: `Add my station: ${NAME}`,
        body: `Station name: ${NAME}\nStream URL: ${VALID.streamUrl}\nRequest type: Add my station\nContact e-mail: owner@radio.example`,
      },
    ]),
  );
  await eventually(() =>
    expect(screen.getByRole('button', { name: 'Open mail draft' })).toBeEnabled(),
  );
  await press('Back');
  await eventually(() => screen.getByText('Stream quality'));
});

test('with no mail account the request can be shared, and leaving still asks', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  otherApps.hasMailAccount = false;
  await launchSettings();
  await fillForm();
  expect(screen.getByText(/no recipient/)).toBeOnTheScreen();
  await press('Open mail draft');
  await press('Share the request');
  expect(share.mock.calls[0][0].message).toContain(`Station name: ${NAME}\n`);

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Stream URL')).toHaveDisplayValue(VALID.streamUrl);
  await press('Back');
  await press('Discard');
  await eventually(() => screen.getByText('Stream quality'));
});

test.each([
  ['stationName', '   '],
  ['stationName', 'α'.repeat(201)],
  ['streamUrl', 'radio.example/live'],
  ['streamUrl', 'javascript:alert(1)'],
  ['streamUrl', 'http://'],
  ['requestType', undefined],
  ['contactEmail', 'owner@radio'],
  ['contactEmail', 'a@radio.example, b@radio.example'],
])('a wrong %s is the only mistake (%#)', (field, value) => {
  const { error } = stationRequestSchema.safeParse({ ...VALID, [field]: value });
  expect(new Set(error.issues.map(({ path }) => path[0]))).toEqual(new Set([field]));
});
