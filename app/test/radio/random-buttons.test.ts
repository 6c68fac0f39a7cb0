import * as fc from 'fast-check';
import { audioSystem } from '../support/fake-expo-audio';
import { setNetwork } from '../support/fake-netinfo';
import { eventually, sleep, unlockPhone } from '../support/phone';
import { hears, IS_ANDROID, lockAsThePlatformDoes, phoneWithStations } from './listening';

/** expo-audio takes no Stop on iOS. */
const BUTTONS = ['play', 'pause', 'pause', 'next', 'previous', ...(IS_ANDROID ? ['stop'] : [])];
const WORDS = {
  headset: (_phone, button) => audioSystem.controls.pressOnHeadset(button),
  lockScreen: (_phone, button) => audioSystem.controls.pressOnLockScreen(button),
  app({ app }, button) {
    unlockPhone();
    app.playback[button === 'play' ? 'resume' : button]();
  },
};
const HAPPENINGS = {
  call: () => audioSystem[audioSystem.isInCall ? 'endCall' : 'startCall'](),
  unplug: () => audioSystem.unplugHeadphones(),
  lock: () => (audioSystem.isLocked ? unlockPhone() : lockAsThePlatformDoes()),
  fault: ({ a, b, c }) => [a, b, c].forEach((standin) => standin.setFault('not-found')),
  mend: ({ a, b, c }) => [a, b, c].forEach((standin) => standin.setFault(null)),
  playerError: () => audioSystem.radio?.fail(),
  handover: () => ['cellular', 'wifi'].forEach(setNetwork),
};
const steps = fc.array(
  fc.record({
    name: fc.oneof(...[WORDS, HAPPENINGS].map((kind) => fc.constantFrom(...Object.keys(kind)))),
    button: fc.constantFrom(...BUTTONS),
    ms: fc.constantFrom(0, 30, 200, 200, 700),
  }),
  { minLength: 3, maxLength: 9 },
);

async function expectSilenceFor(ms) {
  for (let waited = 0; waited <= ms; waited += 10) {
    expect(audioSystem.sounding).toEqual([]);
    await sleep(10);
  }
}

async function runSequence(phone, sequence) {
  let isHushed = false;
  const happen = async (name, ms) => {
    HAPPENINGS[name](phone);
    await (isHushed ? expectSilenceFor(ms) : sleep(ms));
  };
  unlockPhone();
  audioSystem.endCall();
  HAPPENINGS.mend(phone);
  phone.app.playback.pause();
  phone.app.tap('a');
  await hears(phone.a);
  await eventually(() => expect(audioSystem.lockScreen).toBeDefined());
  for (const { name, button, ms } of sequence) {
    if (name in HAPPENINGS) await happen(name, ms);
    else {
      WORDS[name](phone, button);
      isHushed = button === 'pause' || button === 'stop';
      // The word takes a moment to reach the app, and no finger is quicker than that.
      await sleep(200);
      if (isHushed)
        await eventually(() => expect(phone.app.phase()).toMatch(/paused|idle|navailable/), 5000);
    }
  }
  if (audioSystem.isInCall) await happen('call', 0);
  if (audioSystem.isLocked) await happen('lock', 0);
  await happen('mend', 400);
}

test('random buttons, calls and faults: no sound after the last word was Pause or Stop', async () => {
  const phone = await phoneWithStations();
  await fc.assert(
    fc.asyncProperty(steps, (sequence) => runSequence(phone, sequence)),
    { seed: 1940, numRuns: 16 },
  );
});
