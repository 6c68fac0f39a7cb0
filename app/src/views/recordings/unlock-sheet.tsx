import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import type { PurchaseOutcome, RestoreOutcome } from '@/core/unlock/billing';
import { useServices } from '@/core/use-services';
import { unlockText } from '@/locales/unlock';
import { useText } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { PillButton } from '@/views/controls/pill-button';
import { Sheet } from '@/views/controls/sheet';

type Outcome = PurchaseOutcome | RestoreOutcome;

/** Open while it is mounted. It asks to be closed once the unlock has worked. */
export function UnlockSheet({ onClose }: { onClose(): void }): ReactNode {
  const { unlock } = useServices();
  const { isUnlocked, isBusy } = useStore(unlock.store);
  const { colors } = useAppTheme();
  const text = useText(unlockText);
  const [outcome, setOutcome] = useState<Outcome>();
  useEffect(() => {
    if (isUnlocked) onClose();
  }, [isUnlocked, onClose]);

  const report = (pending: Promise<Outcome>): void => {
    setOutcome(undefined);
    void pending.then(setOutcome);
  };

  return (
    <Sheet title={text.title} onClose={onClose}>
      <View aria-busy={isBusy} style={styles.content}>
        <Text variant="bodyLarge">{text.pitch}</Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {text.noCharge}
        </Text>
        {outcome && (
          <Text
            variant="bodyMedium"
            role="alert"
            aria-live="polite"
            style={outcome === 'failed' && { color: colors.error }}
          >
            {text.outcomes[outcome]}
          </Text>
        )}
        <PillButton
          label={text.unlock}
          disabled={isBusy}
          onPress={() => report(unlock.purchase())}
        />
        <PillButton
          mode="text"
          label={text.restore}
          disabled={isBusy}
          onPress={() => report(unlock.restore())}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, gap: 12 },
});
