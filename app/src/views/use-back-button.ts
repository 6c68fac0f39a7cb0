import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's back button runs `onBack` instead of leaving the screen. */
export function useBackButton(onBack: () => void, isActive = true): void {
  useEffect(() => {
    if (!isActive || process.env.EXPO_OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack, isActive]);
}
