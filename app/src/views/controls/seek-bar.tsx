import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from 'react-native-paper';
import { useText } from '@/locales/use-text';
import { seekBarText } from '@/locales/seek-bar';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { formatDuration } from '@/locales/format-duration';

const THUMB = 14;
const STEPS: Record<string, number> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  position: number;
  duration: number;
  label: string;
  onSeek(seconds: number): void;
  /** How far an arrow key or a screen reader's swipe moves it. */
  stepSeconds?: number;
}

/** A track between the time gone and the whole length, all in seconds. */
export function SeekBar({ position, duration, label, onSeek, stepSeconds = 5 }: Props): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(seekBarText);
  const [dragged, setDragged] = useState<number>();
  const track = useRef({ left: 0, width: 1 });
  const shown = dragged ?? position;
  const percent = `${duration ? Math.min(100, (shown / duration) * 100) : 0}%` as const;

  const secondsAt = ({ nativeEvent }: GestureResponderEvent): number => {
    const { left, width } = track.current;
    return Math.min(1, Math.max(0, (nativeEvent.pageX - left) / width)) * duration;
  };
  const step = (cause: string): void => {
    if (STEPS[cause])
      onSeek(Math.min(duration, Math.max(0, position + STEPS[cause] * stepSeconds)));
  };
  const time = (seconds: number): ReactNode => (
    <Text
      variant="labelMedium"
      maxFontSizeMultiplier={1.5}
      aria-hidden
      style={[styles.time, { color: colors.onSurfaceVariant }]}
    >
      {formatDuration(seconds)}
    </Text>
  );

  return (
    <View style={styles.row}>
      {time(shown)}
      <View
        accessible
        focusable
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(Math.min(shown, duration))}
        aria-valuetext={text.spokenPosition(formatDuration(shown), formatDuration(duration))}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
        onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => duration > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDragged(secondsAt(event));
        }}
        onResponderMove={(event) => setDragged(secondsAt(event))}
        onResponderTerminate={() => setDragged(undefined)}
        onResponderRelease={(event) => {
          onSeek(secondsAt(event));
          setDragged(undefined);
        }}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
          <View style={[styles.track, { width: percent, backgroundColor: colors.primary }]} />
          <View
            style={[
              styles.thumb,
              { left: percent, backgroundColor: colors.primary },
              dragged !== undefined && styles.held,
            ]}
          />
        </View>
      </View>
      {time(duration)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  time: { fontVariant: ['tabular-nums'], minWidth: 28 },
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  // A touch has to land on the target itself, which is what `locationX` is measured from.
  track: { height: 4, borderRadius: 2, pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB / 2,
    marginLeft: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
  },
  held: { transform: [{ scale: 1.4 }] },
});
