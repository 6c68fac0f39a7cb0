import type { Station } from '../models/station';
import { genreName, placeName } from '../names';

const inBothLanguages = (place = ''): string =>
  `${placeName(place, 'el')} ${placeName(place, 'en')}`;

/** What a station is found by, for a `SearchIndex`: name, town, region and genres. */
export function stationFields({ name, city, region, genres }: Station): string[] {
  const fields = [name, inBothLanguages(city), inBothLanguages(region)];
  for (const id of genres) fields.push(genreName(id, 'el'), genreName(id, 'en'));
  return fields;
}
