import { createContext, use } from 'react';
import type { Catalogue } from './stations/catalogue';
import type { Favourites } from './stations/favourites';
import type { Unlock } from './unlock/unlock';
import type { Videos } from './videos/videos';
import type { OnAir } from './stations/on-air';
import type { Backend } from './platform/network/backend';
import type { Network } from './platform/network/network-state';
import type { Playback } from './radio/playback';
import type { RecordingServices } from './recordings/create-recording-services';
import type { Settings } from './settings/settings';
import type { SoundFocus } from './platform/sound-focus';
import type { Titles } from './radio/titles/titles';
import type { Toasts } from './platform/toasts';
import type { Traffic } from './platform/network/traffic';
import type { Usage } from './usage/create-usage';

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
