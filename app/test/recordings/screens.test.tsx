import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ActionSheetIOS, Linking, Platform } from 'react-native';
import { disk } from '../support/fake-file-system';
import { otherApps } from '../support/fake-other-apps';
import { microphone } from '../support/fake-recorder';
import { launchApp } from '../support/launch-app';
import { eventually, sleep } from '../support/phone';
import { startServers } from '../support/servers';
import { installVersion1Recordings, installVersion1Unlock } from './version-1';

const ODD_NAME = `Σ' αγαπώ / "Ρόζα" & [φίλοι] 🎶`;
const button = (name) => eventually(() => screen.getByRole('button', { name }));
const press = async (name) => fireEvent.press(await button(name));
const sees = (text) => eventually(() => screen.getByText(text));

async function choose(title, item) {
  const sheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  await press(`Options for ${title}`);
  if (Platform.OS === 'ios') {
    const [{ options }, onChoice] = sheet.mock.lastCall;
    return onChoice(options.indexOf(item));
  }
  // The library's own sheet ignores taps while it slides.
  await eventually(async () => {
    const cancel = screen.queryByLabelText('Cancel');
    if (cancel && screen.queryByLabelText('Share'))
      await fireEvent.press(screen.getByLabelText(item));
    expect(screen.queryByLabelText('Share')).toBeNull();
  });
}

/** With a screen reader, whose taps arrive with no press in or out. */
async function recordMessage(station) {
  installVersion1Unlock();
  await startServers({ stations: { a: { station } }, env: { WATCH_MAX_KBPS: '0' } });
  await launchApp();
  await press(station.name);
  router.navigate('/voice');
  await press('Hold to record');
  await eventually(() => expect(microphone.isOn).toBe(true));
  microphone.speak(3);
  await press('Stop recording');
}

test('an odd name stays whole through rename and share, and delete takes the file', async () => {
  installVersion1Recordings();
  await startServers({ stations: { a: {} } });
  await launchApp('/recordings');
  await press(/^Play Πρωινή εκπομπή/);
  await sees("This recording's file is no longer on this device.");

  await choose('Χρόνια πολλά 🎉', 'Rename');
  const field = await eventually(() => screen.getByLabelText('Name'));
  await fireEvent.changeText(field, '  ');
  await press('Save');
  await sees('Enter a name.');
  await fireEvent.changeText(field, ODD_NAME);
  await press('Save');

  await choose(ODD_NAME, 'Share');
  const name = "Σ' αγαπώ ／ ＂Ρόζα＂ & ［φίλοι］ 🎶.m4a";
  await eventually(() =>
    expect(otherApps.shared).toEqual([{ name, size: 7, dialogTitle: ODD_NAME }]),
  );

  await choose(ODD_NAME, 'Delete');
  await sees('Delete this recording?');
  await press('Delete');
  await eventually(() => expect(screen.queryByText(ODD_NAME)).toBeNull());
  expect(disk.recordings).toEqual([expect.stringMatching(/\.aac$/)]);
});

test.each([
  [
    { stationEmail: 'studio@radio.example', producerEmail: 'show@radio.example' },
    ['studio@radio.example'],
  ],
  [{ producerEmail: 'show@radio.example' }, ['show@radio.example']],
  [{}, []],
])('a station with %j is written to at %j', async (details, recipients) => {
  await recordMessage({ name: ODD_NAME, ...details });
  await sees(recipients[0] ?? /^We have no e-mail address for/);
  await press('Send to station');
  await eventually(() =>
    expect(otherApps.drafts).toEqual([
      {
        recipients,
        subject: `Voice message for ${ODD_NAME}`,
        body: 'My voice message is attached.',
        attachments: [{ name: 'Voice message.m4a', size: 7 }],
      },
    ]),
  );
});

test('with no mail account, the clip is offered to the share sheet', async () => {
  otherApps.hasMailAccount = false;
  await recordMessage({ name: 'Ράδιο Α' });
  await press('Send to friend');
  await sees('No e-mail account');
  await press('Share');
  await eventually(() => expect(otherApps.shared).toMatchObject([{ name: 'Voice message.m4a' }]));
});

test('after the unlock, a denied microphone leads to the settings, and holding then records', async () => {
  microphone.permission = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startServers({ stations: { a: {} } });
  await launchApp('/voice');
  await sees(/^Nothing is charged/);
  await press('Unlock');
  await press('Hold to record');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  microphone.permission = 'granted';
  await fireEvent(await button('Hold to record'), 'pressIn');
  await sees('Release to stop');
  await sleep(1200);
  await fireEvent(await button('Stop recording'), 'pressOut');
  await press('Delete and record again');
  await button('Hold to record');
  expect(disk.recordings).toEqual([]);
});
