import { closeAfterTest } from './opened';

/** Stand-in stations and the real backend as deployed, with no bridge. Takes `startStack`'s options. */
export async function startServers(options) {
  const { startStack } = await globalThis.outside.loadServers();
  const stack = await startStack({ ...options, webRoot: null });
  closeAfterTest(() => stack.close());
  process.env.EXPO_PUBLIC_API_URL = stack.url;
  return stack;
}
