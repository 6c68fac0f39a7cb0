import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT } from '@/theme/fonts';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';

interface Props extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string;
}

/** An outlined field, with its label above and its error below. */
export function TextField({ label, error, onBlur, ...input }: Props): ReactNode {
  const { colors } = useAppTheme();
  const [isFocused, setFocused] = useState(false);
  const borderColor = error ? colors.error : isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
        {label}
      </Text>
      <TextInput
        {...input}
        aria-label={label}
        placeholderTextColor={colors.onSurfaceVariant}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { borderColor, color: colors.onSurface }]}
      />
      {error && (
        <Text variant="bodyMedium" role="alert" aria-live="polite" style={{ color: colors.error }}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  // The border shows the focus, in place of a browser's own ring.
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 12,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
