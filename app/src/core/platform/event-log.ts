const KEPT_EVENTS = 400;
const MAX_EVENT_LENGTH = 300;
const MAX_CAUSES = 4;

/** Each pattern, with what takes its place. A path or a query can hold a token or a search. */
const PRIVATE_PARTS: [RegExp, string][] = [
  [/\b([a-z][a-z\d+.-]*:\/\/)(?:[^\s/?#]*@)?([^\s/?#;"']*)\S*/gi, '$1$2'],
  [/(\.[a-z\d]+(?::\d+)?)\/\S*|\?\S+/gi, '$1'],
  [/\b(mailto|tel|sms):\S*/gi, '$1:…'],
  [/[^\s@]+@[^\s@]+\.[^\s@]+/g, '(e-mail)'],
  [/\+?\d(?:[ ()/-]{0,2}\d){7,}/g, '(number)'],
];

export interface LoggedEvent {
  at: number;
  text: string;
  /** How often it happened in a row, so that one repeating failure can't push out the rest. */
  times: number;
}

// One log for the process, so that any layer can write to it and it outlives the screens.
const events: LoggedEvent[] = [];

/** Notes what happened. Never pass what the listener typed. */
export function logEvent(what: string): void {
  const text = PRIVATE_PARTS.reduce(
    (rest, [pattern, replacement]) => rest.replace(pattern, replacement),
    what.slice(0, 4 * MAX_EVENT_LENGTH).replace(/\s+/g, ' '),
  ).slice(0, MAX_EVENT_LENGTH);
  const last = events.at(-1);
  if (last?.text === text) last.times += 1;
  else if (events.push({ at: Date.now(), text, times: 1 }) > KEPT_EVENTS) events.shift();
}

/** Notes an error that goes no further. `doing` reads like "Saving the favourites". */
export function logFailure(doing: string, error: unknown): void {
  logEvent(`${doing} failed: ${describeError(error)}`);
}

/** For `catch`: logs the error, and gives `fallback` in its place. */
export function logged<Fallback = undefined>(
  doing: string,
  fallback?: Fallback,
): (error: unknown) => Fallback {
  return (error) => {
    logFailure(doing, error);
    return fallback as Fallback;
  };
}

/** The latest events, oldest first. */
export function loggedEvents(): readonly LoggedEvent[] {
  return events;
}

/** An error's message, with those of its causes that add to it. */
export function describeError(error: unknown): string {
  const messages: string[] = [];
  let link = error;
  for (let depth = 0; link !== undefined && depth < MAX_CAUSES; depth++) {
    const { message, cause } = Object(link) as Partial<Error>;
    const text = message || String(link);
    if (!messages.some((earlier) => earlier.includes(text))) messages.push(text);
    link = cause;
  }
  return messages.join(', because: ') || 'no cause was given';
}
