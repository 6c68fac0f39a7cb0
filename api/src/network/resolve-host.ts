import { lookup, Resolver } from 'node:dns/promises';
import { LRUCache } from 'lru-cache';

export type ResolveHost = (host: string) => Promise<string[]>;

const dns = new Resolver({ timeout: 2000, tries: 2 });

/**
 * Asks DNS directly first. The system's resolver runs two look-ups at a time, so two dead
 * domains would hold up every other station; it is left the names that only it may know.
 */
async function resolveAfresh(host: string): Promise<string[]> {
  if (host !== 'localhost') {
    const answers = await Promise.allSettled([dns.resolve4(host), dns.resolve6(host)]);
    const found = answers.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value : []));
    if (found.length > 0) return found;
  }
  return (await lookup(host, { all: true })).map(({ address }) => address);
}

const known = new LRUCache<string, string[]>({
  max: 5000,
  ttl: 120_000,
  fetchMethod: resolveAfresh,
});

export const resolveHost: ResolveHost = (host) => known.forceFetch(host);
