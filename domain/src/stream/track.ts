import type { Track } from '../models/now-playing';

const SEPARATOR = ' - ';
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\ufffd]+/g;
const NO_SONG = /^(?:[\s\-–—]*|ad[_-]?break[\w-]*|adw_\w+|adcontext.*)$/i;

// Some playout systems put the station's name first: "Radio X - Now On Air:Artist - Title".
const PLAYOUT_PREFIX =
  /^(?:(?:.* - )?now (?:on air|playing)|on air|playing|ako[uy]te|ακο[υύ]τε|παίζει τώρα|τώρα παίζει) ?: */i;

// Playout tags are a few random letters and digits, such as "[a1R]".
const SHORT_TAG = /\s*\[([a-z\d]{2,4})\]$/i;
const MEANINGFUL_TAG = /^(?:mix|rmx|dub|vip|ost|ver|ext|raw|new|old|dj|ep|lp|tv|uk|usa?|i+|\d+)$/i;
const FOUR_LETTER_WORD = /^(?:[A-Za-z][a-z]{3}|[A-Z]{4})$/;

/** Splits a station's title on the first " - ". Null means that the station reports no song. */
export function parseTrack(sentTitle: string): Track | null {
  const rawTitle = sentTitle.replace(CONTROL_CHARACTERS, ' ').trim();
  const song = withoutPlayoutTag(rawTitle.replace(PLAYOUT_PREFIX, ''));
  if (NO_SONG.test(song)) return null;

  const separatorAt = song.indexOf(SEPARATOR);
  if (separatorAt < 0) return { rawTitle };
  const artist = withoutEmptyFields(song.slice(0, separatorAt));
  const title = withoutEmptyFields(song.slice(separatorAt + SEPARATOR.length));
  return artist && title ? { artist, title, rawTitle } : { rawTitle };
}

function withoutPlayoutTag(text: string): string {
  const match = text.endsWith(']') ? SHORT_TAG.exec(text) : null;
  if (!match?.[1] || MEANINGFUL_TAG.test(match[1]) || FOUR_LETTER_WORD.test(match[1])) return text;
  return text.slice(0, match.index);
}

/** An empty field in the station's template leaves a dash at either end. */
function withoutEmptyFields(text: string): string {
  return text
    .trim()
    .replace(/^-(?: |$)| -$/g, '')
    .trim();
}
