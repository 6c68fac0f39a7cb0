export interface SongName {
  artist: string;
  title: string;
}

const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

const OFFICIAL = anyOf('off?icial επ[ίι]σημο');
/** These may be words of a song, so they are cut only after a marker, or with nothing beside them. */
const FILLER = anyOf(String.raw`
  ${OFFICIAL} video β[ίι]ντεο clip music audio lyric στ[ίι]χοι στ[ίι]χους with με new ν[έε]ο song
  τραγο[ύυ]δι single digital release remaster(?:ed)? mv aac
  (?:19|20)\d\d \d\d? \d+\s?(?:fps|kbps|kbit)
`);
const QUALITY = anyOf(String.raw`
  (?:full\s?|[uf])?hd hq [248]k \d{3,4}p\d* \d{3,4}x\d{3,4} [hx]\.?26[45]
`);
/** No song's name ends in one of these, so they are cut even without brackets. */
const MARKER = anyOf(String.raw`
  ${QUALITY} ${OFFICIAL}\s(?:${FILLER}|${QUALITY}) (?:music|lyric)\svideo
  (?:${OFFICIAL}\s)?(?:video\s?clip|β[ίι]ντεο\s?κλ[ίι]π|visuali[sz]er|(?:with\s)?lyrics)
`);
const GAP = String.raw`[\s,+&/-]+`;
const MORE_NOISE = `(?:${GAP}(?:${MARKER}|${FILLER}))*`;
const ALL_NOISE = new RegExp(`^(?:${MARKER}|${FILLER})${MORE_NOISE}$`, 'iu');
const NOISY_TAIL = new RegExp(` (?:${MARKER}${MORE_NOISE})$`, 'iu');

const ENDINGS = /(?:\.(?:mp4|m4v|mov|webm|mkv|avi|wmv|flv|mpe?g|f\d{3}))+$/i;
const BRACKETS = /[([{【]([^()[\]{}【】]*)[)\]}】]/g;
/** What a downloader appends. A word of eleven letters has no digit or inner capital. */
const SOURCE_ID = / ?\[(?=[^\]]*(?:\d|[a-z][A-Z]))[\w-]{11}\]$/;
/** Windows' mark of a copy, and Finder's, which unlike a title's last word is in small letters. */
const COPY = / (?:- (?:Copy|Αντίγραφο)|(?:copy|αντίγραφο)(?: \d+)?)$/;
/** A hyphen with no space beside it belongs to a name: Jay-Z, Γιαλό-γιαλό. */
const SEPARATOR = / -+ ?|-+ |-{2,}|[‒–—―−]| ~ /;
const QUOTED = /^(.*?)[«"“]([^«"“]+)[»"”]$/;
const VERSION = /(?:^| )(?:live|remix|mix|edit|version|acoustic|unplugged|ζωντανά)(?: |$)/i;
const TRACK_NUMBER =
  /^(?:[([#]\d{1,3}[)\]]?[-. ]+|\d-\d\d[-. ]+|\d{1,3}[.)](?!\d) ?|0\d{1,2}[-. ]+)/;
/** A track number in a numbered folder, and otherwise part of a name: 50 Cent, 48 Ώρες. */
const BARE_NUMBER = /^\d{1,3}[-_. ]+/;

/** Whether the files of one folder begin with track numbers. */
export function areNumbered(fileNames: string[]): boolean {
  const numbers = new Set(fileNames.flatMap((name) => BARE_NUMBER.exec(name) ?? []));
  return numbers.size > Math.max(2, fileNames.length / 2);
}

/** The song that a clip's file is named for. Undefined where that would be a guess. */
export function readClipName(fileName: string, isNumbered = false): SongName | undefined {
  const name = withSpaces(fileName.normalize().replace(ENDINGS, '').replace(SOURCE_ID, ''))
    .replace(BRACKETS, (whole, inside: string) => (ALL_NOISE.test(inside.trim()) ? '' : whole))
    .replace(/ +/g, ' ')
    .trim()
    .replace(COPY, '');
  const number = TRACK_NUMBER.exec(name) ?? (isNumbered ? BARE_NUMBER.exec(name) : null);
  const sections = name.slice(number?.[0].length).split('|').map(partsOf);
  // After "Artist - Title", a bar leads to a channel or an album.
  const parts = sections[0] && sections[0].length > 1 ? sections[0] : sections.flat();
  return songOf(parts);
}

function withSpaces(name: string): string {
  const standIn = /^\S*?(%20|[.+])-\1\S*$/.exec(name)?.[1] ?? '_';
  return (
    name
      // File names can't hold | " ? or :, so programs put a wide twin or an underscore there.
      .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
      .replaceAll(' _ ', '|')
      .replaceAll(standIn, ' ')
      .replace(/[‐‑]/g, '-')
      .replace(/[\s_]+/g, ' ')
      .trim()
  );
}

function partsOf(section: string): string[] {
  const parts = section.split(SEPARATOR).map((part) => part.trim());
  return parts.filter((part) => part !== '');
}

function songOf(all: string[]): SongName | undefined {
  const parts = all.map((part) => ` ${part}`.replace(NOISY_TAIL, '').trim()).filter(Boolean);
  const numberAt = parts.length > 2 ? parts.slice(0, 2).findIndex(isNumber) : -1;
  if (numberAt >= 0) return songOf(parts.toSpliced(numberAt, 1));
  while (parts.length > 2 && ALL_NOISE.test(parts.at(-1) ?? '')) parts.pop();

  const [first = '', second, version, ...more] = parts;
  const [, beforeQuote, quoted] = QUOTED.exec(second ?? first) ?? [];
  const artist = second === undefined ? beforeQuote?.replace(/[: ]+$/, '') : first;
  const title = second === undefined || beforeQuote === '' ? quoted : second;
  // Any other third part may be the title, after an album or a second singer.
  const isClear = more.length === 0 && (version === undefined || VERSION.test(version));
  if (!isClear || !title || !artist || !/\p{L}/u.test(artist)) return undefined;
  return { artist, title: version ? `${title} (${version})` : title };
}

const isNumber = (part = ''): boolean => /^\d{1,3}$/.test(part);
