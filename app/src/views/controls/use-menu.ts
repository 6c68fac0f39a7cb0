import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';

interface MenuItem {
  label: string;
  run(): void;
  isDestructive?: boolean;
}

/** The system's action sheet on iOS, and the library's own in our colours elsewhere. */
export function useMenu(): (title: string, items: MenuItem[]) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, dark } = useAppTheme();
  const { cancel } = useText(commonText);
  const { bottom } = useSafeAreaInsets();

  return (title, items) =>
    showActionSheetWithOptions(
      {
        title,
        options: [...items.map(({ label }) => label), cancel],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.findIndex(({ isDestructive }) => isDestructive),
        userInterfaceStyle: dark ? 'dark' : 'light',
        // Only as a modal does it answer Android's Back.
        useModal: true,
        containerStyle: { backgroundColor: colors.surfaceContainer, paddingBottom: bottom + 8 },
        titleTextStyle: { fontFamily: FONT.medium, color: colors.onSurfaceVariant },
        textStyle: { fontFamily: FONT.regular, color: colors.onSurface },
        destructiveColor: colors.error,
      },
      (index = items.length) => items[index]?.run(),
    );
}
