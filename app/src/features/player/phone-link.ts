/**
 * A `tel:` link for the first number in free text. Whatever follows it is left out, since the
 * digits of an extension or a second number would ring a stranger.
 */
export function phoneLink(phone: string): string | undefined {
  const digits = /\+?\d[\d\s().-]*/.exec(phone)?.[0].replace(/[^+\d]/g, '');
  return digits && `tel:${digits}`;
}
