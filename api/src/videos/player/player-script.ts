import type { PlayerCommand, PlayerStatus } from '@greek-radio/domain/models/player-message';

export interface PlayerSource {
  videoId: string;
  title: string;
  address: string;
  embedded: boolean;
}

export interface PlayerStart {
  /** The video that the page's address names. */
  first?: PlayerSource;
  /** Likely choices, sent along so that they start without a look-up. */
  likely: PlayerSource[];
}

/**
 * The player page's whole script. Its source text is what reaches the page, so it may use nothing
 * from outside its own body.
 */
export function runPlayer({ first, likely }: PlayerStart): void {
  const STALL_LIMIT_MS = 15_000;
  const phone = (window as { ReactNativeWebView?: Pick<Worker, 'postMessage'> }).ReactNativeWebView;
  const key = location.hash.slice(1);
  const video = document.body.appendChild(document.createElement('video'));
  const known = new Map(likely.map((one) => [one.videoId, one]));
  let videoId = '';
  let source: PlayerSource | null = null;
  let state: PlayerStatus['state'] = 'idle';
  let frame: HTMLIFrameElement | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let turn = 0;
  /** Where to go once the video's length is known, since not every web view seeks before that. */
  let startAt = 0;

  function report(next = state, cause?: string): void {
    if (next !== state || next !== 'loading') clearTimeout(watchdog);
    if (next !== state && next === 'loading')
      watchdog = setTimeout(() => fail('no picture came'), STALL_LIMIT_MS);
    state = next;
    const status: PlayerStatus = {
      key,
      videoId,
      state,
      embedded: source?.embedded ?? false,
      position: video.currentTime,
      duration: Number.isFinite(video.duration) ? video.duration : 0,
      cause: cause?.slice(0, 200),
    };
    if (phone) phone.postMessage(JSON.stringify(status));
    else if (parent !== window) parent.postMessage(JSON.stringify(status), '*');
  }

  /** Ends the sound and the download, and disowns whatever is still on its way. */
  function clear(): void {
    turn += 1;
    source = null;
    state = 'idle';
    frame?.remove();
    if (!video.hasAttribute('src')) return;
    video.removeAttribute('src');
    video.load();
  }

  function fail(cause: string): void {
    // Its address may have changed since the page was loaded.
    known.delete(videoId);
    clear();
    report('failed', cause);
  }

  function showEmbed({ address, title }: PlayerSource): void {
    frame?.remove();
    frame = document.createElement('iframe');
    // With no popups and no top navigation, the embedded page can take the viewer nowhere.
    frame.sandbox.add('allow-scripts', 'allow-same-origin', 'allow-presentation');
    frame.allow = 'autoplay; encrypted-media; fullscreen';
    frame.title = title;
    frame.src = address;
    frame.addEventListener('load', () => report('playing'));
    document.body.append(frame);
    report('loading');
  }

  function play(): void {
    if (source?.embedded) showEmbed(source);
    else if (source) {
      video.play().catch((error: Error) => error.name === 'NotAllowedError' && report('paused'));
    } else if (state === 'paused') void load(videoId, startAt);
  }

  function pause(): void {
    if (state !== 'loading' && state !== 'playing') return;
    // An embedded player obeys no command; taking it away is the only sure way to silence it.
    frame?.remove();
    if (source) video.pause();
    else turn += 1;
    report('paused');
  }

  function show(found: PlayerSource): void {
    source = found;
    document.title = found.title;
    video.ariaLabel = found.title;
    if (!found.embedded) video.src = found.address;
    play();
  }

  async function lookUp(id: string): Promise<PlayerSource> {
    const answer = await fetch(`sources/${encodeURIComponent(id)}`);
    if (!answer.ok) throw new Error(`HTTP ${answer.status}`);
    return (await answer.json()) as PlayerSource;
  }

  async function load(id: string, from = 0): Promise<void> {
    clear();
    const mine = turn;
    videoId = id;
    startAt = from;
    report('loading');
    try {
      const found = known.get(id) ?? (await lookUp(id));
      if (mine === turn) show(found);
    } catch (error) {
      if (mine === turn) fail(`looking for its address: ${String(error)}`);
    }
  }

  function seek(seconds: number): void {
    if (video.readyState === video.HAVE_NOTHING) startAt = seconds;
    else video.currentTime = seconds;
  }

  function obey(command: PlayerCommand): void {
    if (command.type === 'load') void load(command.videoId, command.from);
    else if (command.type === 'play') play();
    else if (command.type === 'pause') pause();
    else if (command.type === 'seek') seek(command.seconds);
    else if (command.type === 'stop') {
      clear();
      videoId = '';
      report('idle');
    }
  }

  const on = (event: keyof HTMLMediaElementEventMap, act: () => void): void =>
    video.addEventListener(event, () => source && !source.embedded && act());
  on('playing', () => report('playing'));
  on('waiting', () => video.paused || report('loading'));
  on('pause', () => video.ended || report('paused'));
  on('ended', () => report('ended'));
  on('seeked', () => report(state === 'ended' && !video.ended ? 'paused' : state));
  on('timeupdate', () => report());
  on('durationchange', () => {
    if (startAt > 0) video.currentTime = startAt;
    startAt = 0;
    report();
  });
  on('error', () => fail(`media error ${video.error?.code} ${video.error?.message}`));

  // On a phone the page is its own parent. Either way, an embedded page gives no orders.
  addEventListener('message', (event) => {
    if (event.source === parent) obey(event.data as PlayerCommand);
  });

  video.playsInline = true;
  video.disablePictureInPicture = true;
  // The app draws the controls. Opened by itself, the page uses the browser's.
  video.controls = key === '';
  // Android would otherwise show a grey play button until the first frame.
  video.poster = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';
  videoId = first?.videoId ?? '';
  report(first ? 'loading' : 'idle');
  if (first) show(first);
}
