import {
  MAX_SONG_SEARCH_LENGTH,
  MAX_STATION_ID_LENGTH,
  MAX_STATION_IDS,
} from '@greek-radio/domain/request-limits';
import { HttpError } from '../http-error';

const PARAMETERS = ['playing', 'ids'] as const;

export type RawStationQuery = Partial<Record<string, string | string[]>>;

export type StationQuery =
  { kind: 'catalogue' } | { kind: 'playing'; text: string } | { kind: 'ids'; ids: string[] };

/** What a `GET /stations` asks for. Anything unclear or past a limit is a 400 that says why. */
export function parseStationQuery(query: RawStationQuery): StationQuery {
  // On this refusal a 1.0.0 app reads the titles itself. Left unsaid, it would get the catalogue.
  if (query.listening !== undefined) {
    throw new HttpError(
      400,
      '"listening" is no longer served, so that the backend does not learn what anyone plays. Read the titles from the station\'s stream.',
    );
  }
  const [kind, another] = PARAMETERS.filter((name) => query[name] !== undefined);
  if (!kind) return { kind: 'catalogue' };
  if (another) throw new HttpError(400, `Give either "${kind}" or "${another}", not both.`);
  const given = query[kind];
  if (typeof given !== 'string') throw new HttpError(400, `Give "${kind}" only once.`);
  const value = given.trim();
  if (value === '') throw new HttpError(400, `"${kind}" is empty.`);

  switch (kind) {
    case 'playing':
      return { kind, text: bounded('"playing"', value, MAX_SONG_SEARCH_LENGTH) };
    case 'ids': {
      const ids = value.split(',').map((id) => bounded('An id', id.trim(), MAX_STATION_ID_LENGTH));
      if (ids.length > MAX_STATION_IDS) {
        throw new HttpError(
          400,
          `"ids" lists ${ids.length} stations; the limit is ${MAX_STATION_IDS}.`,
        );
      }
      return { kind, ids: [...new Set(ids)] };
    }
  }
}

function bounded(what: string, text: string, max: number): string {
  if (text.length <= max) return text;
  throw new HttpError(400, `${what} has ${text.length} characters; the limit is ${max}.`);
}
