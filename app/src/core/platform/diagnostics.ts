import app from '../../../app.json';
import { describePlatform } from './describe-platform';
import { loggedEvents } from './event-log';

/** The event log as text. It is for the developers, so it is in English whatever the app speaks. */
export function diagnosticsReport(): string {
  const events = loggedEvents().map(
    ({ at, text, times }) =>
      `${new Date(at).toISOString()} ${text}${times > 1 ? ` (${times} times)` : ''}`,
  );
  return [
    `Greek Radio ${app.expo.version}`,
    describePlatform(),
    `Written ${new Date().toISOString()}`,
    '',
    events.join('\n') || 'No events since the app started.',
  ].join('\n');
}
