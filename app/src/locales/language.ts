import type { Language } from '@greek-radio/domain/names/language';
import { getLocales, type Locale } from 'expo-localization';

/** One area's text in both languages. The compiler holds Greek to the English table's shape. */
export function defineText<Text>(en: Text, el: NoInfer<Text>): Record<Language, Text> {
  return { en, el };
}

/** The chosen language, or whichever of ours comes first among the device's. */
export function chosenLanguage(
  choice: Language | 'system',
  locales: readonly Locale[] = getLocales(),
): Language {
  if (choice !== 'system') return choice;
  const first = locales.find(({ languageCode }) => languageCode === 'el' || languageCode === 'en');
  return first?.languageCode === 'el' ? 'el' : 'en';
}
