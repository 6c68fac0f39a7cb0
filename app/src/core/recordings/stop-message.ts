import type { recordingsText } from '@/locales/recordings';
import type { CaptureResult } from './capture';

/** Why a recording ended, and whether it was saved. */
export function stopMessage(
  { reason, saved }: CaptureResult,
  text: typeof recordingsText.en,
): string {
  const why = text.reasons[reason];
  if (reason === 'not-playing' || reason === 'unsupported') return why;
  return `${why} ${saved ? text.saved : text.nothingSaved}`.trim();
}
