import { useFocusEffect, useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useCallback, useEffect, useState, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { createStore } from 'zustand';
import type { FullScreen } from './use-full-screen';

interface StagePlace {
  /** Absent while no screen stands still with room for the picture. */
  frame?: { left: number; top: number; width: number; height: number };
  fullScreen?: FullScreen;
}

/** Where the screen in front wants the picture, which is drawn above all screens. */
export const stagePlace = createStore<StagePlace>(() => ({}));

/** The picture can't slide with a screen, so it stands aside until the screen is still. */
function useIsSliding(): boolean {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const [isSliding, setSliding] = useState(false);
  useEffect(() => {
    const stops = [
      navigation.addListener('transitionStart', () => setSliding(true)),
      navigation.addListener('transitionEnd', () => setSliding(false)),
      // A swipe back that is let go of on iOS ends with this alone.
      navigation.addListener('gestureCancel', () => setSliding(false)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return isSliding;
}

/** Lays the picture over a view. Call `measure` whenever that may have moved. */
export function useStageRoom(
  roomRef: RefObject<ComponentRef<typeof View> | null>,
  fullScreen: FullScreen,
): { isSliding: boolean; measure(): void } {
  const [frame, setFrame] = useState<StagePlace['frame']>();
  const isSliding = useIsSliding();
  const measure = useCallback(() => {
    roomRef.current?.measure((_x, _y, width, height, left, top) => {
      // A browser gives a screen that is covered no size.
      if (width > 0) setFrame({ left, top, width, height });
    });
  }, [roomRef]);

  useFocusEffect(measure);
  useFocusEffect(
    useCallback(() => {
      const mine = { frame: isSliding ? undefined : frame, fullScreen };
      stagePlace.setState(mine, true);
      return () => void (stagePlace.getState() === mine && stagePlace.setState({}, true));
    }, [frame, fullScreen, isSliding]),
  );
  return { isSliding, measure };
}
