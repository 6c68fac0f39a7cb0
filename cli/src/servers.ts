import { startBackend } from '@greek-radio/api/backend';
import type { Settings } from '@greek-radio/api/settings';
import type { Installation } from './installation';
import type { Server } from './until-stopped';

const NO_STATION = "No station can be reached. Check this machine's internet connection";

export async function startApp(
  settings: Settings,
  { webRoot, demoCommand }: Installation,
): Promise<Server> {
  const { url, close } = await startBackend(settings, {
    webRoot,
    log: console.error,
    onNoStationReachable: () =>
      console.error(`${NO_STATION}, or try \`${demoCommand}\`, which needs none.`),
  });
  return { greeting: `Greek Radio is at ${url}`, close };
}

export async function startBackendAlone(settings: Settings): Promise<Server> {
  const { url, close } = await startBackend(settings, {
    log: console.error,
    onNoStationReachable: () => console.error(`${NO_STATION}.`),
  });
  return { greeting: `The Greek Radio backend is at ${url}`, close };
}
