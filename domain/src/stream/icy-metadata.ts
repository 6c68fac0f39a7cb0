import {
  createSinglebyteDecoder,
  latin1fromString,
  latin1toString,
  windows1252toString,
} from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { decodeHTMLStrict } from 'entities/decode';
import type { Track } from '../models/now-playing';
import type { Station } from '../models/station';
import { parseTrack } from './track';

/** What reading a title needs to know of the station that sent it. */
export type TitleSender = Pick<Station, 'name' | 'country' | 'aliases'>;

const TITLE_KEY = "StreamTitle='";
// Nothing in a title is escaped, so "';" ends it only when another key follows.
const END_BEFORE_NEXT_KEY = /';[\w-]+=/;

const GREEK_COUNTRIES = ['GR', 'CY'];
const BEYOND_LATIN_1 = /[^\u0000-\u00ff]/;
// No language written in Latin-1 has such runs: "ÔÏËÇÓ" is Windows-1253 and "Î¤Î¿" is UTF-8.
const GREEK_READ_AS_LATIN_1 = /[À-þ]{4}|(?:[ÎÏ][\u0080-\u00bf]){2}/;

const windows1253toString = createSinglebyteDecoder('windows-1253', true);

/** Reads one metadata block. Undefined: it holds no title. Null: the station reports no song. */
export function parseIcyMetadata(
  block: Uint8Array,
  { country }: TitleSender,
): Track | null | undefined {
  const titleBytes = findTitle(block);
  if (!titleBytes) return undefined;
  return parseTrack(decodeHTMLStrict(decodeTitle(titleBytes, GREEK_COUNTRIES.includes(country))));
}

function findTitle(block: Uint8Array): Uint8Array | undefined {
  const text = latin1toString(block);
  const keyAt = text.indexOf(TITLE_KEY);
  if (keyAt < 0) return undefined;
  const start = keyAt + TITLE_KEY.length;
  const paddingAt = text.indexOf('\0', start);
  const rest = paddingAt < 0 ? text.slice(start) : text.slice(start, paddingAt);
  return block.subarray(start, start + titleLength(rest));
}

function titleLength(rest: string): number {
  const beforeNextKey = rest.search(END_BEFORE_NEXT_KEY);
  if (beforeNextKey >= 0) return beforeNextKey;
  const lastEnd = rest.lastIndexOf("';");
  if (lastEnd >= 0) return lastEnd;
  return rest.endsWith("'") ? rest.length - 1 : rest.length;
}

function decodeTitle(bytes: Uint8Array, isGreek: boolean): string {
  const text = decodeUndeclared(bytes, isGreek);
  // Icecast takes a source's bytes for Latin-1 unless told otherwise, and sends that on as UTF-8.
  const wasMisread = isGreek && !BEYOND_LATIN_1.test(text) && GREEK_READ_AS_LATIN_1.test(text);
  return wasMisread ? decodeUndeclared(latin1fromString(text), isGreek) : text;
}

/** ICY declares no character set: UTF-8 if the bytes are valid as such, else the local code page. */
function decodeUndeclared(bytes: Uint8Array, isGreek: boolean): string {
  try {
    return utf8toString(bytes);
  } catch {
    return isGreek ? windows1253toString(bytes) : windows1252toString(bytes);
  }
}
