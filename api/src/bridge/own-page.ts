import type { IncomingHttpHeaders } from 'node:http';
import { hostOf, isLoopbackHost } from '../network/address-scope';

/** Whether a browser made this request for the page that this server serves. */
export function isFromOwnPage(headers: IncomingHttpHeaders): boolean {
  const origin = `http://${headers.host}`;
  // A site that rebinds its name to 127.0.0.1 is same-origin, but its name shows in Host.
  if (!URL.canParse(origin) || !isLoopbackHost(hostOf(origin))) return false;
  const site = headers['sec-fetch-site'];
  return site ? site === 'same-origin' : (headers.referer?.startsWith(`${origin}/`) ?? false);
}
