import { audioSystem } from '../support/fake-expo-audio';
import { eventually, lockPhone } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

export const IS_ANDROID = process.env.EXPO_OS === 'android';
export const testOn = (platform) => (process.env.EXPO_OS === platform ? test : () => undefined);
export const openRequests = (standin) => standin.requests.filter(({ open }) => open);
/** iOS sends no event for a stall or a pause, and keeps its timers running instead. */
export const lockAsThePlatformDoes = () => lockPhone({ freezeTimers: IS_ANDROID });
export const hears = (standin) =>
  eventually(() => expect(audioSystem.sounding).toEqual([standin.url]), 20_000);

/** The app on a phone, with stand-ins `a`, `b` and `c`. `options` are those of `a`. */
export async function phoneWithStations(options = {}) {
  const servers = await startServers({
    stations: {
      a: { title: 'Μαρινέλλα - Σταλιά σταλιά', ...options },
      b: { codec: 'aac' },
      c: { bitrateKbps: 64 },
    },
    env: { WATCH_MAX_KBPS: '0' },
  });
  const app = await startServices();
  const shown = [];
  app.playback.store.subscribe(({ phase }) => phase === shown.at(-1) || shown.push(phase));
  const reaches = (phase) => eventually(() => expect(app.phase()).toBe(phase), 40_000);
  return { app, reaches, shown, servers, ...servers.standins };
}

/** The same, playing `a`, with every button on the lock screen. */
export async function listening(options) {
  const phone = await phoneWithStations(options);
  phone.app.tap('a');
  await phone.reaches('playing');
  await eventually(() => expect(audioSystem.controls.holder.skipTo).toBeDefined());
  return phone;
}
