import { useEffect, useState } from 'react';

const SHOWN_MS = 3500;

interface Fading {
  isShown: boolean;
  show(): void;
  toggle(): void;
}

/** Full-screen controls get out of the way while `mayFade`, some seconds after the last touch. */
export function useFadingControls(mayFade: boolean): Fading {
  // A new object restarts the wait.
  const [showing, setShowing] = useState<object | undefined>({});
  if (!mayFade && !showing) setShowing({});
  useEffect(() => {
    if (!mayFade || !showing) return;
    const timer = setTimeout(() => setShowing(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [mayFade, showing]);

  return {
    isShown: showing !== undefined,
    show: () => setShowing({}),
    toggle: () => setShowing(showing ? undefined : {}),
  };
}
