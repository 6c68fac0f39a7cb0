import { expect, type BrowserContext, type Page } from '@playwright/test';

declare global {
  interface Window {
    /** Every media element that was told to play. expo-audio's are not in the DOM. */
    playedMedia: Set<HTMLMediaElement>;
    /** Its address, or for a MediaSource, the address whose bytes it was last fed after. */
    sourceOf(media: HTMLMediaElement): string;
  }
}

export interface SoundOptions {
  /** Part of the audio's address: `/bridge/<station id>/` for one station, `blob:` for a recording. */
  source?: string;
  timeout?: number;
}

const ANY_STATION = '/bridge/';
const LISTEN_MS = 400;
const TIMEOUT_MS = 15_000;

export async function installAudioSpy(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    window.playedMedia = new Set();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      // An element with no source can't sound, and holding it would look like a leak of the app's.
      for (const old of window.playedMedia) {
        if (!old.getAttribute('src') && old.paused) window.playedMedia.delete(old);
      }
      window.playedMedia.add(this);
      return play.call(this);
    };

    const fedFrom = new Map<string, string>();
    let [newestUri, lastRead] = ['', ''];
    window.sourceOf = ({ src }) => fedFrom.get(src) ?? src;
    const { createObjectURL } = URL;
    URL.createObjectURL = (source) => {
      const uri = createObjectURL(source);
      if (!(source instanceof Blob)) fedFrom.set((newestUri = uri), '');
      return uri;
    };
    const { appendBuffer } = SourceBuffer.prototype;
    SourceBuffer.prototype.appendBuffer = function (bytes) {
      fedFrom.set(newestUri, lastRead);
      appendBuffer.call(this, bytes);
    };
    const { fetch } = window;
    window.fetch = async (...request) => {
      const response = await fetch(...request);
      if (!response.url.endsWith('/raw')) return response;
      const spy = new TransformStream({
        transform(bytes, output) {
          lastRead = response.url;
          output.enqueue(bytes);
        },
      });
      return Object.defineProperty(response, 'body', { value: response.body?.pipeThrough(spy) });
    };
  });
}

/** The addresses whose position advances right now, one for each sounding element. */
export function soundingSources(page: Page, source = ANY_STATION): Promise<string[]> {
  return page.evaluate(
    async ([part, listenMs]) => {
      const before = [...window.playedMedia]
        .filter((media) => window.sourceOf(media).includes(part))
        .map((media) => ({ media, src: media.src, position: media.currentTime }));
      await new Promise((resolve) => setTimeout(resolve, listenMs));
      return before
        .filter(({ media, src, position }) => media.src === src && media.currentTime > position)
        .map(({ media }) => window.sourceOf(media));
    },
    [source, LISTEN_MS] as const,
  );
}

async function expectSounding(page: Page, count: number, options: SoundOptions): Promise<void> {
  const { source = ANY_STATION, timeout = TIMEOUT_MS } = options;
  await expect
    .poll(() => soundingSources(page, source), {
      message: `${count} sounding from ${source}`,
      intervals: [0],
      timeout,
    })
    .toHaveLength(count);
}

/** Waits until exactly one element plays from the source, with its position advancing. */
export function expectSound(page: Page, options: SoundOptions = {}): Promise<void> {
  return expectSounding(page, 1, options);
}

/** Waits until no position advances. */
export function expectSilence(page: Page, options: SoundOptions = {}): Promise<void> {
  return expectSounding(page, 0, options);
}

/** Counts the times that the sounding element runs dry or is replaced, from now on. */
export async function watchForGaps(page: Page): Promise<() => Promise<number>> {
  const gaps = await page.evaluateHandle(() => {
    const seen: string[] = [];
    const media = [...window.playedMedia].find(({ paused }) => !paused)!;
    for (const name of ['waiting', 'pause']) media.addEventListener(name, () => seen.push(name));
    return seen;
  });
  return () => gaps.evaluate(({ length }) => length);
}

/** For benches: the page's `performance.now()` when a playing element's position first passes zero. */
export async function firstSoundAt(page: Page, options: SoundOptions = {}): Promise<number> {
  const { source = ANY_STATION, timeout = TIMEOUT_MS } = options;
  const moment = await page.waitForFunction(
    (part) =>
      [...window.playedMedia].some(
        (media) => window.sourceOf(media).includes(part) && !media.paused && media.currentTime > 0,
      ) && performance.now(),
    source,
    { polling: 5, timeout },
  );
  return Number(await moment.jsonValue());
}
