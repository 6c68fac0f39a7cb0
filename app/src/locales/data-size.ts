import type { Language } from '@greek-radio/domain/names/language';

const DECIMAL_MARK: Record<Language, string> = { en: '.', el: ',' };

/** In decimal units, as carriers bill: a megabyte is 1,000,000 bytes. */
export function dataSize(bytes: number, language: Language): string {
  const megabytes = bytes / 1e6;
  const [amount, unit] = megabytes < 999.95 ? [megabytes, 'MB'] : [megabytes / 1000, 'GB'];
  const digits = amount.toFixed(amount < 99.995 ? 2 : 1);
  return `${digits.replace('.', DECIMAL_MARK[language])} ${unit}`;
}
