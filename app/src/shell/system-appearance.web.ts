import { loadAsync } from 'expo-font';
import { useState } from 'react';
import { logged } from '@/core/platform/event-log';
import { commonText } from '@/locales/common';
import { FONT_FILES } from '@/theme/fonts';
import type { ChosenAppearance } from './chosen-appearance';

/** A browser swaps a font in when it arrives, so nothing waits. */
export function useFontsReady(): boolean {
  useState(() => loadAsync(FONT_FILES).catch(logged('Loading the fonts')));
  return true;
}

export function tellSystem({ theme, language }: ChosenAppearance): void {
  document.title = commonText[language].appName;
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme.dark ? 'dark' : 'light';
}
