import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { rememberControl, type TappedView } from './remember-control';

/** From one tap's end to the next one's start, as Android counts a double tap. */
const DOUBLE_TAP_MS = 300;
/** A finger that lands further off has moved on purpose. */
const DOUBLE_TAP_REACH = 40;

type Touch = Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY' | 'timestamp'>;

const isNear = (a: Touch, b: Touch): boolean =>
  Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= DOUBLE_TAP_REACH;
const scrolls = ({ tagName }: TappedView): boolean => tagName.endsWith('ScrollView');

/** A touch lands on the innermost view. The lines of one control's text count as one. */
function viewUnder({ target }: GestureResponderEvent): TappedView | null {
  if (typeof target !== 'object') return null;
  return target.tagName === 'RN:Paragraph' ? target.parentElement : target;
}

function createHandlers(): ViewProps {
  let isSameControl: ((view: TappedView) => boolean) | undefined;
  let start: Touch | undefined;
  let tapEnd: Touch | undefined;

  return {
    // The outermost view is asked first, and a touch that it takes reaches no control.
    onStartShouldSetResponderCapture(event) {
      const view = viewUnder(event);
      start = event.nativeEvent;
      // The touches' own times, since the first tap's work can hold up the second's event.
      const isRepeat =
        tapEnd && start.timestamp - tapEnd.timestamp <= DOUBLE_TAP_MS && isNear(tapEnd, start);
      tapEnd = undefined;
      if (!view) return false;
      if (isRepeat && isSameControl?.(view) === false) return true;
      isSameControl = rememberControl(view, scrolls);
      return false;
    },
    onTouchEndCapture({ nativeEvent: end }) {
      tapEnd = start && isNear(start, end) ? end : undefined;
    },
  };
}

/**
 * A tap can shift a list or change the screen, which puts another control under the finger. So the
 * second half of a double tap counts only on the control that took the first.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [handlers] = useState(createHandlers);
  return (
    <View style={styles.fill} {...handlers}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
