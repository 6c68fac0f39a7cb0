import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/max';

/** Rings nobody, which is why samples use it. */
const ALL_ZEROS = /^\+\d{1,3}(?: 0+)+$/;
const NOT_FOR_CALLS = /fax|φαξ|sms/i;
const FOR_CALLS = /tel|phone|τηλ/i;
const EXTENSION = /\s*\(?(?:εσωτ\p{L}*|εσ|ext\p{L}*)[.:\s]*(\d+)\)?/giu;

/**
 * The first number for calls in free text, in international form. Undefined where the text has
 * none that is valid, since a guess would ring a stranger.
 */
export function readPhoneNumber(text: string, country: string): string | undefined {
  if (ALL_ZEROS.test(text)) return text;
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  // The library would read what follows a comma or a semicolon as an extension.
  for (const part of text.replaceAll('(0)', '').replace(EXTENSION, ' ext. $1').split(/[,;]/)) {
    let labelStart = 0;
    for (const { number, startsAt, endsAt } of findPhoneNumbersInText(part, { defaultCountry })) {
      const note = /^\s*\(\D*\)/.exec(part.slice(endsAt))?.[0] ?? '';
      const label = part.slice(labelStart, startsAt) + note;
      if (FOR_CALLS.test(label) || !NOT_FOR_CALLS.test(label)) return number.formatInternational();
      labelStart = endsAt + note.length;
    }
  }
  return undefined;
}
