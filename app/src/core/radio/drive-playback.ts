import type { Network } from '@/core/platform/network/network-state';
import type { SoundFocus } from '@/core/platform/sound-focus';
import type { Settings } from '@/core/settings/settings';
import { logEvent } from '@/core/platform/event-log';
import type { Quality } from './feed/address-choice';
import type { Playback } from './playback';
import { wantsSound } from './playback-state';
import type { ExpoRadioOutput } from './player/expo-radio-output';

/** How often a timer adds a tick, where timers run. */
const TIMER_MS = { playing: 250, waiting: 100 };

interface Parts {
  network: Network;
  playback: Playback;
  radioOutput: ExpoRadioOutput;
  settings: Settings;
  soundFocus: SoundFocus;
}

/** Automatic quality is the lightest on mobile data. */
export function wantedQuality(settings: Settings, network: Network): Quality {
  const { quality } = settings.store.getState();
  if (quality !== 'auto') return quality;
  return network.store.getState().kind === 'cellular' ? 'low' : 'high';
}

/** Tells playback of time passing, of buttons, and of changes to the network and the settings. */
export function drivePlayback({
  network,
  playback,
  radioOutput,
  settings,
  soundFocus,
}: Parts): void {
  const yieldFocus = (): void => playback.pause();
  let timer: ReturnType<typeof setInterval> | undefined;

  radioOutput.ticks.subscribe(() => playback.tick());
  radioOutput.commands.subscribe((command) => {
    logEvent(`The system says: ${command}`);
    playback[command]();
  });
  playback.store.subscribe(({ phase }, before) => {
    if (phase === before.phase) return;
    clearInterval(timer);
    if (!wantsSound(phase)) return;
    timer = setInterval(
      () => radioOutput.ticks.emit(),
      TIMER_MS[phase === 'playing' ? phase : 'waiting'],
    );
    soundFocus.claim(yieldFocus);
  });
  network.store.subscribe(({ online, kind }, before) => {
    if (online === before.online && kind === before.kind) return;
    logEvent(`Network: ${online ? kind : 'none'}`);
    if (online) playback.noteNewNetwork();
  });
  settings.store.subscribe(({ quality }, before) => {
    if (quality !== before.quality) playback.noteNewQuality();
  });
}
