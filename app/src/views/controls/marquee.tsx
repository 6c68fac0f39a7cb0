import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, type TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '@/theme/theme';

const REST_MS = 2000;
const MS_PER_POINT = 33;

interface Props {
  children: string;
  style?: TextStyle;
}

/** One line that slides only when it overflows, and never under reduced motion. */
export function Marquee({ children, style }: Props): ReactNode {
  const [offset] = useState(() => new Animated.Value(0));
  const [boxWidth, setBoxWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  // Paper sets the scale to 0 when the system asks for reduced motion.
  const isStill = useAppTheme().animation.scale === 0;
  const overflow = useIsFocused() && boxWidth > 0 ? textWidth - boxWidth : 0;

  useEffect(() => {
    if (isStill || overflow < 1) return;
    const duration = overflow * MS_PER_POINT + 2 * REST_MS;
    const rest = REST_MS / duration;
    // The rests are part of the curve, so that the whole loop runs off the JavaScript thread.
    const easing = (time: number): number =>
      Math.min(1, Math.max(0, (time - rest) / (1 - 2 * rest)));
    const useNativeDriver = process.env.EXPO_OS !== 'web';
    const slide = Animated.loop(
      Animated.timing(offset, {
        toValue: -overflow,
        duration,
        easing,
        useNativeDriver,
        isInteraction: false,
      }),
    );
    slide.start();
    return () => {
      slide.stop();
      offset.setValue(0);
    };
  }, [children, isStill, offset, overflow]);

  const line = (
    <Text variant="bodySmall" numberOfLines={1} style={style}>
      {children}
    </Text>
  );
  if (isStill) return line;
  return (
    <ScrollView
      horizontal
      scrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setBoxWidth(nativeEvent.layout.width)}
      onContentSizeChange={setTextWidth}
      style={styles.box}
    >
      <Animated.View style={{ transform: [{ translateX: offset }] }}>{line}</Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 0, pointerEvents: 'none' } });
