import { AppState } from 'react-native';
import { Catalogue } from '@/core/stations/catalogue';
import { Favourites } from '@/core/stations/favourites';
import { LocalBilling } from '@/core/unlock/local-billing';
import { Unlock } from '@/core/unlock/unlock';
import { Videos } from '@/core/videos/videos';
import { OnAir } from '@/core/stations/on-air';
import { Emitter } from '@/core/platform/emitter';
import { Backend } from '@/core/platform/network/backend';
import { createStationAccess } from '@/core/radio/create-station-access';
import { watchNetwork } from '@/core/platform/network/watch-network';
import { createRadio } from '@/core/radio/create-radio';
import { rememberLastStation } from '@/core/radio/last-station';
import { createRecordingServices } from '@/core/recordings/create-recording-services';
import { Settings } from '@/core/settings/settings';
import { SoundFocus } from '@/core/platform/sound-focus';
import { Toasts } from '@/core/platform/toasts';
import type { Traffic } from '@/core/platform/network/traffic';
import { createUsage } from '@/core/usage/create-usage';
import { DeviceCache } from '@/core/platform/storage/device-cache';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { openUserDatabase } from '@/core/platform/storage/user-database';
import type { Services } from '@/core/use-services';

interface RunningServices {
  services: Services;
  dispose(): void;
}

/** Keep constructors cheap: all of this runs before Home is drawn. */
export function createServices(): RunningServices {
  const memory = new KeyValueStore('cache');
  const cache = new DeviceCache(memory);
  const database = openUserDatabase();
  const preferences = new KeyValueStore('settings');
  const settings = new Settings(preferences);
  const backend = new Backend();
  const network = watchNetwork(backend);
  const access = createStationAccess(backend);
  const soundFocus = new SoundFocus();
  const traffic: Traffic = new Emitter();
  const toasts = new Toasts();
  const unlock = new Unlock(new LocalBilling(preferences, process.env.EXPO_PUBLIC_BILLING_OUTCOME));

  const catalogue = new Catalogue(backend, cache, memory);
  const favourites = new Favourites(database, catalogue);
  const radio = createRadio({ backend, network, access, settings, soundFocus, traffic, memory });
  const { playback, titles } = radio;
  rememberLastStation(playback, catalogue, memory);
  const usage = createUsage({ database, network, playback, settings, traffic });
  const recording = createRecordingServices({
    access,
    database,
    radio,
    settings,
    soundFocus,
    toasts,
    traffic,
  });

  const freshenCatalogue = (): void => void catalogue.refreshIfStale();
  freshenCatalogue();
  network.store.subscribe(({ online }, before) => online && !before.online && freshenCatalogue());
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') freshenCatalogue();
  });

  return {
    services: {
      ...recording,
      backend,
      catalogue,
      favourites,
      network,
      onAir: new OnAir(backend, traffic),
      playback,
      settings,
      soundFocus,
      titles,
      toasts,
      traffic,
      unlock,
      videos: new Videos(backend, cache),
      usage,
    },
    dispose() {
      appState.remove();
      recording.voiceRecorder.stop();
      recording.recordingPlayer.dispose();
      radio.dispose();
      usage.dispose();
      network.dispose();
    },
  };
}
