import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '@/theme/theme';

/** A label over rows, with a line between each row and the next. */
export function SettingsGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View>
      <Text
        variant="titleSmall"
        role="heading"
        aria-level={2}
        style={[styles.label, { color: colors.onSurfaceVariant }]}
      >
        {label}
      </Text>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outline }]} />}
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 20, paddingTop: 16, paddingBottom: 4 },
  divider: { height: 1, opacity: 0.2 },
});
