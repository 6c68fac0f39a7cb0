import { CHART_DAYS } from '@greek-radio/domain/models/video';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const athens = new Intl.DateTimeFormat('en', {
  timeZone: 'Europe/Athens',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

let latest: { hour: number; day: string } | undefined;

/** The date in Athens at a moment, as YYYY-MM-DD. */
export function athensDay(at: number): string {
  // Days change on the hour, and formatting is slow.
  const hour = Math.floor(at / HOUR_MS);
  if (latest?.hour !== hour) {
    const parts = Object.fromEntries(
      athens.formatToParts(at).map(({ type, value }) => [type, value]),
    );
    latest = { hour, day: `${parts.year}-${parts.month}-${parts.day}` };
  }
  return latest.day;
}

/** Counts on the calendar, so a day of 23 or 25 hours is still one day. */
export function daysBefore(day: string, count: number): string {
  return new Date(Date.parse(day) - count * DAY_MS).toISOString().slice(0, 10);
}

/** The seven days that end with `lastDay`, the oldest first. */
export function weekEnding(lastDay: string): string[] {
  return Array.from({ length: CHART_DAYS }, (_, day) => daysBefore(lastDay, CHART_DAYS - 1 - day));
}

/** Athens is two hours ahead of UTC, or three in summer. */
export function startOfDay(day: string): number {
  const inSummer = Date.parse(`${day}T00:00+03:00`);
  return athensDay(inSummer) === day ? inSummer : Date.parse(`${day}T00:00+02:00`);
}
