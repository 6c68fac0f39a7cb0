import type { Standin, StandinOptions } from '@greek-radio/standin/standin-server';
import type { Page } from '@playwright/test';
import { stationButton } from './app';
import type { Stack, StackOptions, startStack } from './stack';

type Id = 'a' | 'b';

export const openConnections = ({ requests }: Standin): number =>
  requests.filter(({ open }) => open).length;

/** Taps the first of two stand-ins. The watcher is off, so every request to them is the app's. */
export async function tapA(
  fixtures: { page: Page; startStack: typeof startStack },
  a: StandinOptions = {},
  options: StackOptions<Id> = {},
): Promise<{ stack: Stack<Id> } & Record<Id, Standin>> {
  const env = { WATCH_MAX_KBPS: '0' };
  const stack = await fixtures.startStack({ stations: { a, b: {} }, env, ...options });
  await fixtures.page.goto(stack.url);
  await stationButton(fixtures.page, 'Stand-in a').click();
  return { stack, ...stack.standins };
}
