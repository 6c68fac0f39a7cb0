import type { Toasts } from '@/core/platform/toasts';
import type { Settings } from '@/core/settings/settings';
import { recordingsText } from '@/locales/recordings';
import type { BroadcastRecorder } from './broadcast-recorder';
import type { RecordingLibrary } from './recording-library';
import type { RecordingPlayer } from './recording-player';
import { recoveryMessage, stopMessage } from './stop-message';

interface Parts {
  broadcastRecorder: BroadcastRecorder;
  recordingLibrary: RecordingLibrary;
  recordingPlayer: RecordingPlayer;
  settings: Settings;
  toasts: Toasts;
}

/** Tells the listener, on whatever screen, when a recording ends, is recovered or can't be played. */
export function announceRecordings(parts: Parts): void {
  const { broadcastRecorder, recordingLibrary, recordingPlayer, settings, toasts } = parts;
  const text = (): typeof recordingsText.en => settings.text(recordingsText);
  broadcastRecorder.ended.subscribe((result) => toasts.show({ text: stopMessage(result, text()) }));
  recordingLibrary.store.subscribe(({ recoveries }, before) => {
    if (!recoveries || recoveries === before.recoveries) return;
    toasts.show({ text: recoveryMessage(recoveries, text()) });
  });
  recordingPlayer.failed.subscribe(() => toasts.show({ text: text().unplayable }));
}
