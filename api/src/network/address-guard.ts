import { isIP } from 'node:net';
import { StreamError } from '@greek-radio/domain/stream/stream-error';
import { hostOf, isPrivateHost } from './address-scope';
import { resolveHost, type ResolveHost } from './resolve-host';

/**
 * Keeps a public address from leading to a private one, by redirect, playlist or DNS.
 * One guard follows one listed address through all its hops.
 */
export class AddressGuard {
  private onlyPrivateSoFar: boolean;

  constructor(
    listedUrl: string,
    private readonly resolve: ResolveHost = resolveHost,
  ) {
    this.onlyPrivateSoFar = isPrivateHost(hostOf(listedUrl));
  }

  /** The IP addresses at which `url` may be reached. Connect to these, never to the name again. */
  async admit(url: string): Promise<string[]> {
    const host = hostOf(url);
    this.onlyPrivateSoFar &&= isPrivateHost(host);
    const found = isIP(host) ? [host] : await this.resolve(host);
    const allowed = this.onlyPrivateSoFar ? found : found.filter((ip) => !isPrivateHost(ip));
    if (allowed.length === 0) {
      throw new StreamError('forbidden-address', `${host} is a private address`);
    }
    return allowed;
  }
}
