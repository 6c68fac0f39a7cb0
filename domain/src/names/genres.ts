import worldGenres from '../../../data/world-genres.json';
import type { Names } from './language';

export interface Genre extends Names {
  id: string;
}

export const WORLD_GENRES: readonly Genre[] = worldGenres.map(({ id, labelEn, labelEl }) => ({
  id,
  en: labelEn,
  el: labelEl,
}));

/** Genres that only the Greek and Cypriot stations have. */
const GREEK_GENRES: Genre[] = [
  { id: 'music', en: 'Music', el: 'Μουσική' },
  { id: 'greek-pop', en: 'Greek pop', el: 'Ελληνική ποπ' },
  { id: 'laika', en: 'Laika', el: 'Λαϊκά' },
  { id: 'entechna', en: 'Entechna', el: 'Έντεχνα' },
  { id: 'rebetiko', en: 'Rebetiko', el: 'Ρεμπέτικα' },
  { id: 'traditional', en: 'Traditional', el: 'Παραδοσιακά' },
  { id: 'dance', en: 'Dance', el: 'Χορευτική' },
  { id: 'kids', en: 'Kids', el: 'Παιδικά' },
];

export const GENRES: readonly Genre[] = [...WORLD_GENRES, ...GREEK_GENRES];
