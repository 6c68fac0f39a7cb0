import { AppState } from 'react-native';
import { playerText } from '@/locales/player';
import type { KeyValueStore } from '@/core/platform/storage/key-value';
import { Emitter } from '@/core/platform/emitter';
import type { Backend } from '@/core/platform/network/backend';
import { fetchTransport } from '@/core/platform/network/fetch-transport';
import type { Network } from '@/core/platform/network/network-state';
import type { StationAccess } from './station-access';
import type { Settings } from '@/core/settings/settings';
import type { SoundFocus } from '@/core/platform/sound-focus';
import { createTitleSources } from './titles/title-sources';
import { Titles } from './titles/titles';
import type { Traffic } from '@/core/platform/network/traffic';
import { AddressBook, listedBitrate } from './address-book';
import { ExpoRadioOutput } from './player/expo-radio-output';
import { lockScreenDetails } from './lock-screen';
import { LockScreenArtwork } from './player/lock-screen-artwork';
import { Playback } from './playback';
import { wantsSound, type Phase } from './playback-state';

/** How often the timer ticks, where timers run. First sound is looked for closely. */
const TIMER_MS: Partial<Record<Phase, number>> = {
  connecting: 25,
  retrying: 50,
  offline: 100,
  stalled: 100,
  playing: 250,
};

interface RadioParts {
  backend: Backend;
  network: Network;
  access: StationAccess;
  settings: Settings;
  soundFocus: SoundFocus;
  traffic: Traffic;
  memory: KeyValueStore;
}

export interface Radio {
  playback: Playback;
  titles: Titles;
  /** Fires at least twice a second while sound is wanted, with the screen off too. */
  ticks: Emitter;
  /** Leaves the lock screen to another player, until the radio next changes state. */
  freeLockScreen(): void;
  dispose(): void;
}

/** Joins the playback rules and the titles to the real player, clock and network. */
export function createRadio(parts: RadioParts): Radio {
  const { backend, network, access, settings, soundFocus, traffic, memory } = parts;
  const ticks = new Emitter();
  // Deferred, since the player can send an event from inside one of our own calls.
  const output = new ExpoRadioOutput(() => void Promise.resolve().then(() => ticks.emit()));
  const isOnCellular = (): boolean => network.store.getState().kind === 'cellular';

  const playback: Playback = new Playback({
    output,
    access,
    addresses: new AddressBook(memory, () => {
      const { quality } = settings.store.getState();
      return quality === 'auto' ? (isOnCellular() ? 'low' : 'high') : quality;
    }),
    now: () => Date.now(),
    isOnline: () => network.store.getState().online,
    onHeard(seconds) {
      const { station, address } = playback.store.getState();
      if (!station || !address) return;
      const kbps = titles.store.getState().stream?.bitrateKbps ?? listedBitrate(station, address);
      traffic.emit('stream', Math.round((seconds * kbps * 1000) / 8));
    },
  });
  const titles = new Titles({
    ...createTitleSources({ backend, access, traffic, transport: fetchTransport }),
    now: () => Date.now(),
    isOnCellular,
    isScreenOff: () => AppState.currentState === 'background',
  });

  const showOnLockScreen = (): void => {
    const text = settings.text(playerText);
    const details = lockScreenDetails(
      playback.store.getState(),
      titles.store.getState().track,
      text,
    );
    if (!details) return;
    output.showOnLockScreen({ ...details, artworkUrl: artwork.addressOf(details.artworkUrl) });
  };
  // A silent radio may have left the lock screen to another player.
  const artwork = new LockScreenArtwork(() => {
    if (wantsSound(playback.store.getState().phase)) showOnLockScreen();
  });
  const yieldFocus = (): void => playback.pause();
  let timer: ReturnType<typeof setInterval> | undefined;

  ticks.subscribe(() => {
    playback.tick();
    titles.tick();
  });
  playback.store.subscribe((state, before) => {
    if (wantsSound(state.phase)) soundFocus.claim(yieldFocus);
    titles.follow(state);
    showOnLockScreen();
    if (state.phase === before.phase) return;
    clearInterval(timer);
    const period = TIMER_MS[state.phase];
    if (period) timer = setInterval(() => ticks.emit(), period);
  });
  titles.store.subscribe(({ track }, before) => {
    if (track !== before.track) showOnLockScreen();
  });
  network.store.subscribe(({ online, kind }, before) => {
    if (online && (!before.online || kind !== before.kind)) playback.noteNewNetwork();
  });
  settings.store.subscribe(({ quality }, before) => {
    if (quality !== before.quality) playback.noteNewQuality();
  });

  return {
    playback,
    titles,
    ticks,
    freeLockScreen: () => output.freeLockScreen(),
    dispose() {
      playback.pause();
      output.release();
      output.dispose();
    },
  };
}
