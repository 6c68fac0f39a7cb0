import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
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

const drawings = new WeakMap<Glyph, JsxAST | null>();

/** Parsed once, however many tiles and rows show it. */
function drawingOf(glyph: Glyph): JsxAST | null {
  if (!drawings.has(glyph))
    drawings.set(glyph, parse(`<svg viewBox="0 0 24 24">${glyph.body}</svg>`));
  return drawings.get(glyph) ?? null;
}

export const Icon = memo(function Icon({ glyph, size = 24, color }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.icon}>
      <SvgAst
        ast={drawingOf(glyph)}
        override={{ width: size, height: size, color: color ?? colors.onSurfaceVariant }}
      />
    </View>
  );
});

// Touches land on the control, which stays the same when its icon changes.
const styles = StyleSheet.create({ icon: { pointerEvents: 'none' } });
