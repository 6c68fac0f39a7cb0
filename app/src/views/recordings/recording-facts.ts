import type { Recording } from '@greek-radio/domain/models/recording';
import { formatDuration } from '@/locales/format-duration';

const DATE_PARTS = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
} as const;

export function dateOf({ createdAt }: Recording, text: { dateLocale: string }): string {
  return new Date(createdAt).toLocaleString(text.dateLocale, DATE_PARTS);
}

/** "3:07", or "1:20 / 3:07" once the listener has a place in it. */
export function lengthOf({ durationSec }: Recording, place: number | undefined): string {
  const times = place === undefined ? [durationSec] : [Math.min(place, durationSec), durationSec];
  return times.map(formatDuration).join(' / ');
}
