import { useFonts } from 'expo-font';
import { Appearance } from 'react-native';
import { FONT_FILES } from '@/theme/fonts';
import type { ChosenAppearance } from './chosen-appearance';

/** The splash screen stays up meanwhile. A font that fails leaves the system's in use. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}

/** So that the keyboard and the system's own sheets match the app. */
export function tellSystem({ themeChoice }: ChosenAppearance): void {
  Appearance.setColorScheme(themeChoice === 'system' ? 'auto' : themeChoice);
}
