import countries from '../../data/countries.json' with { type: 'json' };
import { GENRES } from './names/genres';
import type { Language, Names } from './names/language';
import { PLACES } from './names/places';

// An operator's own catalogue may name its places in either language.
const placesByName = new Map(
  PLACES.flatMap((place) => [[place.en, place] as const, [place.el, place] as const]),
);
const genresById = new Map(GENRES.map((genre) => [genre.id, genre]));
const countriesByCode = new Map<string, Names>(Object.entries(countries));

/** A town's or region's name in `language`, or `name` itself for a place that we don't know. */
export function placeName(name: string, language: Language): string {
  return placesByName.get(name)?.[language] ?? name;
}

/** A genre's name in `language`, or `id` itself for a genre that we don't know. */
export function genreName(id: string, language: Language): string {
  return genresById.get(id)?.[language] ?? id;
}

/** A country's name in `language`, or `code` itself where no country has it. */
export function countryName(code: string, language: Language): string {
  return countriesByCode.get(code)?.[language] ?? code;
}

/** Gives all that a thing is called, as one text to search. */
const everyNameIn =
  (table: ReadonlyMap<string, Names>) =>
  (key: string): string => {
    const names = table.get(key);
    return names ? `${names.el} ${names.en} ${names.also ?? ''}` : key;
  };

export const everyPlaceName = everyNameIn(placesByName);
export const everyGenreName = everyNameIn(genresById);
export const everyCountryName = everyNameIn(countriesByCode);
