const DAY_MS = 86_400_000;

const athens = new Intl.DateTimeFormat('en', {
  timeZone: 'Europe/Athens',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The date in Athens at a moment, as YYYY-MM-DD. */
export function athensDay(at: number): string {
  const parts = Object.fromEntries(athens.formatToParts(at).map((part) => [part.type, part.value]));
  return `${parts.year}-${parts.month}-${parts.day}`;
}

/** Counts on the calendar, so a day of 23 or 25 hours is still one day. */
export function daysBefore(day: string, count: number): string {
  return new Date(Date.parse(day) - count * DAY_MS).toISOString().slice(0, 10);
}
