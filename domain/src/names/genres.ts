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

const GREEK_STYLES: readonly Genre[] = [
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

const NOT_STYLES = ['music', 'news', 'sports', 'talk', 'religious'];

/** The ids of the styles of music, the Greek ones first. */
export const MUSIC_STYLES: readonly string[] = [...new Set([...GREEK_STYLES, ...GENRES])]
  .map(({ id }) => id)
  .filter((id) => !NOT_STYLES.includes(id));
