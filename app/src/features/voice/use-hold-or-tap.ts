import { useRef, useState } from 'react';
import type { PressableProps } from 'react-native';

/** A press shorter than this is a tap. */
const HOLD_MS = 500;

interface HoldOrTap {
  isHeld: boolean;
  handlers: Pick<PressableProps, 'onPressIn' | 'onPressOut' | 'onPress' | 'onLongPress'>;
}

/** Runs while a button is held, or from one tap to the next, which is all a screen reader can do. */
export function useHoldOrTap(isRunning: boolean, start: () => void, stop: () => void): HoldOrTap {
  const [isHeld, setHeld] = useState(false);
  const press = useRef({ isDown: false, didStart: false, changedAt: 0 });

  return {
    isHeld,
    handlers: {
      onPressIn() {
        press.current = { isDown: true, didStart: !isRunning, changedAt: Date.now() };
        setHeld(!isRunning);
        if (!isRunning) start();
      },
      onPressOut() {
        const { didStart, changedAt } = press.current;
        press.current = { isDown: false, didStart, changedAt: Date.now() };
        setHeld(false);
        if (!didStart || Date.now() - changedAt >= HOLD_MS) stop();
      },
      // A screen reader's tap can arrive alone, with no press in or out around it.
      onPress() {
        const { isDown, changedAt } = press.current;
        if (isDown || Date.now() - changedAt < HOLD_MS) return;
        if (isRunning) stop();
        else start();
      },
      // Having a handler keeps a touch browser's own menu away.
      onLongPress: () => undefined,
    },
  };
}
