import { LocalBilling } from '@/core/unlock/local-billing';
import { Unlock } from '@/core/unlock/unlock';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { eraseKeyValues } from '../support/fake-mmkv';
import { keychain } from '../support/fake-secure-store';
import { eventually } from '../support/phone';
import { installVersion1Unlock } from '../recordings/version-1';

async function launch(forcedOutcome) {
  const unlock = new Unlock(new LocalBilling(new KeyValueStore('settings'), forcedOutcome));
  await eventually(() => expect(unlock.store.getState().isKnown).toBe(true));
  return unlock;
}
const isUnlocked = (unlock) => unlock.store.getState().isUnlocked;

test('a purchase unlocks, keeps its token in the keychain, and outlives a restart', async () => {
  const unlock = await launch();
  expect(isUnlocked(unlock)).toBe(false);
  expect(await unlock.purchase()).toBe('purchased');
  expect(unlock.store.getState()).toMatchObject({ isUnlocked: true, isBusy: false });
  const [stored] = keychain.values();
  expect(JSON.parse(stored).value).toEqual({
    feature: 'voiceRecording',
    unlocked: true,
    purchaseToken: expect.stringMatching(/^local-.{36}$/),
    updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
  expect(isUnlocked(await launch())).toBe(true);
});

test.each(['cancelled', 'failed'])('a %s purchase leaves nothing to restore', async (outcome) => {
  expect(await (await launch(outcome)).purchase()).toBe(outcome);
  const unlock = await launch();
  expect(await unlock.restore()).toBe('nothing-to-restore');
  expect(isUnlocked(unlock)).toBe(false);
});

test('version 1 is read, also when a reinstall left only the keychain', async () => {
  installVersion1Unlock();
  eraseKeyValues();
  const unlock = await launch();
  expect(isUnlocked(unlock)).toBe(true);
  expect(await unlock.restore()).toBe('restored');
});

test.each([
  ['lost', () => keychain.clear()],
  ['damaged', () => keychain.set('entitlement.voiceRecording', '{"val')],
])("Restore brings back a %s token from version 1's receipt", async (_how, spoil) => {
  installVersion1Unlock();
  spoil();
  const unlock = await launch();
  expect(isUnlocked(unlock)).toBe(false);
  expect(await unlock.restore()).toBe('restored');
  expect(isUnlocked(unlock)).toBe(true);
});
