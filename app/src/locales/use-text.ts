import type { Language } from '@greek-radio/domain/names/language';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useText<Text>(table: Record<Language, Text>): Text {
  return table[useLanguage()];
}
