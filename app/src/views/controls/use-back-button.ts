import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isActive`, Android's back button and a browser's Escape key run `onBack`. */
export function useBackButton(onBack: () => void, isActive = true): void {
  useEffect(() => {
    if (!isActive || process.env.EXPO_OS === 'ios') return;
    if (process.env.EXPO_OS === 'web') {
      const onKey = ({ key }: KeyboardEvent): void => {
        if (key === 'Escape') onBack();
      };
      document.addEventListener('keyup', onKey);
      return () => document.removeEventListener('keyup', onKey);
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack, isActive]);
}
