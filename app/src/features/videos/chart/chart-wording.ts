import type { ChartEntry } from '@greek-radio/domain/models/video';
import type { VideosText } from '@/locales/videos';
import { isRanked, viewsOf, type ChartItem } from './chart-item';

type Movement = { kind: 'new' | 'steady' } | { kind: 'up' | 'down'; places: number };

export function movementOf(item: ChartItem): Movement | undefined {
  const { rank, previousRank } = item;
  if (viewsOf(item) !== undefined) return undefined;
  if (previousRank === undefined) return { kind: 'new' };
  if (previousRank === rank) return { kind: 'steady' };
  return { kind: rank < previousRank ? 'up' : 'down', places: Math.abs(rank - previousRank) };
}

/** What the entry is ranked by. */
export function figureOf({ plays, views }: ChartEntry, text: VideosText): string {
  return views === undefined ? text.plays(plays) : text.views(views);
}

/** What a list is, told from its first row. It claims no more than was counted. */
export function leadOf(first: ChartItem | undefined, text: VideosText): string {
  if (!first || !isRanked(first)) return text.noneRanked;
  if (viewsOf(first) !== undefined) return text.byViews;
  return first.countedSince ? text.byAirplaySince(new Date(first.countedSince)) : text.byAirplay;
}

function spokenMovement(movement: Movement | undefined, text: VideosText): string | undefined {
  if (!movement) return undefined;
  if ('places' in movement) return text[movement.kind](movement.places);
  return movement.kind === 'new' ? text.newEntry : text.steady;
}

/** The rank and its movement, for a screen reader. */
export function spokenStanding(item: ChartItem, text: VideosText): string {
  const parts = [text.place(item.rank), spokenMovement(movementOf(item), text)];
  return parts.filter(Boolean).join(', ');
}

export function ageOf(ageMs: number, text: VideosText): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) return text.updatedNow;
  if (minutes < 60) return text.updatedMinutes(minutes);
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? text.updatedHours(hours) : text.updatedDays(Math.floor(hours / 24));
}
