import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Linking, Platform } from 'react-native';
import { logged } from '@/core/platform/event-log';

export const VOICE_EXTENSION = 'm4a';

/** Mono AAC. The constructor wants the platform's options beside the common ones. */
export function createMicrophone(): AudioRecorder {
  const { android, ios, web: _web, ...common } = RecordingPresets.HIGH_QUALITY;
  const options = { ...common, ...(Platform.OS === 'ios' ? ios : android) };
  return new AudioModule.AudioRecorder({ ...options, numberOfChannels: 1, bitRate: 64_000 });
}

/** False where the app can't open them. */
export function openMicrophoneSettings(): Promise<boolean> {
  return Linking.openSettings().then(() => true, logged('Opening the system settings', false));
}
