/**
 * A `tel:` link, without any extension. The backend serves one checked number, but a catalogue
 * from an older one holds free text, which is dialled only where it plainly starts with one number.
 */
export function phoneLink(phone: string): string | undefined {
  const digits = /\+?\d[\d\s().-]*/.exec(phone)?.[0].replace(/[^+\d]/g, '') ?? '';
  return /^\+?\d{7,15}$/.test(digits) && !phone.includes('(0)') ? `tel:${digits}` : undefined;
}
