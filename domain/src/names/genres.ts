import worldGenres from '../../../data/world-genres.json' with { type: 'json' };
import type { Names } from './language';

export interface Genre extends Names {
  id: string;
}

export const WORLD_GENRES: readonly Genre[] = worldGenres.map(({ id, labelEn, labelEl, also }) => ({
  id,
  en: labelEn,
  el: labelEl,
  also,
}));

/** The styles of Greek music, in the order that Browse offers them. */
export const GREEK_STYLES: readonly Genre[] = [
  { id: 'laika', en: 'Laika', el: 'Λαϊκά' },
  { id: 'entechna', en: 'Entechna', el: 'Έντεχνα' },
  { id: 'rebetiko', en: 'Rebetiko', el: 'Ρεμπέτικα' },
  { id: 'traditional', en: 'Traditional', el: 'Παραδοσιακά', also: 'Δημοτικά' },
  { id: 'cretan', en: 'Cretan', el: 'Κρητικά' },
  { id: 'pontic', en: 'Pontic', el: 'Ποντιακά' },
  { id: 'greek-pop', en: 'Greek pop', el: 'Ελληνική ποπ' },
];

/** Other genres that only the Greek and Cypriot stations have. */
const CATALOGUE_GENRES: Genre[] = [
  { id: 'music', en: 'Music', el: 'Μουσική', also: 'Τραγούδια' },
  { id: 'dance', en: 'Dance', el: 'Χορευτική' },
  { id: 'kids', en: 'Kids', el: 'Παιδικά' },
];

export const GENRES: readonly Genre[] = [...WORLD_GENRES, ...GREEK_STYLES, ...CATALOGUE_GENRES];
