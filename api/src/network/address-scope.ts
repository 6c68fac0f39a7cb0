import ipaddr from 'ipaddr.js';

/** The kind of network that an IP address or `localhost` is in; undefined for any other name. */
function rangeOf(host: string): string | undefined {
  const bare = host.toLowerCase().replace(/^\[|\]$|\.$/g, '');
  if (bare === 'localhost') return 'loopback';
  return ipaddr.isValid(bare) ? ipaddr.process(bare).range() : undefined;
}

export function isLoopbackHost(host: string): boolean {
  return rangeOf(host) === 'loopback';
}

/** True for `localhost` and any IP address that is not on the public internet. */
export function isPrivateHost(host: string): boolean {
  const range = rangeOf(host);
  return range !== undefined && range !== 'unicast';
}

/** A URL's host as sockets and resolvers take it: no port, no IPv6 brackets. */
export function hostOf(url: string): string {
  return new URL(url).hostname.replace(/^\[|\]$/g, '');
}
