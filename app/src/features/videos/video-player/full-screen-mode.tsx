import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

export interface FullScreenModeProps {
  isOn: boolean;
  /** The viewer pressed the button, and did not just turn the phone. */
  isAskedFor: boolean;
  onExit(): void;
}

/** Takes the system's bars away, and turns the screen when asked to. */
export function FullScreenMode({ isOn, isAskedFor, onExit }: FullScreenModeProps): ReactNode {
  useEffect(() => {
    if (!isOn) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onExit();
      return true;
    });
    return () => back.remove();
  }, [isOn, onExit]);

  return (
    <>
      {isOn && <StatusBar hidden />}
      <Stack.Screen
        options={{
          orientation: isAskedFor ? 'landscape' : 'default',
          navigationBarHidden: isOn,
          autoHideHomeIndicator: isOn,
          // On iOS a swipe anywhere can mean "back", which would take a drag on the seek bar.
          fullScreenGestureEnabled: false,
          gestureEnabled: !isOn,
        }}
      />
    </>
  );
}
