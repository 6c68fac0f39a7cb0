import { useEffect, type ReactNode } from 'react';
import { logged } from '@/core/platform/event-log';
import type { FullScreenModeProps } from './full-screen-mode';

/** Asks for the browser's full screen. Where that is refused, the player still fills the page. */
export function FullScreenMode({ isAskedFor, onExit }: FullScreenModeProps): ReactNode {
  useEffect(() => {
    if (!isAskedFor || !document.fullscreenEnabled) return;
    const noteChange = (): void => void (document.fullscreenElement || onExit());
    document.addEventListener('fullscreenchange', noteChange);
    document.documentElement.requestFullscreen().catch(logged('Entering full screen'));
    return () => {
      document.removeEventListener('fullscreenchange', noteChange);
      if (document.fullscreenElement)
        document.exitFullscreen().catch(logged('Leaving full screen'));
    };
  }, [isAskedFor, onExit]);
  return null;
}
