import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { logFailure } from '@/core/platform/event-log';
import { FONT_FILES } from '@/theme/fonts';
import type { ChosenAppearance } from './chosen-appearance';

// The router would hide it at its first render, and leave a blank window until the fonts load.
void preventAutoHideAsync();

/** The splash screen stays up meanwhile. A font that fails leaves the system's in use. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  const isReady = isLoaded || error !== null;
  useEffect(() => {
    if (error) logFailure('Loading the fonts', error);
    if (isReady) hide();
  }, [error, isReady]);
  return isReady;
}

/** So that the keyboard and the system's own sheets match the app. */
export function tellSystem({ themeChoice }: ChosenAppearance): void {
  Appearance.setColorScheme(themeChoice === 'system' ? 'auto' : themeChoice);
}
