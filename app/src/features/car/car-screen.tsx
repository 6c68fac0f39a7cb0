import closeIcon from '@iconify-icons/ic/round-close';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { carText } from '@/locales/car';
import { useText } from '@/locales/use-text';
import { CAR_COLOURS } from '@/theme/car-colours';
import { goBack } from '@/views/frame/go-back';
import { IconButton } from '@/views/controls/icon-button';
import { MobileDataStrip } from '@/views/frame/mobile-data-strip';
import { CarButtons } from './car-buttons';
import { CarDisplay } from './car-display';

/** Further than a bump in the road moves a finger. */
const SWIPE_DISTANCE = 80;

export function CarScreen(): ReactNode {
  const text = useText(carText);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // Letting go rejects once Android's activity is gone, and where a browser refused the lock.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const swipeUp = usePanGesture({
    activeOffsetY: -SWIPE_DISTANCE,
    failOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    disableReanimated: true,
    onActivate: goBack,
    testID: 'swipe-up',
  });

  return (
    <GestureHandlerRootView style={styles.page}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.page}>
        <MobileDataStrip />
        <GestureDetector gesture={swipeUp}>
          <View collapsable={false} style={styles.content} onAccessibilityEscape={goBack}>
            <View style={styles.exitRow}>
              <IconButton
                glyph={closeIcon}
                label={text.exit}
                size={56}
                iconSize={32}
                color={CAR_COLOURS.text}
                onPress={goBack}
              />
              <Text variant="titleSmall" maxFontSizeMultiplier={1.2} style={styles.hint}>
                {text.swipeHint}
              </Text>
            </View>
            <CarDisplay lines={isLandscape ? 1 : 2} />
            <CarButtons isLandscape={isLandscape} />
          </View>
        </GestureDetector>
      </SafeAreaView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: CAR_COLOURS.page },
  content: { flex: 1, paddingHorizontal: 12, paddingBottom: 12 },
  exitRow: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1, marginLeft: 8, color: CAR_COLOURS.mutedText },
});
