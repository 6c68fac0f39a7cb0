// expo-audio's recorder as its Kotlin and Swift behave.
import { writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk } from './fake-file-system';

const IS_ANDROID = Platform.OS === 'android';
let files = 0;

/** The phone's microphone, for a test to act on. */
export const microphone = {
  /** `undetermined` asks the listener, who gives `answer`. */
  permission: 'granted',
  answer: 'granted',
  /** The recorder that has not been released. */
  recorder: undefined,
  get isOn() {
    return this.recorder?.state === 'recording';
  },
  /** Makes the message this much longer, with no wait. */
  speak(seconds) {
    this.recorder.recordedMs += seconds * 1000;
  },
  /** As a call does. */
  interrupt() {
    this.recorder.recordedMs = this.recorder.getStatus().durationMillis;
    this.recorder.state = 'paused';
  },
  reset() {
    Object.assign(this, { permission: 'granted', answer: 'granted', recorder: undefined });
  },
};

export async function getRecordingPermissionsAsync() {
  return { granted: microphone.permission === 'granted', status: microphone.permission };
}

export async function requestRecordingPermissionsAsync() {
  if (microphone.permission === 'undetermined') microphone.permission = microphone.answer;
  return getRecordingPermissionsAsync();
}

export const recorderClass = (audioSystem) =>
  class {
    state = 'idle';
    recordedMs = 0;
    uri = '';

    // The platform's own options are read from the top level only.
    constructor(options) {
      if (options.outputFormat !== (IS_ANDROID ? 'mpeg4' : 'aac ')) throw new Error('Not AAC');
      this.name = `recording-${files++}${options.extension}`;
      microphone.recorder = this;
    }

    async prepareToRecordAsync() {
      if (IS_ANDROID && this.state !== 'idle') throw new Error('Already prepared');
      this.uri = disk.uri('cache', this.name);
      this.state = 'prepared';
    }

    record() {
      if (microphone.permission !== 'granted') throw new Error('No permission');
      if (!IS_ANDROID && !audioSystem.mode?.allowsRecording) throw new Error('Recording is off');
      if (this.state === 'prepared') Object.assign(this, { state: 'recording', since: Date.now() });
    }

    /** The length reads 0 again once it has stopped. */
    getStatus() {
      const isRecording = this.state === 'recording';
      const durationMillis = this.recordedMs + (isRecording ? Date.now() - this.since : 0);
      return { isRecording, durationMillis };
    }

    async stop() {
      const isTooShort = IS_ANDROID && this.getStatus().durationMillis < 500;
      writeFileSync(disk.path('cache', this.name), isTooShort ? '' : 'a voice');
      Object.assign(this, { state: 'idle', recordedMs: 0 });
    }

    release() {
      microphone.recorder = undefined;
    }
  };
