import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { SHORT_SCREEN } from '@/theme/sizes';

export interface FullScreen {
  isOn: boolean;
  isAskedFor: boolean;
  enter(): void;
  exit(): void;
}

/** A phone on its side shows an open player at full screen, until the viewer says otherwise. */
export function useFullScreen(isPlayerOpen: boolean): FullScreen {
  const { width, height } = useWindowDimensions();
  const isOnItsSide = height < SHORT_SCREEN && width > height * 1.3;
  const [choice, setChoice] = useState<'on' | 'off'>();
  if (choice && (!isPlayerOpen || (choice === 'off' && !isOnItsSide))) setChoice(undefined);

  const isOn = isPlayerOpen && (choice ? choice === 'on' : isOnItsSide);
  const exit = useCallback(() => setChoice('off'), []);
  return useMemo(
    () => ({ isOn, isAskedFor: choice === 'on', enter: () => setChoice('on'), exit }),
    [choice, exit, isOn],
  );
}
