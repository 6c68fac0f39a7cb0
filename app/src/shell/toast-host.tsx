import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { READING_WIDTH, SCREEN_MARGIN, SHORT_SCREEN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { PillButton } from '@/views/controls/pill-button';

const SHOWN_MS = 7000;
/** Clear of the mini player over the tab bar, and of Now Playing's controls. */
const HIGH = 196;
/** Clear of the mini player alone, and of both bars in their compact form. */
const LOW = 112;

function useClearance(): number {
  const [screen] = useSegments();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  return screen === 'now-playing' || (screen === '(tabs)' && !isShort) ? HIGH : LOW;
}

export function ToastHost(): ReactNode {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const clearance = useClearance();
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (process.env.EXPO_OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => toasts.dismiss(), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);
  if (!toast) return null;

  const { text, action } = toast;
  return (
    <View style={[styles.layer, { bottom: bottom + clearance }]}>
      <View
        role="alert"
        aria-live="polite"
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="bodyMedium" style={[styles.text, { color: colors.inverseOnSurface }]}>
          {text}
        </Text>
        {action && (
          <PillButton
            mode="text"
            label={action.label}
            tint={{ button: 'transparent', onButton: colors.inversePrimary }}
            onPress={() => {
              toasts.dismiss();
              action.run();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 8,
    right: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: READING_WIDTH,
    minHeight: TOUCH_TARGET,
    borderRadius: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    pointerEvents: 'box-none',
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingVertical: 12,
    paddingRight: 12,
    pointerEvents: 'none',
  },
});
