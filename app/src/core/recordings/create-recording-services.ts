import { chosenLanguage } from '@/locales/language';
import { recordingsText, stopMessage } from '@/locales/recordings';
import { Recordings } from './recordings';
import { openAudioFolder } from './open-audio-folder';
import type { UserDatabase } from '@/core/platform/storage/user-database';
import { fetchTransport } from '@/core/platform/network/fetch-transport';
import type { StationAccess } from '@/core/radio/station-access';
import type { Radio } from '@/core/radio/create-radio';
import type { Settings } from '@/core/settings/settings';
import type { SoundFocus } from '@/core/platform/sound-focus';
import type { Toasts } from '@/core/platform/toasts';
import type { Traffic } from '@/core/platform/network/traffic';
import { VoiceRecorder } from './voice-recorder';
import { BroadcastRecorder } from './broadcast-recorder';
import { RecordingPlayer } from './recording-player';

interface Parts {
  access: StationAccess;
  database: UserDatabase;
  radio: Radio;
  settings: Settings;
  soundFocus: SoundFocus;
  toasts: Toasts;
  traffic: Traffic;
}

export interface RecordingServices {
  recordings: Recordings;
  recorder: BroadcastRecorder;
  recordingPlayer: RecordingPlayer;
  voiceRecorder: VoiceRecorder;
}

/** Joins the recorders and their player to the radio, the disk and the toasts. */
export function createRecordingServices(parts: Parts): RecordingServices {
  const { access, database, radio, settings, soundFocus, toasts, traffic } = parts;
  const { playback, titles, ticks, freeLockScreen } = radio;
  const folder = openAudioFolder();
  const recordings = new Recordings(database, folder);
  const recorder = new BroadcastRecorder({
    access,
    folder,
    playback,
    recordings,
    titles,
    transport: fetchTransport,
    now: () => Date.now(),
    onBytes: (count) => traffic.emit('recording', count),
  });
  const recordingPlayer = new RecordingPlayer({ recordings, soundFocus, freeLockScreen });
  const voiceRecorder = new VoiceRecorder({ recordings, folder, soundFocus });

  const text = (): typeof recordingsText.en =>
    recordingsText[chosenLanguage(settings.store.getState().language)];
  ticks.subscribe(() => recorder.tick());
  recorder.ended.subscribe((result) => toasts.show({ text: stopMessage(result, text()) }));
  recordingPlayer.failed.subscribe(() => toasts.show({ text: text().unplayable }));

  return { recordings, recorder, recordingPlayer, voiceRecorder };
}
