/** A signal that aborts with its parent, or sooner by itself. Hermes lacks `AbortSignal.any`. */
export function linkAbort(parent: AbortSignal): { signal: AbortSignal; abort: () => void } {
  const controller = new AbortController();
  const abort = (): void => {
    parent.removeEventListener('abort', abort);
    controller.abort();
  };
  if (parent.aborted) abort();
  else parent.addEventListener('abort', abort);
  return { signal: controller.signal, abort };
}
