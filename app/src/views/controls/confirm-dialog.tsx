import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { useAppTheme } from '@/theme/theme';
import { PillButton } from './pill-button';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/**
 * A question, open while it is mounted. Children, such as a field, go under the message. Paper's
 * dialog would leave the focus on the screen behind it, and not move out of the keyboard's way.
 */
export function ConfirmDialog(props: Props): ReactNode {
  const { title, message, confirmLabel, cancelLabel, onConfirm, onCancel, children } = props;
  const { colors } = useAppTheme();
  const { cancel } = useText(commonText);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.dialog, { backgroundColor: colors.surfaceContainer }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="headlineSmall" role="heading" aria-level={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {message && <Text variant="bodyMedium">{message}</Text>}
          {children}
          <View style={styles.actions}>
            <PillButton mode="text" label={cancelLabel ?? cancel} onPress={onCancel} />
            <PillButton label={confirmLabel} onPress={onConfirm} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { flexGrow: 0, width: '88%', maxWidth: 420, marginVertical: 24, borderRadius: 28 },
  content: { padding: 24, gap: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
