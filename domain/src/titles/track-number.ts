/** Larger numbers are bands: "112", "311", "1550". */
const FIRST_FIELD = /^(?:#|track ?)?(?:\d-(?=0))?(?:0{0,2}\d|[12]\d)\.?$/i;
/** With both an artist and a title after it, more can be taken for a number. */
const FIRST_OF_THREE = /^(?:\d\d|0\d{2,3}|(?:cd|dis[ck]) ?[1-4])\.?$/i;
/** Without the zero it may be the song: "Taylor Swift - 22 - Live". */
const MIDDLE_FIELD = /^0\d$/;

const BEFORE_NAME = [
  // "02.Το χελιδόνι" and "12) Name", but not the station "181.FM".
  '\\d{2,3}[.)] ?(?!fm\\b)(?=\\p{L})',
  '0[1-9](?:[-_] ?(?=\\p{L})|[.)] )|[[(]0[1-9][\\])] ?(?=\\p{L})',
  // "9. Sinfonie" is German for the ninth, which Greek never writes so.
  '\\d[.)] ?(?=[Ά-ώ])',
  // The id that a server puts before an uploaded file's name.
  '(?=[a-f]*\\d)[\\da-f]{12,}[-_]',
].join('|');
/** "03 Greedo" is a rapper, so a bare number needs a Greek name or a longer one after it. */
const BEFORE_ARTIST = new RegExp(`^(?:${BEFORE_NAME}|\\d[.)] |0[1-9] (?=[Ά-ώ]|\\S+ \\p{L}))`, 'iu');
const BEFORE_TITLE = new RegExp(`^(?:${BEFORE_NAME}|(?:0[1-9] ){1,2}(?=\\p{L}))`, 'iu');

/** Drops a number that is a field of its own, and one that is written before a name. */
export function withoutTrackNumbers(fields: string[]): string[] {
  if (!fields.some((field) => /\d/.test(field))) return fields;
  const last = fields.length - 1;
  const isNumber = (field: string, at: number): boolean =>
    at === 0
      ? FIRST_FIELD.test(field) || (last > 1 && FIRST_OF_THREE.test(field))
      : MIDDLE_FIELD.test(field);
  return fields
    .filter((field, at) => at === last || !isNumber(field, at))
    .map((field, at, kept) =>
      field.replace(at === 0 && kept.length > 1 ? BEFORE_ARTIST : BEFORE_TITLE, ''),
    );
}
