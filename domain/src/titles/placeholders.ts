// Fields that name no artist and no song. A field is a stretch of a title between " - ".

/** Matches a whole field, also in brackets or as a template's variable: "<unknown>", "%title%". */
const wholeField = (...forms: string[]): RegExp =>
  new RegExp(`^[[(<{%$*_ ]{0,4}(?:${forms.join('|')})[\\])>}%$*_.! ]{0,4}$`, 'i');

const UNKNOWN =
  'unk?nown?|[αά]γν[ωώ]στ(?:ο[ςι]?|η)|agn[ow]st(?:os?|[ih])|unbekannt(?:er)?|inconnue?|' +
  'desconocido|desconhecido|sconosciuto|неизвест(?:ен|ный)';
const ARTIST =
  'artist[aes]?|author|performer|καλλιτ[εέ]χν[ηε]ς|(?:ερμηνευ|τραγουδισ)τ[ηή]ς|' +
  'kallite(?:x|ch)n[ihe]s|interpret|исполнитель';
const WORK = 'title|track|song|album|τ[ιί]τλος?|τραγο[υύ]δι|κομμ[αά]τι|[αά]λμπουμ';
const NUMBERED = '(?:audio ?|cd ?)?track|κομμ[αά]τι|[ιί]χνος|pist[ae]|traccia|titel';
const NUMBER = '[ _#-]{0,2}(?:(?:number|no\\.?) ?)?\\d+';
const PROGRAM =
  'auto ?dj|liquidsoap|azuracast|libretime|radioboss|radiodj|jazler|zara ?(?:radio|studio)|' +
  'sam broadcaster|winamp|icecast|shoutcast|mixxx|virtual ?dj|mairlist|centova|edcast|altacast';

/** Never a name, wherever it stands. */
const UNKNOWN_PART = wholeField(
  `(?:${UNKNOWN})[ _](?:${ARTIST}|${WORK})`,
  `(?:${ARTIST}) (?:${UNKNOWN})`,
  `(?:${NUMBERED}) ?0\\d|n/a|\\(null\\)`,
);
/** No artist, though a song may be called "Unknown". */
const NOBODY = wholeField(
  UNKNOWN,
  `(?:various|δι[αά]φοροι|diaforoi)(?: (?:${ARTIST}))?`,
  'v[./]?a|n\\.a|no artist|none|null|undefined|καν[εέ]να',
);
/** Says nothing by itself, though it may be half of a real title: "Interpol - Untitled". */
const FILLER = wholeField(
  `\\d* ?(?:${NUMBERED}|untitled|${UNKNOWN})(?:${NUMBER})?`,
  `(?:(?:no|χωρ[ιί]ς|δεν υπ[αά]ρχει|default|current|stream|song|track)[ _]?)?(?:${ARTIST}|${WORK})(?:[ _]?name)?`,
  '(?:no ?)?(?:name|info|(?:meta)?data)|not? (?:available|set)|unnamed|unavailable|καν[εέ]νας|καμ[ιί]α|κεν[οό]',
  'default|empty|blank|placeholder|nil|nan|tb[ad]|test|ads?|airtime|stream|0+|0\\d',
  'error|please wait|loading|buffering|updating|(?:re)?connecting|off ?(?:line|air)',
);
/** A section of a settings file, or a variable that was never filled in. */
const VARIABLE = /^(?:\[[a-z_]+\]|\[object \w+\]|<\w+>|%\w+%?|\$?\{+ ?[\w.]+ ?\}+)$/;
/** An untagged file sends its name twice. So may "Talk Talk", but not in this shape. */
const FILE_STEM = /#\d|(?:[-_][^-_ ]+){3}/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const ADVERT = wholeField(
  '(?:ad|advert|commercial|spot)s?[ _-]?(?:break|block|insert|marker|trigger|start|end)[\\w :=-]*',
  'adw(?:_|tag).*|ad(?:context|swizz).*|advert(?:isement)?:.*',
  '(?:advert(?:isements?|ising)?|commercials?|(?:pre|mid|post)-?roll)(?:[ _-](?:in|out|\\d+))?',
  `(?:jingles?|sweeper|station id)(?:${NUMBER})?`,
);
/** Alone it tells the listener what is on. As an artist it heads an advert's file name. */
const ADVERT_FOLDER = wholeField('διαφ[ηή]μ[ιί]σ(?:η|εις)|diaf[hi]mis(?:[hi]|e?is)|σποτ');

const TITLE_ITSELF =
  '(?:(?:song|track|stream|station|server|artist) ?(?:name|title|data|info(?:rmation)?)|metadata)';
/** A program speaks of the title itself, of the stream's state, or of its own name. */
const PROGRAM_TEXT = new RegExp(
  [
    `\\b${TITLE_ITSELF}\\b`,
    '\\b(?:info|text|title|song|artist) (?:goes |will appear )?here$',
    '^no(?:thing| title| song| track| info| data)\\w* (?:is )?(?:available|playing|found|set)',
    '^(?:title|info\\w*) (?:is )?(?:not |un)available|^unspecified (?:name|description)',
    '\\b(?:stream|station|server|service|source|encoder) (?:is )?(?:currently |temporarily )?' +
      '(?:offline|(?:not |un)available|(?:not |dis)connected)',
    '\\bwill (?:continue|resume|return) after\\b',
    `^(?:(?:powered by|streaming with) )?(?:${PROGRAM})(?![a-z])|^dj mike llama$`,
    '^[45]0\\d (?:not found|forbidden|bad \\w+|internal server error)$',
  ].join('|'),
  'i',
);
const PROGRAM_NAME = wholeField(PROGRAM);

/** Drops fields that are blank, or in letters that the station's software turned into "?". */
export function withoutEmptyFields(fields: string[]): string[] {
  // A real artist's song may be called "?" or "???".
  const fewestLost = /^\?+(?!\?| [a-z])/i.test(fields[0] ?? '') ? 2 : 4;
  return fields.filter((field) => {
    if (!/^(?:\d\d[ .]+)?\?/.test(field)) return !/^[-–—_]*$/.test(field);
    const lost = field.split('?').length - 1;
    return lost < fewestLost || lost <= field.replace(/[([].*|[^a-z]/gi, '').length;
  });
}

/** Drops fields that stand in for a missing one. The second is taken for the song's name. */
export function withoutUnknowns(fields: string[]): string[] {
  if (fields[0] === fields[1] && FILE_STEM.test(fields[0] ?? '')) return fields.slice(1);
  const isStandIn = (field: string): boolean =>
    NOBODY.test(field) || (fields.length > 2 && PROGRAM_NAME.test(field));
  return fields.filter((field, at) => !UNKNOWN_PART.test(field) && (at === 1 || !isStandIn(field)));
}

/** A title made only of such fields is nothing. */
export function isFiller(field: string): boolean {
  return (
    [FILLER, NOBODY, VARIABLE].some((form) => form.test(field)) || !LETTER_OR_DIGIT.test(field)
  );
}

/** A title that starts with an advert's marker or a program's own text is nothing. */
export function isMachineText([first = '', second]: string[]): boolean {
  return ADVERT.test(first) || PROGRAM_TEXT.test(first) || (!!second && ADVERT_FOLDER.test(first));
}
