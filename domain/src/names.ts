import { GENRES } from './names/genres';
import type { Language } from './names/language';
import { PLACES } from './names/places';

// An operator's own catalogue may name its places in either language.
const placesByName = new Map(
  PLACES.flatMap((place) => [[place.en, place] as const, [place.el, place] as const]),
);
const genresById = new Map(GENRES.map((genre) => [genre.id, genre]));

/** A town's or region's name in `language`, or `name` itself for a place that we don't know. */
export function placeName(name: string, language: Language): string {
  return placesByName.get(name)?.[language] ?? name;
}

/** A genre's name in `language`, or `id` itself for a genre that we don't know. */
export function genreName(id: string, language: Language): string {
  return genresById.get(id)?.[language] ?? id;
}
