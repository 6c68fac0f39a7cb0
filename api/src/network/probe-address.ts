import {
  probeStream,
  type ProbeOptions,
  type ProbeResult,
} from '@greek-radio/domain/stream/probe-stream';
import { stationTransport } from './station-transport';

/** One short read of a listed address, given up after `deadlineMs`. Give each its own signal. */
export async function probeAddress(
  url: string,
  deadlineMs: number,
  options: ProbeOptions,
): Promise<ProbeResult> {
  // Not `AbortSignal.timeout`, which Node before 22.16 may collect unfired once it is combined.
  const over = new AbortController();
  const deadline = setTimeout(() => over.abort(), deadlineMs);
  const signal = AbortSignal.any([options.signal, over.signal]);
  try {
    return await probeStream(stationTransport(url), url, { ...options, signal });
  } finally {
    clearTimeout(deadline);
    // Node keeps a combined signal that has a listener for as long as it has not aborted.
    over.abort();
  }
}
