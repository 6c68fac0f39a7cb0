import { eventually } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

// A short burst, so that a stall is heard soon after the station stops sending.
const QUICK = { burstBytes: 24_000, title: 'Μαρινέλλα - Σταλιά σταλιά' };
export const playerRequests = (standin) =>
  standin.requests.filter((request) => !request.wantsMetadata);
export const openRequests = (standin) => standin.requests.filter(({ open }) => open);

/** The app on a phone, playing stand-in `a` of `a` and `b`. */
export async function listening(options = {}) {
  const servers = await startServers({
    stations: { a: { ...QUICK, ...options }, b: QUICK },
    env: { WATCH_MAX_KBPS: '0' },
  });
  const app = await startServices();
  app.tap('a');
  const reaches = (phase) => eventually(() => expect(app.phase()).toBe(phase), 20_000);
  await reaches('playing');
  return { app, reaches, servers, ...servers.standins };
}
