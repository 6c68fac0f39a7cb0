import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { disk } from '../support/fake-file-system';
import { otherApps } from '../support/fake-other-apps';
import { microphone } from '../support/fake-recorder';
import { launchApp } from '../support/launch-app';
import { chooseFromMenu } from '../support/menu';
import { eventually, sleep } from '../support/phone';
import { press } from '../support/press';
import { startServers } from '../support/servers';
import { button, hears, listenTo, recordMessage, sees } from './on-screen';
import { installVersion1Recordings } from './version-1';

const ODD_NAME = `Σ' αγαπώ / "Ρόζα" & [φίλοι] 🎶`;
const choose = (title, item) => chooseFromMenu(`Options for ${title}`, item);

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
  await press('Delete');
  await button('Hold to record');
  expect(disk.recordings).toEqual([]);
});

test('"Delete and record again" asks first', async () => {
  await recordMessage();
  await press('Delete and record again');
  await press('Cancel');
  await button('Send to friend');
  expect(disk.recordings).toHaveLength(1);
});

test('a message that was left unsent goes to its station from the menu', async () => {
  await recordMessage({ name: 'Ράδιο Α', stationEmail: 'studio@radio.example' });
  await press('Stop');
  await press('Back');
  await press('Recordings', 'tab');
  await choose('Voice message', 'Send to station');
  await eventually(() =>
    expect(otherApps.drafts).toMatchObject([
      {
        recipients: ['studio@radio.example'],
        subject: 'Voice message for Ράδιο Α',
        attachments: [{ name: 'Voice message.m4a', size: 7 }],
      },
    ]),
  );
});

describe('after a voice message', () => {
  test('the review offers to resume the radio', async () => {
    await recordMessage();
    await press('Resume radio');
    await hears('radio');
    await press('Back');
    await sees('Top stations');
    expect(screen.queryByText('Resume radio')).toBeNull();
  });

  test('leaving silences the clip, and offers it again', async () => {
    audioSystem.fileSeconds = 100;
    await recordMessage();
    await press(/^Play Voice message/);
    await hears('m4a');
    await press('Back');
    await hears();
    await sees('Ράδιο Α is paused');
    await press('Resume radio');
    await hears('radio');
  });
});

test('a recording recovered after a kill says what was kept, until that is dismissed', async () => {
  installVersion1Recordings();
  await startServers({ stations: { a: {} } });
  await launchApp();
  const notice = /^The app closed during the recording “Ράδιο Α”\. Saved the first 0:\d\d to Rec/;
  await sees(notice);
  await eventually(() => expect(screen.queryByText(notice)).toBeNull());
  await press('Recordings', 'tab');
  await sees(notice);
  await press('Close');
  await eventually(() => expect(screen.queryByText(notice)).toBeNull());
});

test('a failed write says how much was kept', async () => {
  await listenTo();
  await press('Open Now Playing');
  await press('Record');
  const written = () => disk.read(disk.uri('documents', 'recordings', disk.recordings[0]));
  await eventually(() => expect(written().length).toBeGreaterThan(0));
  disk.isFull = true;
  await sees(/^Recording stopped because storage may be full\. Saved the first 0:0\d to Rec/);
});
