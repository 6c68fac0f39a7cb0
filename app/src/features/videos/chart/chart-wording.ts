import type { ChartEntry } from '@greek-radio/domain/models/video';
import type { VideosText } from '@/locales/videos';

type Movement = { kind: 'new' | 'steady' } | { kind: 'up' | 'down'; places: number };

export const isByViews = (entry: ChartEntry | undefined): boolean => entry?.views !== undefined;

/** A video that only fills the list, with no plays, has not moved. */
export function movementOf(entry: ChartEntry): Movement | undefined {
  const { rank, previousRank, plays } = entry;
  if (isByViews(entry)) return undefined;
  if (previousRank === undefined) return plays > 0 ? { kind: 'new' } : undefined;
  if (previousRank === rank) return { kind: 'steady' };
  return { kind: rank < previousRank ? 'up' : 'down', places: Math.abs(rank - previousRank) };
}

/** What the entry is ranked by. A column of noughts would say nothing. */
export function figureOf({ plays, views }: ChartEntry, text: VideosText): string | undefined {
  if (views !== undefined) return views > 0 ? text.views(views) : undefined;
  return plays > 0 ? text.plays(plays) : undefined;
}

function spokenMovement(movement: Movement | undefined, text: VideosText): string | undefined {
  if (!movement) return undefined;
  if ('places' in movement) return text[movement.kind](movement.places);
  return movement.kind === 'new' ? text.newEntry : text.steady;
}

/** The rank and its movement, for a screen reader. */
export function spokenStanding(entry: ChartEntry, text: VideosText): string {
  const parts = [text.place(entry.rank), spokenMovement(movementOf(entry), text)];
  return parts.filter(Boolean).join(', ');
}

export function ageOf(ageMs: number, text: VideosText): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return text.updatedNow;
  if (minutes < 60) return text.updatedMinutes(minutes);
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? text.updatedHours(hours) : text.updatedDays(Math.floor(hours / 24));
}
