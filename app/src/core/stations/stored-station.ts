import type { Station } from '@greek-radio/domain/models/station';

/**
 * Catches damage in a station that was validated before it was stored. The full schema would
 * cost every start about as much as drawing Home.
 */
export function isStoredStation(value: unknown): value is Station {
  const { id, name, streamUrl, country, genres } = (value ?? {}) as Partial<Station>;
  return (
    [id, name, streamUrl, country].every((field) => typeof field === 'string') &&
    Array.isArray(genres)
  );
}
