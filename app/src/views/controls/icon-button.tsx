import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/theme/sizes';
import { Icon, type Glyph } from './icon';

export interface IconButtonProps {
  glyph: Glyph;
  label: string;
  onPress(): void;
  size?: number;
  iconSize?: number;
  color?: string;
  background?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    glyph,
    label,
    onPress,
    size = TOUCH_TARGET,
    iconSize,
    color,
    background,
    disabled,
  } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { minWidth: size, height: size, borderRadius: size / 2, backgroundColor: background },
        pressed && (background ? styles.pressedFilled : styles.pressed),
        disabled && styles.disabled,
        props.style,
      ]}
    >
      <Icon glyph={glyph} size={iconSize} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: 'rgba(128, 140, 160, 0.24)' },
  pressedFilled: { opacity: 0.7 },
  disabled: { opacity: 0.38 },
});
