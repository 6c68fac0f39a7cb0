import { AppState } from 'react-native';
import { Emitter } from '@/core/platform/emitter';
import { Backend } from '@/core/platform/network/backend';
import { fetchTransport } from '@/core/platform/network/fetch-transport';
import { createQueryClient } from '@/core/platform/network/query-client';
import type { Traffic } from '@/core/platform/network/traffic';
import { watchNetwork } from '@/core/platform/network/watch-network';
import { SoundFocus } from '@/core/platform/sound-focus';
import { steadyClock } from '@/core/platform/steady-clock';
import { DeviceCache } from '@/core/platform/storage/device-cache';
import { KeyValueStore } from '@/core/platform/storage/key-value';
import { openUserDatabase } from '@/core/platform/storage/user-database';
import { Toasts } from '@/core/platform/toasts';
import { drivePlayback, wantedQuality } from '@/core/radio/drive-playback';
import { followFavourites } from '@/core/radio/favourites-list';
import { rememberLastStation } from '@/core/radio/last-station';
import { keepLockScreenCurrent } from '@/core/radio/lock-screen';
import { Playback } from '@/core/radio/playback';
import { ExpoRadioOutput } from '@/core/radio/player/expo-radio-output';
import { platformSinks } from '@/core/radio/player/platform-sinks';
import { reachStations } from '@/core/radio/reach-stations';
import { HeardSongs } from '@/core/radio/recent-songs';
import { Titles } from '@/core/radio/titles/titles';
import { announceRecordings } from '@/core/recordings/announce-recordings';
import { BroadcastRecorder } from '@/core/recordings/broadcast-recorder';
import { openAudioFolder } from '@/core/recordings/open-audio-folder';
import { RecordingGuard } from '@/core/recordings/recording-guard';
import { RecordingLibrary } from '@/core/recordings/recording-library';
import { RecordingPlayer } from '@/core/recordings/recording-player';
import { VoiceRecorder } from '@/core/recordings/voice-recorder';
import { Settings } from '@/core/settings/settings';
import { Catalogue } from '@/core/stations/catalogue';
import { Favourites } from '@/core/stations/favourites';
import { OnAir } from '@/core/stations/on-air';
import { LocalBilling } from '@/core/unlock/local-billing';
import { Unlock } from '@/core/unlock/unlock';
import { followUsage } from '@/core/usage/follow-usage';
import { MobileDataNotice } from '@/core/usage/mobile-data-notice';
import { SessionMeter } from '@/core/usage/session-meter';
import { UsageCounter } from '@/core/usage/usage-counter';
import { UsageLog } from '@/core/usage/usage-log';
import type { Services } from '@/core/use-services';
import { Videos } from '@/core/videos/videos';

interface RunningServices {
  services: Services;
  dispose(): void;
}

/** Keep constructors cheap: all of this runs before Home is drawn. */
export function createServices(): RunningServices {
  const now = steadyClock();
  const preferences = new KeyValueStore('settings');
  const launchValues = new KeyValueStore('cache');
  const savedAnswers = new DeviceCache(launchValues);
  const userDatabase = openUserDatabase();
  const audioFolder = openAudioFolder();

  const backend = new Backend();
  const network = watchNetwork(backend);
  const queries = createQueryClient(network);
  const traffic: Traffic = new Emitter();
  const soundFocus = new SoundFocus();
  const toasts = new Toasts();
  const settings = new Settings(preferences);
  const unlock = new Unlock(new LocalBilling(preferences, process.env.EXPO_PUBLIC_BILLING_OUTCOME));

  const sources = { backend, launchValues, queries, savedAnswers, traffic };
  const catalogue = new Catalogue(sources);
  const onAir = new OnAir(sources);
  const videos = new Videos(sources);
  const favourites = new Favourites(userDatabase, catalogue);

  const feedParts = {
    access: reachStations(backend, network),
    now,
    transport: fetchTransport,
    wantedQuality: () => wantedQuality(settings, network),
  };
  const radioOutput = new ExpoRadioOutput(now);
  const titles = new Titles();
  const playback = new Playback({
    ...feedParts,
    output: radioOutput,
    sinks: platformSinks,
    titles,
    backendAnswers: (signal) => backend.answers(signal),
    isOnline: () => network.store.getState().online,
    isOnCellular: () => network.store.getState().kind === 'cellular',
    isScreenOff: () => AppState.currentState === 'background',
    onBytes: (kind, count) => traffic.emit(kind, count),
  });

  const recordingLibrary = new RecordingLibrary(userDatabase, audioFolder);
  const broadcastRecorder = new BroadcastRecorder({
    ...feedParts,
    audioFolder,
    playback,
    recordingLibrary,
    onBytes: (count) => traffic.emit('recording', count),
  });
  const recordingGuard = new RecordingGuard(broadcastRecorder);
  const freeLockScreen = (): void => radioOutput.release();
  const recordingParts = {
    audioFolder,
    freeLockScreen,
    preferences,
    recordingGuard,
    recordingLibrary,
    soundFocus,
  };
  const recordingPlayer = new RecordingPlayer(recordingParts);
  const voiceRecorder = new VoiceRecorder(recordingParts);

  const services: Services = {
    backend,
    broadcastRecorder,
    catalogue,
    favourites,
    heardSongs: new HeardSongs({ playback, preferences, titles }),
    mobileDataNotice: new MobileDataNotice(),
    network,
    onAir,
    playback,
    queries,
    recordingGuard,
    recordingLibrary,
    recordingPlayer,
    sessionMeter: new SessionMeter(),
    settings,
    soundFocus,
    titles,
    toasts,
    traffic,
    unlock,
    usageCounter: new UsageCounter(new UsageLog(userDatabase), () => Date.now()),
    videos,
    voiceRecorder,
  };

  drivePlayback({ ...services, radioOutput });
  keepLockScreenCurrent({ ...services, radioOutput });
  rememberLastStation({ ...services, launchValues });
  followFavourites(services);
  radioOutput.ticks.subscribe(() => broadcastRecorder.tick());
  announceRecordings(services);
  const stops = [catalogue.keepFresh(), followUsage(services)];

  return {
    services,
    dispose() {
      voiceRecorder.stop();
      recordingPlayer.dispose();
      playback.pause();
      radioOutput.release();
      for (const stop of stops) stop();
      network.dispose();
    },
  };
}
