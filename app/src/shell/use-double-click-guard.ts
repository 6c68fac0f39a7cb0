import { useEffect } from 'react';

/**
 * A browser swaps screens with no transition, so the second half of a double click would press
 * whatever has just appeared under the pointer. It counts only on the button that took the first.
 */
export function useDoubleClickGuard(): void {
  useEffect(() => {
    if (process.env.EXPO_OS !== 'web') return;
    let first: Element | null = null;
    const guard = (click: MouseEvent): void => {
      const control = (click.target as Element).closest('[tabindex]');
      if (click.detail < 2) first = control;
      else if (control !== first) click.stopPropagation();
    };
    document.addEventListener('click', guard, true);
    return () => document.removeEventListener('click', guard, true);
  }, []);
}
