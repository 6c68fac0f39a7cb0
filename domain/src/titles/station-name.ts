// A station's name in its own titles. Stations are called Kiss, Happy and Υπάρχω, as bands and
// songs are, so the name alone proves little: "FM", "Radio" or the frequency beside it does.
import { fold } from '../matching/fold';
import { Likeness, likeness } from '../matching/likeness';
import { Spelling } from '../matching/spelling';
import type { Station } from '../models/station';

export type NamedStation = Pick<Station, 'name' | 'aliases'>;

interface Name {
  /** What is left without the frequency and words such as "Radio". */
  words: string[];
  /** Its digits alone, since "98.9" is also written "989". */
  frequency?: string;
  saysFm: boolean;
  saysRadio: boolean;
}

const LONGEST_NAME = 60;
const TOKEN = /\d+(?:[.,]\d+)?|\p{L}+/gu;
const FM = /^(?:fm|φμ|mhz)$/;
const RADIO = /^(?:(?:web)?rad[iy]o|ραδιο(?:φωνο)?|radiofono|радио|web|stereo)$/;
/** "Offradio", "RadioAigaio" and "MaxFM" are also written apart. */
const JOINED = /radio(?!fono)|fm\b/g;
const FREQUENCY = /^(?:8[7-9]|9\d|10[0-8])\d?$/;
/** Any station's frequency, which no artist has in a name: "STOXOS FM 104.9", "90FM". */
const ON_THE_DIAL =
  /(?:^|[^\d.,])(?:8[7-9]|9\d|10[0-8])(?:[.,]\d\d?)? ?(?:fm|mhz)\b|(?:fm|radio|ρ[αά]διο)\D{0,30}(?:8[7-9]|9\d|10[0-8])[.,]\d/i;
const VERSION = /live|remaster|mix|edit|version|acoustic|unplugged|official|ζωνταν|\d{4}/i;
/** Where a name is set apart inside a field: "Kyma FM: Artist", "Title (Kyma FM)". */
const LABEL_BEFORE = /^(?:[[(]([^\])]+)[\])]|(.{1,60}?)(?::| [|•~»>/–*]+)) (?=\S)/;
const LABEL_AFTER = / (?:[[(]([^[(]{1,60})[\])]|(?:[|•~@/–]|\*\*\*|on|στον?) ([^|•~@/–*]{1,60}))$/;

const ownNames = new WeakMap<NamedStation, Name[]>();

/** Takes the station's name from before or after a song. */
export function withoutStation(fields: string[], station?: NamedStation): string[] {
  if (fields.length < 2) return fields;
  const own = namesOf(station);
  const kept = [...fields];
  const [first = '', last = ''] = [fields[0], fields.at(-1)];
  if (kept.length > 2 && isMarkedName(last, own)) kept.pop();
  if (kept.length > 2 && (isStation(first, own) || startsWithBareName(kept, own))) kept.shift();
  const dropLabel = (found: string, bracketed?: string, divided?: string): string =>
    isMarkedName(bracketed ?? divided ?? '', own) ? '' : found;
  return kept.map((field, at) => field.replace(at === 0 ? LABEL_BEFORE : LABEL_AFTER, dropLabel));
}

/** Whether a title has the station where a song has its artist or its name. */
export function isSlogan([first = '', second = '']: string[], station?: NamedStation): boolean {
  const own = namesOf(station);
  // "Radio" is not enough in second place, where Star FM may well play "Radio Star".
  return isStation(first, own) || (/\d|fm\b/i.test(second) && isMarkedName(second, own));
}

function isStation(field: string, own: Name[]): boolean {
  if (ON_THE_DIAL.test(field)) return true;
  const name = readName(field);
  return own.some((ours, at) => {
    if (name.saysFm || sharesFrequency(name, ours)) return mentions(name, ours);
    // An alias is only what people search by, so it always needs a sign.
    return (name.saysRadio || (at === 0 && needsNoSign(ours))) && isSameName(name, ours);
  });
}

/** "Derti" and "Athens DeeJay" are their stations. "Alpha Blondy FM" is named after a singer. */
function needsNoSign({ words, frequency, saysFm, saysRadio }: Name): boolean {
  if (saysFm || saysRadio) return false;
  return words.length > 1 || (!frequency && words.join('').length > 4);
}

/** "Sfera - Βέρτης - Φύγε", but not "Heart - Alone - Bad Animals" or "Μέντα - Λίγο - Live". */
function startsWithBareName([first = '', second = '', ...rest]: string[], own: Name[]): boolean {
  return /[Ά-ώ]/.test(second) && !VERSION.test(rest.join(' ')) && isOwnName(readName(first), own);
}

/** The station's name and nothing more, with a sign that a station is meant. */
function isMarkedName(text: string, own: Name[]): boolean {
  const name = readName(text);
  // A song may be called "88" or "100".
  const saysFrequency = /\D/.test(text) && own.some((ours) => sharesFrequency(name, ours));
  return (name.saysFm || name.saysRadio || saysFrequency) && isOwnName(name, own);
}

function isOwnName(name: Name, own: Name[]): boolean {
  return own.some((ours) => isSameName(name, ours));
}

function isSameName(name: Name, ours: Name): boolean {
  return name.words.length > 0 ? soundAlike(name.words, ours.words) : sharesFrequency(name, ours);
}

/** Stations add their town to their name, or leave it out, so the first word has to do. */
function mentions(name: Name, ours: Name): boolean {
  const firstWord = ours.words.slice(0, 1);
  return isSameName(name, ours) || name.words.some((word) => soundAlike([word], firstWord));
}

function sharesFrequency(name: Name, ours: Name): boolean {
  return name.frequency !== undefined && name.frequency === ours.frequency;
}

function soundAlike(one: string[], other: string[]): boolean {
  const spell = (words: string[]): Spelling => new Spelling(words.join(' '));
  return likeness(spell(one), spell(other)) >= Likeness.soundsAlike;
}

function namesOf(station?: NamedStation): Name[] {
  if (!station) return [];
  const names = ownNames.get(station) ?? [station.name, ...(station.aliases ?? [])].map(readName);
  ownNames.set(station, names);
  return names;
}

function readName(text: string): Name {
  const name: Name = { words: [], saysFm: false, saysRadio: false };
  if (text.length > LONGEST_NAME) return name;
  const spaced = fold(text)
    .replace(/\.(?:gr|cy|com|net)\b/g, ' web ')
    .replace(JOINED, ' $& ');
  for (const token of spaced.match(TOKEN) ?? []) {
    const digits = token.replace(/[.,]0?/, '');
    if (FM.test(token)) name.saysFm = true;
    else if (RADIO.test(token)) name.saysRadio = true;
    else if (FREQUENCY.test(digits)) name.frequency = digits;
    else name.words.push(token);
  }
  return name;
}
