import type { Station } from '@greek-radio/domain/models/station';
import { placeName } from '@greek-radio/domain/names';
import { MUSIC_STYLES } from '@greek-radio/domain/names/genres';
import type { Language } from '@greek-radio/domain/names/language';

/** Music is last, since its styles follow it. */
export const MAIN_GENRES = ['news', 'sports', 'religious', 'music'];
/** The region of stations that have none. A real region is never empty. */
export const NO_REGION = '';

/** An absent filter lets every station through. */
export interface Filters {
  genre?: string;
  region?: string;
}

export const NO_FILTERS: Filters = {};

/** A catalogue may name one region in either language, so regions go by their English names. */
const regionOf = (station: Station): string => placeName(station.region ?? NO_REGION, 'en');

const isMusicStyle = (genre: string): boolean => MUSIC_STYLES.includes(genre);

const hasGenre = ({ genres }: Station, genre: string): boolean =>
  genres.includes(genre) || (genre === 'music' && genres.some(isMusicStyle));

/** Cyprus has a list of its own. Any other station, also one abroad, is listed under Greece. */
export function stationsOf(country: 'GR' | 'CY', stations: readonly Station[]): Station[] {
  return stations.filter((station) => (station.country === 'CY') === (country === 'CY'));
}

export function narrowStations(
  stations: readonly Station[],
  { genre, region }: Filters,
): Station[] {
  return stations.filter(
    (station) =>
      (genre === undefined || hasGenre(station, genre)) &&
      (region === undefined || regionOf(station) === region),
  );
}

/** The styles of music that these stations have. */
export function stylesOf(stations: readonly Station[]): string[] {
  const tagged = new Set(stations.flatMap(({ genres }) => genres));
  return MUSIC_STYLES.filter((style) => tagged.has(style));
}

/** The regions that these stations have, in the language's order, and `NO_REGION` last. */
export function regionsOf(stations: readonly Station[], language: Language): string[] {
  const regions = new Set(stations.map(regionOf));
  const hasUnplaced = regions.delete(NO_REGION);
  const named = [...regions].sort((a, b) =>
    placeName(a, language).localeCompare(placeName(b, language), language),
  );
  return hasUnplaced ? [...named, NO_REGION] : named;
}
