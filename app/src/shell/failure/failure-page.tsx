import errorIcon from '@iconify-icons/ic/round-error-outline';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { diagnosticsReport } from '@/core/platform/diagnostics';
import { diagnosticsText } from '@/locales/diagnostics';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { EmptyState } from '@/views/controls/empty-state';
import { PillButton } from '@/views/controls/pill-button';
import { useShareText } from '@/views/frame/use-share-text';

/** Its children are the ways out. It has no app bar or mini player, since either may have thrown. */
export function FailurePage({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(diagnosticsText);
  const share = useShareText();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.surface }]}>
      <ScrollView contentContainerStyle={styles.page}>
        <EmptyState glyph={errorIcon} text={text.screenFailed} detail={text.screenFailedHelp} />
        {children}
        <PillButton mode="text" label={text.share} onPress={() => share(diagnosticsReport())} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: SCREEN_MARGIN,
  },
});
