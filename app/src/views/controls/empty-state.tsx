import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon, type Glyph } from './icon';
import { PillButton } from './pill-button';

interface Props {
  text: string;
  detail?: string;
  glyph?: Glyph;
  action?: { label: string; run(): void };
}

/** What a list shows when it is empty or has failed, and what to do next. */
export function EmptyState({ text, detail, glyph, action }: Props): ReactNode {
  const { colors } = useAppTheme();
  const muted = [styles.text, { color: colors.onSurfaceVariant }];
  return (
    <View role="status" style={styles.box}>
      {glyph && <Icon glyph={glyph} size={48} color={colors.outline} />}
      <Text variant={detail ? 'titleMedium' : 'bodyMedium'} style={muted}>
        {text}
      </Text>
      {detail && (
        <Text variant="bodyMedium" style={muted}>
          {detail}
        </Text>
      )}
      {action && <PillButton label={action.label} onPress={action.run} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useAppTheme();
  const { loading } = useText(commonText);
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={loading}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 40 },
  text: { textAlign: 'center', maxWidth: 360 },
});
