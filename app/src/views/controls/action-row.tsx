import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useAppTheme } from '@/theme/theme';
import { Icon, type Glyph } from './icon';

interface Props {
  glyph: Glyph;
  title: string;
  summary?: string;
  /** Without it the row can't be pressed. */
  onPress?(): void;
  /** Makes the whole row a switch. */
  isOn?: boolean;
  isBusy?: boolean;
}

/** A flat row of an icon, a title and a summary, as in Settings. */
export function ActionRow({ glyph, title, summary, onPress, isOn, isBusy }: Props): ReactNode {
  const { colors } = useAppTheme();
  const content = (
    <>
      <Icon glyph={glyph} color={colors.onSurface} />
      <View style={styles.text}>
        <Text variant="bodyLarge">{title}</Text>
        {summary && (
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {summary}
          </Text>
        )}
      </View>
      {isOn !== undefined && <SwitchMark isOn={isOn} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <TouchableRipple
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.row, isBusy && styles.busy]}
    >
      {content}
    </TouchableRipple>
  );
}

/** Only a picture: a real switch here would be a second control inside the first. */
function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const track = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumb = { backgroundColor: isOn ? colors.onPrimary : colors.outline };
  return (
    <View style={[styles.track, track]}>
      <View style={[isOn ? styles.thumbOn : styles.thumbOff, thumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 20,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  busy: { opacity: 0.5 },
  track: {
    marginLeft: -8,
    marginRight: -4,
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    justifyContent: 'center',
  },
  thumbOn: { width: 24, height: 24, borderRadius: 12, marginLeft: 22 },
  thumbOff: { width: 16, height: 16, borderRadius: 8, marginLeft: 6 },
});
