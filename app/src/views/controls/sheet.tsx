import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import closeIcon from '@iconify-icons/ic/round-close';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { READING_WIDTH } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { IconButton } from './icon-button';
import { useBackButton } from './use-back-button';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A bottom sheet, open while it is mounted. Gestures and animation load only then. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { close } = useText(commonText);
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - READING_WIDTH) / 2);
  useBackButton(onClose);

  return (
    <Portal>
      <GestureHandlerRootView
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          backdropComponent={Backdrop}
          style={[styles.sheet, { marginHorizontal, backgroundColor: colors.surfaceContainer }]}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
            <View style={styles.header}>
              <Text variant="titleLarge" role="heading" aria-level={2} style={styles.title}>
                {title}
              </Text>
              <IconButton glyph={closeIcon} label={close} onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { close } = useText(commonText);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityLabel={close}
    />
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
    paddingVertical: 12,
  },
  title: { flex: 1 },
});
