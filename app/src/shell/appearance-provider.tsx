import { useLocales } from 'expo-localization';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { chosenLanguage } from '@/locales/language';
import { LanguageContext } from '@/locales/use-text';
import { themes } from '@/theme/theme';
import { tellSystem, useFontsReady } from './system-appearance';

/** The colour scheme, language and fonts, from the settings or else the device. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const { settings } = useServices();
  const themeChoice = useStore(settings.store, (values) => values.theme);
  const languageChoice = useStore(settings.store, (values) => values.language);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[themeChoice === 'system' ? systemScheme : themeChoice];
  const language = chosenLanguage(languageChoice, useLocales());
  const areFontsReady = useFontsReady();
  useEffect(() => tellSystem({ themeChoice, theme, language }), [themeChoice, theme, language]);

  return (
    <LanguageContext value={language}>
      <PaperProvider theme={theme}>{areFontsReady && children}</PaperProvider>
    </LanguageContext>
  );
}
