import type { Station } from '@greek-radio/domain/models/station';
import { countryName, genreName, placeName } from '@greek-radio/domain/names';
import type { Language } from '@greek-radio/domain/names/language';

/** A station's most telling genre and its place, for when no song is known. */
export function stationSummary(station: Station, language: Language): string {
  const genre = station.genres.find((id) => id !== 'music') ?? station.genres[0];
  const place = station.city ?? station.region;
  return [
    genre && genreName(genre, language),
    place
      ? placeName(place, language)
      : station.source === 'world' && countryName(station.country, language),
  ]
    .filter(Boolean)
    .join(' · ');
}
