import closeIcon from '@iconify-icons/ic/round-close';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { IconButton } from './icon-button';
import { PillButton } from './pill-button';

interface Props {
  text: string;
  action?: { label: string; run(): void };
  onDismiss?(): void;
}

/** A strip above a list. */
export function NoticeStrip({ text, action, onDismiss }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { close } = useText(commonText);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.strip, { backgroundColor: colors.secondaryContainer }]}
    >
      <Text variant="bodyMedium" style={[styles.text, { color: colors.onSecondaryContainer }]}>
        {text}
      </Text>
      {action && (
        <PillButton mode="text" label={action.label} onPress={action.run} style={styles.action} />
      )}
      {onDismiss && <IconButton glyph={closeIcon} label={close} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
  },
  text: { flex: 1, paddingVertical: 8, paddingRight: 12 },
  action: { maxWidth: '50%' },
});
