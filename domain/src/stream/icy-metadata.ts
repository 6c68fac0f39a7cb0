import {
  createSinglebyteDecoder,
  latin1fromString,
  latin1toString,
  windows1252fromString,
} from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { decodeHTMLStrict } from 'entities/decode';
import type { Track } from '../models/now-playing';
import type { Station } from '../models/station';
import { parseTrack } from './track';

/** What reading a title needs to know of the station that sent it. */
export type TitleSender = Pick<Station, 'name' | 'country' | 'aliases'>;

const TITLE_KEY = "StreamTitle='";
// Nothing in a title is escaped, so "';" surely ends it only when another key follows.
const END_BEFORE_NEXT_KEY = /';[\w-]+=/;
// A title written over a longer one keeps that one's tail. Before a space, though, "';" may belong
// to a list of artists, a quotation or a shortened word: "Keb' Mo'; ", "'Eroica'; ", "απ'; ".
const END_BEFORE_STALE_TAIL = /';(?:(?=\S)|(?<= - [^']*';)(?<!(?:in|[πτμσθλρΠΤΜΘΛΡ])';))/;
const URL_ENCODED = /%(?<!\d%)[23][\da-f]|(?:%[89a-f][\da-f]){2}|\+-\+|^[a-z]+(?:\+\w+){2,}$/i;

/** Every other country has Windows-1252. */
const CODE_PAGES = [
  { name: 'windows-1253', isLatin: false, countries: 'GR CY' },
  { name: 'windows-1251', isLatin: false, countries: 'BG BY KG KZ MK RU UA' },
  { name: 'windows-1255', isLatin: false, countries: 'IL' },
  { name: 'windows-1256', isLatin: false, countries: 'AE BH DZ EG IQ IR JO KW LB LY MA SA SY TN' },
  { name: 'windows-874', isLatin: false, countries: 'TH' },
  { name: 'windows-1250', isLatin: true, countries: 'AL BA CZ HR HU MD ME PL RO RS SI SK' },
  { name: 'windows-1254', isLatin: true, countries: 'AZ TR' },
  { name: 'windows-1257', isLatin: true, countries: 'EE LT LV' },
];
type CodePage = (typeof CODE_PAGES)[number];

/** Letters that a code page's bytes hardly ever form by chance when they are read as UTF-8. */
const SOUND_LETTERS = /[À-ſΆ-џ\u05d0-\u05ea\u0621-\u064a\u0900-\ud7ff]/g;
/** Windows-1252 has these where Latin-1 has control characters. */
const WESTERN_SIGNS = /[€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/g;
/** What the words "à", "è" and "é" become in Windows-1253. */
const NO_GREEK_WORD = /(?:^| )[ΐΰΘθΙι](?: |$)/;

// These match bytes, written as Latin-1 shows them.
/** UTF-8's own mark for a lost letter, or a lone byte after Latin text: cut, or before garbage. */
const LOST_BYTES = /ï¿½|(?:[Â-Ñ](?<=[a-z].)|Î|â\x80)$|[\x80-\xff](?<=[ -~].)(?=[\0-\x08])/g;
const UTF_8_LETTERS = /[Â-ÅÎÏ][\x80-\xbf]|â\x80|(?:[Ð-ï][\x80-\xbf]+){2}/;
/** A word of another alphabet: "ÔÏËÇÓ" or "Áí", but not "coração", "Þú" or "Üç". */
const LOCAL_WORD = /[¸-ÿ]{4}|(?<![a-z¸-ÿ])(?:[¢¶¸-ÿ][À-ÿ]{2,}|(?![ÜÞ×÷])[¢¶¸-ÿ][À-ÿ])(?![a-zÀ-ÿ])/i;
/** "BIÓÓH" is ΒΙΣΣΗ, with a Latin letter wherever one looks the same. */
const GREEK_CAPITALS = /[ÃÄÈËÎÐÓÖØÙ]{2}(?<!ÄÄ|ÖÖ)/;
/** "Déjà" or "Édith", but not "Ìelisses", which was begun on a Greek keyboard. */
const WESTERN_WORD = /[A-Za-z]'?[´À-ÿ]|[¡¿ÀÄÇÈÉÖØÜß-ÿ][A-Za-z]/;
/** Latin letters that nobody types in a Greek word for their looks. */
const PLAINLY_LATIN = /[a-np-uw-zCDFGJLQRSUVW]/;
/** ISO-8859-7 has Ά where Windows-1253 has ¶, and the apostrophe where that has Ά. */
const ISO_GREEK = /[¡¶]|[a-zÜ-þ]¢|(?:^| )[Á-Ù]¢(?![Á-Ù])/;

/** Reads one metadata block. Undefined: it holds no title. Null: the station reports no song. */
export function parseIcyMetadata(
  block: Uint8Array,
  station: TitleSender,
): Track | null | undefined {
  const sent = findTitle(latin1toString(block));
  if (sent === undefined) return undefined;
  const page = CODE_PAGES.find(({ countries }) => countries.includes(station.country));
  const [text = ''] = decode(withoutUrlEncoding(sent), page).split(END_BEFORE_STALE_TAIL, 1);
  return parseTrack(decodeHTMLStrict(text), station);
}

// From here on, `bytes` is a string of one character for each byte.
function findTitle(bytes: string): string | undefined {
  const keyAt = bytes.indexOf(TITLE_KEY);
  if (keyAt < 0) return undefined;
  const [rest = ''] = bytes.slice(keyAt + TITLE_KEY.length).split('\0', 1);
  const beforeNextKey = rest.search(END_BEFORE_NEXT_KEY);
  const end = beforeNextKey >= 0 ? beforeNextKey : rest.lastIndexOf("';");
  return end >= 0 ? rest.slice(0, end) : rest.replace(/'$/, '');
}

function withoutUrlEncoding(bytes: string): string {
  if (!URL_ENCODED.test(bytes)) return bytes;
  const spaced = / |%20/.test(bytes) ? bytes : bytes.replaceAll('+', ' ');
  return spaced.replace(/%[\da-f]{2}/gi, (hex) => String.fromCharCode(parseInt(hex.slice(1), 16)));
}

/** ICY declares no character set: UTF-8 if the bytes mostly are, otherwise the country's. */
function decode(bytes: string, page?: CodePage): string {
  if (!/[\x80-\xff]/.test(bytes)) return bytes;
  const text = fromUtf8(bytes);
  return text === undefined ? fromCodePage(bytes, page) : (mendMisreading(text, page) ?? text);
}

/** Icecast takes a source's bytes for Western ones unless told otherwise, and sends that as UTF-8. */
function mendMisreading(text: string, page?: CodePage): string | undefined {
  const bytes = text.replace(WESTERN_SIGNS, (sign) => latin1toString(windows1252fromString(sign)));
  if (/[^\0-\xff]/.test(bytes)) return undefined;
  const mended = UTF_8_LETTERS.test(bytes) ? fromUtf8(bytes) : undefined;
  const isLocal = page?.isLatin === false && LOCAL_WORD.test(bytes);
  return mended ?? (isLocal ? fromCodePage(bytes, page) : undefined);
}

/** Drops cut and stray bytes. Undefined when they outnumber the sound letters. */
function fromUtf8(bytes: string): string | undefined {
  const marked = utf8toStringLoose(latin1fromString(bytes.replace(LOST_BYTES, '')));
  const text = marked.replaceAll('\ufffd', '');
  const strays = marked.length - text.length;
  return strays === 0 || strays <= (text.match(SOUND_LETTERS)?.length ?? 0) ? text : undefined;
}

/** A station with an alphabet of its own still plays "Beyoncé", so each word is judged. */
function fromCodePage(bytes: string, page?: CodePage): string {
  const read = (name: string): string =>
    createSinglebyteDecoder(name, true)(latin1fromString(bytes));
  if (page?.isLatin !== false) return read(page?.name ?? 'windows-1252');
  const western = read('windows-1252');
  const local = read(
    page.name === 'windows-1253' && ISO_GREEK.test(bytes) ? 'iso-8859-7' : page.name,
  );
  if (!LOCAL_WORD.test(bytes) && !GREEK_CAPITALS.test(bytes)) {
    return WESTERN_WORD.test(bytes) || NO_GREEK_WORD.test(local) ? western : local;
  }
  return western.replace(/\S+/g, (word, at: number) => {
    const isWestern = PLAINLY_LATIN.test(word) && WESTERN_WORD.test(word) && !LOCAL_WORD.test(word);
    return isWestern ? word : local.slice(at, at + word.length);
  });
}
