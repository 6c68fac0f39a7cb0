import { createContext, use } from 'react';
import type { Catalogue } from './repositories/catalogue';
import type { Favourites } from './repositories/favourites';
import type { Unlock } from './services/billing/unlock';
import type { Videos } from './repositories/videos';
import type { OnAir } from './repositories/on-air';
import type { Backend } from './services/network/backend';
import type { Network } from './services/network/network-state';
import type { Playback } from './services/playback/playback';
import type { RecordingServices } from './services/recording/create-recording-services';
import type { Settings } from './services/settings';
import type { SoundFocus } from './services/sound-focus';
import type { Titles } from './services/titles/titles';
import type { Toasts } from './services/toasts';
import type { Traffic } from './services/traffic';
import type { Usage } from './services/usage/create-usage';

/** What screens may use. The shell builds it once. */
export interface Services extends RecordingServices {
  backend: Backend;
  catalogue: Catalogue;
  favourites: Favourites;
  network: Network;
  onAir: OnAir;
  playback: Playback;
  settings: Settings;
  soundFocus: SoundFocus;
  titles: Titles;
  toasts: Toasts;
  traffic: Traffic;
  unlock: Unlock;
  videos: Videos;
  usage: Usage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app shell');
  return services;
}
