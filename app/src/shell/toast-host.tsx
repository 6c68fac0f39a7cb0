import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { Snackbar, Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { READING_WIDTH, SHORT_SCREEN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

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
    <Snackbar
      visible
      role="alert"
      // Paper's timer would not start again when one toast follows another.
      duration={Infinity}
      // The action may have shown a toast of its own.
      onDismiss={() => toasts.store.getState().toast === toast && toasts.dismiss()}
      action={
        action && { label: action.label, onPress: () => action.run(), contentStyle: styles.action }
      }
      wrapperStyle={[styles.layer, { bottom: clearance }]}
      style={styles.toast}
      contentStyle={styles.text}
    >
      <Text variant="bodyMedium" style={{ color: colors.inverseOnSurface }}>
        {text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  layer: { maxWidth: READING_WIDTH, alignSelf: 'center' },
  // With large text the action moves under the message.
  toast: { marginBottom: 0, borderRadius: 8, flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flexBasis: 132, pointerEvents: 'none' },
  action: { minHeight: TOUCH_TARGET },
});
