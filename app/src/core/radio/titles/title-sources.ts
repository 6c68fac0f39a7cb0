import { stationOnAirSchema, type NowPlaying } from '@greek-radio/domain/models/now-playing';
import type { Station } from '@greek-radio/domain/models/station';
import { probeStream, type ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import type { Transport } from '@greek-radio/domain/stream/transport';
import type { Backend } from '@/core/platform/network/backend';
import type { StationAccess, StationAddress } from '../station-access';
import type { Traffic } from '@/core/platform/network/traffic';

/** The two places that a title comes from. */
export interface TitleSources {
  probe(station: Station, address: StationAddress, signal: AbortSignal): Promise<ProbeResult>;
  /** Undefined when the backend has no current title. */
  askBackend(station: Station, signal: AbortSignal): Promise<NowPlaying | undefined>;
}

interface Parts {
  backend: Backend;
  access: StationAccess;
  transport: Transport;
  traffic: Traffic;
}

export function createTitleSources({ backend, access, transport, traffic }: Parts): TitleSources {
  const onBytes = (bytes: number): void => traffic.emit('title', bytes);
  let last: { stationId: string; etag: string; nowPlaying?: NowPlaying } | undefined;

  return {
    probe: (station, address, signal) =>
      probeStream(transport, access.rawUrl(station, address), {
        signal,
        station,
        onBytes,
      }),

    async askBackend({ id }, signal) {
      const known = last?.stationId === id ? last : undefined;
      const { status, data, headers } = await backend.get('/stations', {
        params: { listening: id },
        headers: known?.etag ? { 'If-None-Match': known.etag } : {},
        validateStatus: (code) => code === 200 || code === 304,
        signal,
        onBytes,
      });
      if (status === 304) return known?.nowPlaying;
      const nowPlaying = stationOnAirSchema.array().parse(data)[0]?.nowPlaying;
      last = { stationId: id, etag: String(headers.etag ?? ''), nowPlaying };
      return nowPlaying;
    },
  };
}
