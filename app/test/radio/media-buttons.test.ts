import { audioSystem } from '../support/fake-expo-audio';
import { eventually, sleep, unlockPhone } from '../support/phone';
import {
  hears,
  listening,
  lockAsThePlatformDoes,
  openRequests,
  phoneWithStations,
  testOn,
} from './listening';

const lockScreen = (button) => audioSystem.controls.pressOnLockScreen(button);
const headset = (button) => audioSystem.controls.pressOnHeadset(button);
/** A short burst, so that a stall is heard soon after the station stops sending. */
const SHALLOW = { burstBytes: 32_000 };

/** Longer than the wait for a first retry. */
async function expectToStayPaused({ app, a, reaches }) {
  await reaches('paused');
  a.setFault(null);
  const asked = a.requests.length;
  await sleep(2500);
  expect([app.phase(), audioSystem.isAnythingPlaying]).toEqual(['paused', false]);
  expect([openRequests(a), a.requests.length]).toEqual([[], asked]);
  expect(audioSystem.controls.offered).toBe('play');
}

test.each([
  ['the lock screen', lockScreen],
  ['a headset', headset],
])('%s pauses, plays, and follows the list both ways', async (_name, press) => {
  const phone = await listening();
  const { a, b, c } = phone;
  lockAsThePlatformDoes();
  // Android's Previous only restarts a clip that has played for 3 s.
  await sleep(3200);
  for (const [button, standin] of [
    ['previous', c],
    ['next', a],
    ['next', b],
    ['previous', a],
  ]) {
    press(button);
    await hears(standin);
  }
  press('pause');
  await expectToStayPaused(phone);
  press('play');
  await hears(a);
  press('pause');
  await phone.reaches('paused');
  press('next');
  await hears(b);
  await eventually(() => expect(audioSystem.controls.offered).toBe('pause'));
});

testOn('android')(
  "a car's Stop holds, and Play works after it from the car and the app",
  async () => {
    const phone = await listening();
    lockAsThePlatformDoes();
    headset('stop');
    await expectToStayPaused(phone);
    headset('play');
    await hears(phone.a);

    headset('stop');
    await phone.reaches('paused');
    unlockPhone();
    phone.app.playback.resume();
    await hears(phone.a);
    await sleep(1500);
    headset('next');
    await hears(phone.b);
  },
);

testOn('android')(
  'Stop holds in the first second too, when it reaches the other player',
  async () => {
    const phone = await phoneWithStations();
    phone.app.tap('a');
    await hears(phone.a);
    audioSystem.radio.stop();
    await expectToStayPaused(phone);
    headset('play');
    await hears(phone.a);
  },
);

test("after a rebuffer, a headset's Pause and Play still reach the radio", async () => {
  const { a, reaches } = await listening(SHALLOW);
  lockAsThePlatformDoes();
  a.setFault('never-answers');
  await reaches('stalled');
  a.setFault(null);
  await reaches('playing');
  headset('pause');
  await reaches('paused');
  headset('play');
  await hears(a);
});

test.each([
  ['stalled', 'never-answers', 'Buffering'],
  ['retrying', 'not-found', 'Retrying'],
])(
  'while %s the lock screen says so and offers Pause, which holds',
  async (phase, fault, words) => {
    const phone = await listening(SHALLOW);
    lockAsThePlatformDoes();
    phone.a.setFault(fault);
    await phone.reaches(phase);
    expect(audioSystem.controls.offered).toBe('pause');
    expect(audioSystem.lockScreen.metadata.artist).toContain(words);
    lockScreen('pause');
    await expectToStayPaused(phone);
  },
);

test.each([
  ['playing', null],
  ['retrying', 'not-found'],
])('a call while %s, with the headphones pulled out, ends in silence', async (phase, fault) => {
  const phone = await listening(SHALLOW);
  lockAsThePlatformDoes();
  phone.a.setFault(fault);
  await phone.reaches(phase);
  audioSystem.startCall();
  await phone.reaches('paused');
  audioSystem.unplugHeadphones();
  audioSystem.endCall();
  await expectToStayPaused(phone);
  lockScreen('play');
  await hears(phone.a);
});
