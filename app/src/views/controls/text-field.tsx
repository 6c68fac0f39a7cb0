import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Text, TextInput } from 'react-native-paper';
import { useAppTheme } from '@/theme/theme';

/** The look that every field shares. Paper would stop its text growing at 1.5 times. */
export const OUTLINED = {
  mode: 'outlined',
  outlineStyle: { borderRadius: 12 },
  style: { height: 52, backgroundColor: 'transparent' },
  maxFontSizeMultiplier: 2,
} as const;

interface Props extends Omit<TextInputProps, `${string}Color` | 'style'> {
  ref?: ComponentProps<typeof TextInput>['ref'];
  label: string;
  error?: string;
}

/** The label stands above: Paper's floating one is cut at large text, and is read out twice. */
export function TextField({ label, error, ...input }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
      <TextInput {...OUTLINED} {...input} aria-label={label} error={Boolean(error)} />
      {error && (
        <Text variant="bodyMedium" role="alert" aria-live="polite" style={{ color: colors.error }}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
