import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useAppTheme } from '@/theme/theme';

/** A Material icon, imported by itself from `@iconify-icons/ic`, so that only those in use ship. */
export interface Glyph {
  body: string;
}

interface Props {
  glyph: Glyph;
  size?: number;
  color?: string;
}

export const Icon = memo(function Icon({ glyph, size = 24, color }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <SvgXml
        xml={`<svg viewBox="0 0 24 24">${glyph.body}</svg>`}
        width={size}
        height={size}
        color={color ?? colors.onSurfaceVariant}
      />
    </View>
  );
});
