// What a playout program or a file's name adds before and after a title.
import { FILE_ENDING } from './wrappers';

const SURE_LEAD = 'now (?:on air|playing)|currently playing|playing now|on air now';
const LEAD =
  'on ?air|(?:now ?)?playing|n\\.?p\\.?|current (?:song|track)|auto ?dj|' +
  '(?:τ[ωώ]ρα |t[ow]ra )?(?:ακο[υύ]τε|πα[ιί]ζει|ako[uy]te|paizei)(?: τ[ωώ]ρα| t[ow]ra)?';
/** The station's name may come first: "Radio X - Now On Air:Artist - Title". */
const ANNOUNCEMENT = new RegExp(
  `^(?:(?:.* [-|] )?(?:${SURE_LEAD}) ?:|(?:${SURE_LEAD})\\b ?[>»|.]*|(?:${LEAD}) ?:):? ?`,
  'i',
);
/** Stars count only on both sides, since they also stand for a rude word. */
const ORNAMENTS = /^[♪♫|•>]+ | [♪♫|•<]+$|^[*~=]{2,} (.*) [*~=]{2,}$/g;

// Playout tags are a few random letters and digits, such as "[a1R]".
const SHORT_TAG = / ?\[([a-z\d]{2,4})\](?: -)? ?$/i;
const MEANINGFUL_TAG =
  /^(?:mix|rmx|dub|vip|ost|ver|ext|raw|new|old|dj|ep|lp|tv|uk|usa?|[ivx]+|(?:pt|cd|no)?\d+|\d0s)$/i;
const FOUR_LETTER_WORD = /^(?:[A-Za-z][a-z]{3}|[A-Z]{4})$/;

export function withoutPlayoutNoise(line: string): string {
  const spaced = line.includes('_-_') ? line.replace(/_+/g, ' ') : line;
  const bare = spaced.replace(ORNAMENTS, '$1').replace(ANNOUNCEMENT, '');
  return withoutTag(bare).replace(FILE_ENDING, '');
}

function withoutTag(text: string): string {
  const match = text.includes('[') ? SHORT_TAG.exec(text) : null;
  if (!match?.[1] || MEANINGFUL_TAG.test(match[1]) || FOUR_LETTER_WORD.test(match[1])) return text;
  return text.slice(0, match.index);
}
