import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { dataSize } from '@/locales/data-size';
import { usageText } from '@/locales/usage';
import { useLanguage, useText } from '@/locales/use-text';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

/** This session's bytes and the network type. It opens Data usage. */
export function DataMeter(): ReactNode {
  const { sessionMeter, network } = useServices();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const text = useText(usageText);
  const size = useStore(sessionMeter.store, ({ session }) =>
    dataSize(session?.bytes ?? 0, language),
  );
  const kind = useStore(network.store, (state) => (state.online ? state.kind : 'none'));
  const reading = `${text.meter(size)} · ${text.meterNetworks[kind]}`;

  return (
    <Pressable
      role="button"
      aria-label={`${text.title}: ${reading}`}
      onPress={() => router.navigate('/data-usage')}
      style={({ pressed }) => [styles.meter, pressed && styles.pressed]}
    >
      <Text variant="bodySmall" style={[styles.text, { color: colors.onSurfaceVariant }]}>
        {reading}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the gaps around one small line, to leave the artwork its room.
  meter: {
    minHeight: TOUCH_TARGET,
    marginTop: -16,
    marginBottom: -4,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
  pressed: { opacity: 0.6 },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
