import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type LaunchOptions,
  type Page,
} from '@playwright/test';
import { findChromium } from '../../scripts/tasks/test-programs.js';
import { installAudioSpy } from './audio';

const LOOPBACK_HOST = /^(127\.0\.\d+\.\d+|localhost|)$/;
/** Failed requests, and a notice that Paper's animations run in JavaScript, as all do in a browser. */
const NO_FAULT = /^(Failed to load resource|Animated: `useNativeDriver` is not supported)/;

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--autoplay-policy=no-user-gesture-required',
    '--use-fake-device-for-media-stream',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    // Nothing but loopback resolves. Aborting with Playwright's routes would turn the HTTP cache off.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.*, EXCLUDE localhost',
    '--no-proxy-server',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Athens',
  colorScheme: 'light',
  permissions: ['microphone'],
} satisfies BrowserContextOptions;

export interface BrowserRecord {
  /** Addresses off this machine that a page asked for; every one of them failed. */
  outsideRequests: string[];
  /** Errors and warnings on the console, and uncaught errors. */
  consoleProblems: string[];
}

/** Readies a context for the helpers of this folder, and records what its pages do. */
export async function instrument(context: BrowserContext): Promise<BrowserRecord> {
  const record: BrowserRecord = { outsideRequests: [], consoleProblems: [] };
  context.on('request', (request) => {
    const url = request.url();
    if (!LOOPBACK_HOST.test(new URL(url).hostname)) record.outsideRequests.push(url);
  });
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NO_FAULT.test(message.text())) {
      record.consoleProblems.push(message.text());
    }
  });
  context.on('weberror', (event) => record.consoleProblems.push(String(event.error())));
  // tsx wraps named functions in a call to __name, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (fn) => fn;');
  await installAudioSpy(context);
  return record;
}

/** For benches and scripts; tests get theirs from the fixtures. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch(LAUNCH_OPTIONS);
}

/** A blank, instrumented, phone-sized page with storage of its own. */
export async function openPhone(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext({ ...PHONE, ...options });
  await instrument(context);
  return context.newPage();
}
