import { linkAbort } from '@greek-radio/domain/stream/link-abort';
import {
  probeStream,
  type ProbeOptions,
  type ProbeResult,
} from '@greek-radio/domain/stream/probe-stream';
import { stationTransport } from './station-transport';

/** One short read of a listed address, given up after `deadlineMs`. */
export async function probeAddress(
  url: string,
  deadlineMs: number,
  options: ProbeOptions,
): Promise<ProbeResult> {
  const { signal, abort } = linkAbort(options.signal);
  const deadline = setTimeout(abort, deadlineMs);
  try {
    return await probeStream(stationTransport(url), url, { ...options, signal });
  } finally {
    clearTimeout(deadline);
    abort();
  }
}
