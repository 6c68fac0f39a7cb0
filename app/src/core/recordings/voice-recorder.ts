import type { Station } from '@greek-radio/domain/models/station';
import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { RecordingGuard } from './recording-guard';
import type { RecordingLibrary, StoredRecording } from './recording-library';
import type { AudioFolder } from './audio-folder';
import { applyAudioMode } from '@/core/platform/audio-mode';
import { logFailure, logged } from '@/core/platform/event-log';
import { MAX_VOICE_SECONDS } from './limits';
import type { SoundFocus } from '@/core/platform/sound-focus';
import { createMicrophone, VOICE_EXTENSION } from './microphone';

const CHECK_MS = 100;
/** Android can't finish a file much shorter than this. */
const MIN_SECONDS = 1;

interface VoiceState {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  seconds: number;
}

/** `just-allowed`: a question took the finger off the button, so nothing began. */
export type VoiceProblem = 'denied' | 'broadcast-kept' | 'just-allowed' | 'too-short' | 'failed';

interface Ports {
  recordingGuard: Pick<RecordingGuard, 'isRecording' | 'ask'>;
  recordingLibrary: Pick<RecordingLibrary, 'begin' | 'finish'>;
  audioFolder: Pick<AudioFolder, 'adopt'>;
  soundFocus: SoundFocus;
}

/** Records one voice message at a time, and saves it among the recordings. */
export class VoiceRecorder {
  readonly store = createStore<VoiceState>(() => ({ phase: 'idle', seconds: 0 }));
  private isStopWanted = false;
  private onStopWanted?: () => void;

  constructor(private readonly ports: Ports) {}

  /** Records until `stop`, the time limit, a call or leaving the app. Never rejects. */
  async record(title: string, station?: Station): Promise<StoredRecording | VoiceProblem> {
    if (this.store.getState().phase !== 'idle') return 'failed';
    this.isStopWanted = false;
    this.store.setState({ phase: 'starting' });
    try {
      if (!(await getRecordingPermissionsAsync()).granted) {
        return (await requestRecordingPermissionsAsync()).granted ? 'just-allowed' : 'denied';
      }
      const { recordingGuard, recordingLibrary, audioFolder } = this.ports;
      if (recordingGuard.isRecording) {
        return await new Promise((resolve) =>
          recordingGuard.ask(
            () => resolve('just-allowed'),
            () => resolve('broadcast-kept'),
          ),
        );
      }
      const { uri, seconds } = await this.listen();
      if (seconds < MIN_SECONDS) return 'too-short';

      const durationSec = Math.min(MAX_VOICE_SECONDS, Math.round(seconds));
      const details = { title, station, durationSec, extension: VOICE_EXTENSION };
      const begun = await recordingLibrary.begin({ kind: 'voice', ...details });
      const keptSeconds = await audioFolder
        .adopt(uri, begun.filePath)
        .then(() => durationSec, logged('Saving a voice message', 0));
      return (await recordingLibrary.finish(begun, keptSeconds)) ?? 'failed';
    } catch (error) {
      logFailure('Recording a voice message', error);
      return 'failed';
    } finally {
      this.store.setState({ phase: 'idle', seconds: 0 });
    }
  }

  readonly stop = (): void => {
    this.isStopWanted = true;
    this.onStopWanted?.();
  };

  private async listen(): Promise<{ uri: string; seconds: number }> {
    let microphone: AudioRecorder | undefined;
    this.ports.soundFocus.claim(this.stop);
    try {
      await applyAudioMode({ allowsRecording: true });
      microphone = createMicrophone();
      await microphone.prepareToRecordAsync();
      // Even if the finger has lifted: only stopping a recorder that ran frees a browser's microphone.
      microphone.record();
      this.store.setState({ phase: 'recording' });
      await this.untilStopped(microphone);

      const seconds = microphone.getStatus().durationMillis / 1000;
      this.store.setState({ phase: 'saving' });
      await microphone.stop();
      return { uri: microphone.uri ?? '', seconds };
    } finally {
      microphone?.release();
      this.ports.soundFocus.release(this.stop);
      // Left on, iOS would keep playing the radio in its telephone-quality mode.
      await applyAudioMode().catch(logged('Leaving the recording audio mode'));
    }
  }

  private async untilStopped(microphone: AudioRecorder): Promise<void> {
    const timer = setInterval(() => {
      const { isRecording, durationMillis } = microphone.getStatus();
      const seconds = Math.floor(durationMillis / 1000);
      if (seconds !== this.store.getState().seconds) this.store.setState({ seconds });
      if (!isRecording || durationMillis + 2 * CHECK_MS >= MAX_VOICE_SECONDS * 1000) this.stop();
    }, CHECK_MS);
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') this.stop();
    });
    if (!this.isStopWanted) await new Promise<void>((resolve) => (this.onStopWanted = resolve));
    clearInterval(timer);
    leaving.remove();
  }
}
