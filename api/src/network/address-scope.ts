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
