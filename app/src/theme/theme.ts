import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { FONT } from './fonts';

const LIGHT = {
  primary: '#0D5EAF',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5E4FF',
  onPrimaryContainer: '#001C3B',
  secondary: '#4F6079',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#DCE6F5',
  onSecondaryContainer: '#101C2B',
  tertiary: '#A5452A',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FFDBD1',
  onTertiaryContainer: '#3B0900',
  surface: '#FBFCFF',
  surfaceContainer: '#EBF1F9',
  surfaceVariant: '#DFE5F0',
  onSurface: '#181C22',
  onSurfaceVariant: '#424A56',
  outline: '#727A87',
  outlineVariant: '#C2CAD7',
  inverseSurface: '#2A313B',
  inverseOnSurface: '#EEF1F8',
  inversePrimary: '#A6C8FF',
};

const DARK: typeof LIGHT = {
  primary: '#A6C8FF',
  onPrimary: '#00315F',
  primaryContainer: '#004786',
  onPrimaryContainer: '#D5E4FF',
  secondary: '#B7C8E1',
  onSecondary: '#213248',
  secondaryContainer: '#2C3A4E',
  onSecondaryContainer: '#DCE6F5',
  tertiary: '#FFB59F',
  onTertiary: '#5F1600',
  tertiaryContainer: '#842D14',
  onTertiaryContainer: '#FFDBD1',
  surface: '#10151D',
  surfaceContainer: '#1A2230',
  surfaceVariant: '#2E3847',
  onSurface: '#E1E6EF',
  onSurfaceVariant: '#C0C8D6',
  outline: '#8B93A1',
  outlineVariant: '#424A56',
  inverseSurface: '#E1E6EF',
  inverseOnSurface: '#2A313B',
  inversePrimary: '#0D5EAF',
};

export type AppTheme = MD3Theme & { colors: typeof LIGHT };

function buildTheme(base: MD3Theme, roles: typeof LIGHT): AppTheme {
  const fonts = Object.entries(base.fonts).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily: font.fontWeight === '500' ? FONT.medium : FONT.regular,
      fontWeight: 'normal',
    },
  ]);
  const raised = roles.surfaceContainer;
  return {
    ...base,
    fonts: Object.fromEntries(fonts) as MD3Theme['fonts'],
    colors: {
      ...base.colors,
      ...roles,
      background: roles.surface,
      onBackground: roles.onSurface,
      backdrop: 'rgba(8, 14, 24, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const themes = {
  light: buildTheme(MD3LightTheme, LIGHT),
  dark: buildTheme(MD3DarkTheme, DARK),
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
