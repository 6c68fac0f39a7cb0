import { setAudioModeAsync } from 'expo-audio';

/** Always the whole mode, because the library resets any field that is left out. */
export function applyAudioMode({ allowsRecording = false } = {}): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    allowsBackgroundRecording: false,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    playsInSilentMode: true,
    interruptionMode: 'doNotMixPersistent',
  });
}
