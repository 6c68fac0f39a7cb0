/**
 * The time in milliseconds, which never runs back when the phone's clock is set. Unlike
 * `performance.now` it counts the time that the phone slept.
 */
export function steadyClock(): () => number {
  let last = Date.now();
  let lostMs = 0;
  return () => {
    const now = Date.now();
    lostMs += Math.max(0, last - now);
    last = now;
    return now + lostMs;
  };
}
