import { Commissioner_400Regular } from '@expo-google-fonts/commissioner/400Regular';
import { Commissioner_500Medium } from '@expo-google-fonts/commissioner/500Medium';
import { Commissioner_700Bold } from '@expo-google-fonts/commissioner/700Bold';

/** Each weight is a family of its own, so set `fontFamily` and never `fontWeight`. */
export const FONT = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  bold: 'Commissioner-Bold',
} as const;

export const FONT_FILES = {
  [FONT.regular]: Commissioner_400Regular,
  [FONT.medium]: Commissioner_500Medium,
  [FONT.bold]: Commissioner_700Bold,
};
