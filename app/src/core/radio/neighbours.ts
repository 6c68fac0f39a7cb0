import type { Station } from '@greek-radio/domain/models/station';

/** The other stations of a list, nearest first, wrapping around. */
export function neighbours(
  stations: readonly Station[],
  current: Station,
  direction: 1 | -1,
): Station[] {
  const index = stations.findIndex(({ id }) => id === current.id);
  const others = [...stations.slice(index + 1), ...stations.slice(0, Math.max(index, 0))];
  return direction === 1 ? others : others.reverse();
}
