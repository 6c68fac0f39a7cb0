import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { USAGE_PERIODS } from '@/core/usage/usage-log';
import { logFailure } from '@/core/platform/event-log';
import { useServices } from '@/core/use-services';
import { usageText } from '@/locales/usage';
import { useText } from '@/locales/use-text';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { ConfirmDialog } from '@/views/controls/confirm-dialog';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { PillButton } from '@/views/controls/pill-button';
import { Screen } from '@/views/frame/screen';
import { UsageTable } from './usage-table';

const REFRESH_MS = 2000;

export function DataUsageScreen(): ReactNode {
  return (
    <Screen kind="page-with-player" title={useText(usageText).title}>
      <Totals />
    </Screen>
  );
}

function Totals(): ReactNode {
  const { usageCounter, toasts } = useServices();
  const { colors } = useAppTheme();
  const text = useText(usageText);
  const [isAsking, setAsking] = useState(false);
  const {
    data: totals,
    errorUpdateCount,
    refetch,
  } = useQuery({
    queryKey: ['usage'],
    queryFn: () => usageCounter.totals(),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  // Not `isError`, which each refresh clears for a moment.
  if (!totals)
    return errorUpdateCount > 0 ? <EmptyState text={text.unreadable} /> : <LoadingState />;

  const reset = async (): Promise<void> => {
    setAsking(false);
    await usageCounter.reset().catch((error: unknown) => {
      logFailure('Resetting the data usage', error);
      toasts.show({ text: text.resetFailed });
    });
    await refetch();
  };

  return (
    <ScrollView contentContainerStyle={styles.page}>
      {USAGE_PERIODS.map((period) => (
        <UsageTable key={period} period={period} totals={totals} />
      ))}
      <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
        {text.estimates}
      </Text>
      <PillButton
        mode="tonal"
        label={text.reset}
        onPress={() => setAsking(true)}
        style={styles.reset}
      />
      {isAsking && (
        <ConfirmDialog
          title={text.resetQuestion}
          message={text.resetWarning}
          confirmLabel={text.reset}
          onConfirm={reset}
          onCancel={() => setAsking(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...READING_COLUMN, padding: SCREEN_MARGIN, gap: 16 },
  reset: { alignSelf: 'flex-start' },
});
