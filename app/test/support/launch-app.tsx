import { join } from 'node:path';
import { ExpoRoot } from 'expo-router';
import { getMockContext, render } from 'expo-router/testing-library';
import { closeAfterTest } from './opened';

/** The whole app, routes and all, on real timers. Call `startServers` first for a backend. */
export async function launchApp(path = '/') {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const routes = getMockContext(join(__dirname, '../../src/app'));
  const app = await render(<ExpoRoot context={routes} location={path} />);
  // Sockets and players update the screen by themselves, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  closeAfterTest(() => app.unmount());
  return app;
}
