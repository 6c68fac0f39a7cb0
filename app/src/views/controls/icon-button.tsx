import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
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
    <PaperIconButton
      icon={() => <Icon glyph={glyph} size={iconSize} color={color} />}
      iconColor={color}
      containerColor={background}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      // It is large enough already, and would take its neighbours' taps.
      hitSlop={0}
      style={[
        styles.button,
        { minWidth: size, width: size, height: size, borderRadius: size / 2 },
        disabled && styles.disabled,
        props.style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ button: { margin: 0 }, disabled: { opacity: 0.38 } });
