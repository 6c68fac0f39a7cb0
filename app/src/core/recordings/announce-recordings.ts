import type { Toasts } from '@/core/platform/toasts';
import type { Settings } from '@/core/settings/settings';
import { recordingsText } from '@/locales/recordings';
import type { BroadcastRecorder } from './broadcast-recorder';
import type { RecordingPlayer } from './recording-player';
import { stopMessage } from './stop-message';

interface Parts {
  broadcastRecorder: BroadcastRecorder;
  recordingPlayer: RecordingPlayer;
  settings: Settings;
  toasts: Toasts;
}

/** Tells the listener, on whatever screen, when a recording ends or can't be played. */
export function announceRecordings(parts: Parts): void {
  const { broadcastRecorder, recordingPlayer, settings, toasts } = parts;
  const text = (): typeof recordingsText.en => settings.text(recordingsText);
  broadcastRecorder.ended.subscribe((result) => toasts.show({ text: stopMessage(result, text()) }));
  recordingPlayer.failed.subscribe(() => toasts.show({ text: text().unplayable }));
}
