import { formatDuration } from '@/locales/format-duration';
import type { recordingsText } from '@/locales/recordings';
import type { CaptureResult } from './capture';
import type { StopReason } from './limits';
import type { Recovery, StoredRecording } from './recording-library';

type Text = typeof recordingsText.en;

const BY_THE_LISTENER: readonly StopReason[] = ['stopped', 'paused', 'station-changed'];

/** Why a recording ended, and what was kept. */
export function stopMessage({ reason, saved }: CaptureResult, text: Text): string {
  const why = text.reasons[reason];
  if (reason === 'not-playing' || reason === 'unsupported') return why;
  const isWhole = saved && BY_THE_LISTENER.includes(reason);
  return `${why} ${isWhole ? text.saved : partKept(saved, text)}`.trim();
}

/** What was kept of the recordings that a killed app left unfinished. */
export function recoveryMessage(recoveries: readonly Recovery[], text: Text): string {
  return recoveries
    .map(({ title, saved }) => `${text.appClosed(title)} ${partKept(saved, text)}`)
    .join('\n');
}

function partKept(saved: StoredRecording | undefined, text: Text): string {
  return saved ? text.savedPart(formatDuration(saved.durationSec)) : text.nothingSaved;
}
