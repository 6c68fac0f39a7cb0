import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon, type Glyph } from './icon';

interface Props {
  label: string;
  onPress(): void;
  glyph?: Glyph;
  mode?: 'filled' | 'tonal' | 'text';
  /** In place of the mode's colours. */
  tint?: { button: string; onButton: string };
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Material's button at a 48 target, with a label that wraps where Paper's would be cut. */
export function PillButton(props: Props): ReactNode {
  const { label, onPress, glyph, mode = 'filled', tint, disabled, style } = props;
  const { colors } = useAppTheme();
  const { button, onButton } =
    tint ??
    {
      filled: { button: colors.primary, onButton: colors.onPrimary },
      tonal: { button: colors.secondaryContainer, onButton: colors.onSecondaryContainer },
      text: { button: 'transparent', onButton: colors.primary },
    }[mode];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      // The ripple is a faint wash of this colour.
      theme={{ colors: { onSurface: onButton } }}
      onPress={() => onPress()}
      style={[
        styles.button,
        mode === 'text' && styles.textButton,
        { backgroundColor: button },
        disabled && styles.disabled,
        style,
      ]}
    >
      <>
        {glyph && <Icon glyph={glyph} size={20} color={onButton} />}
        <Text variant="labelLarge" style={[styles.label, { color: onButton }]}>
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: 20,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  disabled: { opacity: 0.38 },
  textButton: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});
