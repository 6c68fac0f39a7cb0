import type { Station } from '@greek-radio/domain/models/station';

/** The nearest station that has not failed, wrapping around. `current` itself comes last. */
export function neighbour(
  stations: readonly Station[],
  current: Station,
  direction: 1 | -1,
  failedIds: ReadonlySet<string>,
): Station | undefined {
  const index = stations.findIndex(({ id }) => id === current.id);
  const others = [...stations.slice(index + 1), ...stations.slice(0, Math.max(index, 0))];
  if (direction === -1) others.reverse();
  return [...others, current].find(({ id }) => !failedIds.has(id));
}
