// What a program sends around a title, or in place of one: markup, attributes and file paths.

const BREAK_TAG = /<br ?\/?>/gi;
const STYLE_TAG =
  /<\/?(?:[abiu]|em|strong|span|font|marquee)(?: [^<>=]+=[^<>]*)?>|<!\[CDATA\[|\]\]>/gi;
/** More than angle brackets, which names have too: "<3", "<Intro>". */
const DOCUMENT = /<(?:\?\w|![\w-]|\/[a-z][\w:-]*>|html>|[a-z][\w:-]*(?:\s[\w:-]+=| ?\/>|>\s*<\w))/i;
const FIRST_TAG = /<[a-z?!/]/i;
const JSON_TEXT = /^\s*\[?\{\s*["'}]/;

// Nothing in a value is escaped, so a quote closes it only before the next key or the end.
const ATTRIBUTE = /\b([a-z]\w+)=(["'])(.*?)(?:\2[ ,;&]*(?=[a-z]\w+=|$)|$)/gi;
/** One playout system marks music with "M" or "F", and adverts and jingles with these. */
const ADVERT_ATTRIBUTE = /spot="[AT]"|\bad(?:w_ad|_?id|context)=/i;

const ROOTED_PATH =
  /^"?(?:[a-z]:[\\/]|\\\\\w|file:\/|[.~]{0,2}\/{1,2}\w[^/]*\/|\w+:\/\/[^\s/]+:\d)/i;
/** "AC/DC - T.N.T." has a slash too, so these count only before a file's ending. */
const FOLDERS = /^(?:[^\s/]+\/[^\s/]+\/|[^\s/]*\/\S+$|[^\\]+\\\S)/;
const DATA_FILE = /^\S+\.(?:txt|xml|json|html?|php|m3u8?|pls|asx|ini|log|tmp)$/i;
export const FILE_ENDING =
  / ?(?:\.(?:mp[234]|m4a|aac|wav|wma|flac|ogg|opus|aiff?|webm)){1,2}(?= [-[(]|$)/gi;

/** The text before a document starts, without tags that only style it. */
export function withoutMarkup(text: string): string {
  if (JSON_TEXT.test(text)) return '';
  if (!text.includes('<')) return text;
  const plain = text.replace(BREAK_TAG, '\n').replace(STYLE_TAG, '');
  return DOCUMENT.test(plain) ? plain.slice(0, plain.search(FIRST_TAG)) : plain;
}

/** Of `key="value"` fields, keeps the artist and the title. */
export function withoutAttributes(line: string): string {
  const attributes = line.includes('=') ? [...line.matchAll(ATTRIBUTE)] : [];
  if (!attributes[0]) return line;
  if (ADVERT_ATTRIBUTE.test(line)) return '';
  const valueOf = (keys: RegExp): string | undefined =>
    attributes.find(([, key = '']) => keys.test(key))?.[3];
  const artist = valueOf(/^artist$/i) ?? line.slice(0, attributes[0].index);
  return `${artist.trim()} - ${valueOf(/^(?:text|title|song)$/i) ?? ''}`;
}

/** Undefined unless `text` is a path. `sent` is the same text with its file ending still on. */
export function fileNameIn(text: string, sent: string): string | undefined {
  if (DATA_FILE.test(text)) return '';
  if (!ROOTED_PATH.test(text) && !(FOLDERS.test(text) && sent.search(FILE_ENDING) >= 0)) {
    return undefined;
  }
  return text.slice(text.lastIndexOf(text.includes('\\') ? '\\' : '/') + 1);
}
