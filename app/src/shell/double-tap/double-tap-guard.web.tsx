import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { rememberControl, type TappedView } from './remember-control';

const scrolls = (view: TappedView): boolean =>
  getComputedStyle(view as Element).overflow.includes('auto');

/** A browser counts the clicks of a double click itself, and presses by them, not by touches. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  useEffect(() => {
    let isSameControl: ((view: TappedView) => boolean) | null = null;
    const guard = (event: MouseEvent): void => {
      const control = (event.target as Element).closest('[tabindex]');
      if (event.detail < 2) isSameControl = control && rememberControl(control, scrolls);
      else if (control && !isSameControl?.(control)) event.stopPropagation();
    };
    const listening = new AbortController();
    // A button that is held, like the microphone's, acts before the click.
    for (const type of ['mousedown', 'click'] as const) {
      document.addEventListener(type, guard, { capture: true, signal: listening.signal });
    }
    return () => listening.abort();
  }, []);
  return children;
}
