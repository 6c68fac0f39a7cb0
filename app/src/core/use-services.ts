import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Backend } from './platform/network/backend';
import type { Network } from './platform/network/network-state';
import type { Traffic } from './platform/network/traffic';
import type { SoundFocus } from './platform/sound-focus';
import type { Toasts } from './platform/toasts';
import type { Playback } from './radio/playback';
import type { HeardSongs } from './radio/recent-songs';
import type { Titles } from './radio/titles/titles';
import type { BroadcastRecorder } from './recordings/broadcast-recorder';
import type { RecordingGuard } from './recordings/recording-guard';
import type { RecordingLibrary } from './recordings/recording-library';
import type { RecordingPlayer } from './recordings/recording-player';
import type { VoiceRecorder } from './recordings/voice-recorder';
import type { Settings } from './settings/settings';
import type { Catalogue } from './stations/catalogue';
import type { Favourites } from './stations/favourites';
import type { OnAir } from './stations/on-air';
import type { Unlock } from './unlock/unlock';
import type { MobileDataNotice } from './usage/mobile-data-notice';
import type { SessionMeter } from './usage/session-meter';
import type { UsageCounter } from './usage/usage-counter';
import type { Videos } from './videos/videos';

/** What screens may use. The shell builds it once. */
export interface Services {
  backend: Backend;
  broadcastRecorder: BroadcastRecorder;
  catalogue: Catalogue;
  favourites: Favourites;
  heardSongs: HeardSongs;
  mobileDataNotice: MobileDataNotice;
  network: Network;
  onAir: OnAir;
  playback: Playback;
  queries: QueryClient;
  recordingGuard: RecordingGuard;
  recordingLibrary: RecordingLibrary;
  recordingPlayer: RecordingPlayer;
  sessionMeter: SessionMeter;
  settings: Settings;
  soundFocus: SoundFocus;
  titles: Titles;
  toasts: Toasts;
  traffic: Traffic;
  unlock: Unlock;
  usageCounter: UsageCounter;
  videos: Videos;
  voiceRecorder: VoiceRecorder;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the app shell');
  return services;
}
