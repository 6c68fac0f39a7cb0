import { AudioModule, type AudioRecorder } from 'expo-audio';

export const VOICE_EXTENSION = 'webm';

export function createMicrophone(): AudioRecorder {
  // The library's types describe only its phone module.
  const { AudioRecorderWeb } = AudioModule as unknown as {
    AudioRecorderWeb: typeof AudioModule.AudioRecorder;
  };
  return new AudioRecorderWeb({ bitRate: 64_000 });
}

/** A page can't open the browser's settings. */
export async function openMicrophoneSettings(): Promise<boolean> {
  return false;
}
