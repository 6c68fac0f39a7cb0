import type { Station } from '@greek-radio/domain/models/station';
import type { StandinOptions } from './standin';

export interface DemoEntry {
  id: string;
  name: string;
  place: Pick<Station, 'city' | 'region' | 'country'>;
  genres: string[];
  stream?: StandinOptions;
  alternates?: Pick<StandinOptions, 'codec' | 'bitrateKbps'>[];
  hasContacts?: boolean;
}

const greek = (city: string, region: string): DemoEntry['place'] => ({
  city,
  region,
  country: 'GR',
});
const cypriot = (city: string): DemoEntry['place'] => ({ city, region: 'Cyprus', country: 'CY' });

const ATHENS = greek('Athens', 'Attica');
const PIRAEUS = greek('Piraeus', 'Attica');
const THESSALONIKI = greek('Thessaloniki', 'Central Macedonia');
const HERAKLION = greek('Heraklion', 'Crete');
const CHANIA = greek('Chania', 'Crete');
const PATRAS = greek('Patras', 'Western Greece');
const LARISSA = greek('Larissa', 'Thessaly');
const VOLOS = greek('Volos', 'Thessaly');
const CORFU = greek('Corfu', 'Ionian Islands');
const IOANNINA = greek('Ioannina', 'Epirus');
const RHODES = greek('Rhodes', 'South Aegean');
const SYROS = greek('Syros', 'South Aegean');
const KALAMATA = greek('Kalamata', 'Peloponnese');
const XANTHI = greek('Xanthi', 'Eastern Macedonia and Thrace');
const MYTILENE = greek('Mytilene', 'North Aegean');
const NICOSIA = cypriot('Nicosia');
const LIMASSOL = cypriot('Limassol');

const NEWS = ['news', 'talk'];
const SPORTS = ['sports'];
const RELIGIOUS = ['religious'];
const music = (style: string): string[] => ['music', style];

const aac: StandinOptions = { codec: 'aac' };
const LOWER_BITRATES: DemoEntry['alternates'] = [
  { codec: 'mp3', bitrateKbps: 64 },
  { codec: 'aac', bitrateKbps: 32 },
];

/** The word "Demo" ends every name, so that nobody takes one for a real station. */
const entry = (
  id: string,
  name: string,
  place: DemoEntry['place'],
  genres: string[],
  extras: Pick<DemoEntry, 'stream' | 'alternates' | 'hasContacts'> = {},
): DemoEntry => ({ id: `demo-${id}`, name: `${name} Demo`, place, genres, ...extras });

/** In order of rank. */
export const RANKED_ENTRIES: DemoEntry[] = [
  entry('aigaio', 'Αιγαίο', ATHENS, music('greek-pop'), {
    alternates: LOWER_BITRATES,
    hasContacts: true,
  }),
  entry('penia', 'Πενιά', PIRAEUS, music('laika'), { stream: aac, hasContacts: true }),
  entry('kirykas', 'Κήρυκας', ATHENS, NEWS, { hasContacts: true }),
  entry('kerkida', 'Κερκίδα', THESSALONIKI, SPORTS, { stream: aac }),
  entry('meltemi', 'Μελτέμι', SYROS, music('entechna'), { alternates: LOWER_BITRATES }),
  entry('lyra', 'Λύρα', HERAKLION, music('traditional'), { stream: aac, hasContacts: true }),
  entry('vardaris', 'Βαρδάρης', THESSALONIKI, music('rock')),
  entry('afroditi', 'Αφροδίτη', NICOSIA, music('greek-pop'), { stream: aac, hasContacts: true }),
  entry('simantro', 'Σήμαντρο', ATHENS, RELIGIOUS, { stream: { bitrateKbps: 64 } }),
  entry('baglamas', 'Μπαγλαμάς', PIRAEUS, music('rebetiko'), {
    stream: { codec: 'aac', charset: 'windows-1253' },
  }),
  entry('kantada', 'Καντάδα', CORFU, music('oldies'), { stream: { fault: 'pls' } }),
  entry('faros', 'Φάρος', CHANIA, NEWS, { stream: aac }),
  entry('karnavali', 'Καρναβάλι', PATRAS, music('dance'), { alternates: LOWER_BITRATES }),
  entry('siopi', 'Εκτός Αέρα', LARISSA, music('pop'), { stream: { fault: 'not-found' } }),
  entry('klarino', 'Κλαρίνο', IOANNINA, music('traditional'), { stream: aac }),
  entry('argo', 'Αργώ', VOLOS, music('entechna'), { hasContacts: true }),
  entry('kolossos', 'Κολοσσός', RHODES, music('pop'), { stream: aac }),
  entry('sentra', 'Σέντρα', ATHENS, SPORTS, { stream: { metadata: false } }),
  entry('elia', 'Ελιά', KALAMATA, music('laika'), { stream: aac }),
  entry('troodos', 'Τρόοδος', LIMASSOL, NEWS),
  entry('sapfo', 'Σαπφώ', MYTILENE, music('entechna'), { stream: aac }),
  entry('nestos', 'Νέστος', XANTHI, music('greek-pop'), { stream: { fault: 'icy-status' } }),
  entry('giasemi', 'Γιασεμί', ATHENS, music('chill'), { stream: aac }),
  entry('kampos', 'Κάμπος', LARISSA, music('laika'), { stream: { fault: 'redirect' } }),
];

export const UNRANKED_ENTRIES: DemoEntry[] = [
  entry('kampana', 'Καμπάνα', NICOSIA, RELIGIOUS, { hasContacts: true }),
  entry('esperinos', 'Εσπερινός', THESSALONIKI, RELIGIOUS, { stream: aac }),
  entry('derbi', 'Ντέρμπι', LIMASSOL, SPORTS),
  entry('mantinada', 'Μαντινάδα', CHANIA, music('traditional'), { stream: aac }),
  entry('gefyra', 'Γέφυρα', PATRAS, NEWS, { stream: { codec: 'aac', bitrateKbps: 64 } }),
  entry('kentavros', 'Κένταυρος', VOLOS, music('jazz')),
  entry('zefyros', 'Ζέφυρος', HERAKLION, music('pop'), { stream: aac }),
  entry('limni', 'Λίμνη', IOANNINA, NEWS),
];
