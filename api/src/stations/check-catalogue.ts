import type { Station } from '@greek-radio/domain/models/station';
import { stationAddresses } from '@greek-radio/domain/station-addresses';
import type { ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import pLimit, { type LimitFunction } from 'p-limit';
import { hostOf } from '../network/address-scope';
import { probeAddress } from '../network/probe-address';

const AT_ONCE = 32;
const AT_ONCE_PER_HOST = 4;

export interface AddressCheck {
  url: string;
  listedKbps?: number;
  /** Why the address is dead. A working one has `found` instead. */
  problem?: string;
  found?: ProbeResult;
}

export interface StationCheck {
  id: string;
  name: string;
  /** The main address, then the alternates. */
  addresses: AddressCheck[];
}

/** Tries every address of every station once. */
export function checkCatalogue(
  stations: Station[],
  { deadlineMs, onAddressChecked }: { deadlineMs: number; onAddressChecked(): void },
): Promise<StationCheck[]> {
  const overall = pLimit(AT_ONCE);
  const perHost = new Map<string, LimitFunction>();

  function inTurn<T>(url: string, work: () => Promise<T>): Promise<T> {
    const limit = perHost.get(hostOf(url)) ?? pLimit(AT_ONCE_PER_HOST);
    perHost.set(hostOf(url), limit);
    return limit(() => overall(work)).finally(onAddressChecked);
  }

  return Promise.all(
    stations.map(async (station) => {
      const checks = stationAddresses(station).map(async ({ url, bitrateKbps: listedKbps }) => ({
        url,
        listedKbps,
        ...(await inTurn(url, () => tryAddress(url, station, deadlineMs))),
      }));
      return { id: station.id, name: station.name, addresses: await Promise.all(checks) };
    }),
  );
}

async function tryAddress(
  url: string,
  station: Station,
  deadlineMs: number,
): Promise<Pick<AddressCheck, 'found' | 'problem'>> {
  try {
    const signal = new AbortController().signal;
    return { found: await probeAddress(url, deadlineMs, { signal, station }) };
  } catch (error) {
    const { cause, message } = error as Error & { cause?: NodeJS.ErrnoException };
    if (cause?.name === 'AbortError') return { problem: `No audio within ${deadlineMs / 1000} s` };
    // When each of a host's addresses fails, Node gives a code but no message.
    return { problem: message + (cause?.message === '' ? cause.code : '') };
  }
}
