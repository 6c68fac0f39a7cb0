import { pipeline } from 'node:stream/promises';
import type { Station } from '@greek-radio/domain/models/station';
import { stationAddresses } from '@greek-radio/domain/station-addresses';
import { openStream } from '@greek-radio/domain/stream/open-stream';
import type { AudioStream } from '@greek-radio/domain/stream/stream-requester';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { HttpError } from '../http-error';
import { stationTransport } from '../network/station-transport';
import { alignAudio } from './align-audio';
import { isFromOwnPage } from './own-page';

export const MAX_BRIDGE_CONNECTIONS = 32;

const SAFETY_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'cross-origin-resource-policy': 'same-origin',
};
/** Enough for `openStream` in the page to report HLS, with none of the station's text. */
const HLS_MARKER = '#EXTM3U\n#EXT-X-VERSION:3\n#EXT-X-TARGETDURATION:1\n';

type Use = 'audio' | 'raw';
type BridgeRequest = { Params: { stationId: string; addressIndex: string } };

/**
 * Lets the app's page read listed stations, which a browser may not do itself. It retries
 * nothing and sets no deadline: a stall, a break and an end reach the page as they happen.
 */
export async function bridgeRoutes(
  app: FastifyInstance,
  { stations }: { stations: Station[] },
): Promise<void> {
  const addresses = new Map(stations.map((station) => [station.id, stationAddresses(station)]));
  let connections = 0;

  for (const use of ['audio', 'raw'] as const) {
    const path = `/bridge/:stationId/:addressIndex/${use}`;
    app.get<BridgeRequest>(path, { exposeHeadRoute: false }, async (request, reply) => {
      reply.headers(SAFETY_HEADERS);
      if (!isFromOwnPage(request.headers)) {
        throw new HttpError(403, "The bridge answers only the app's own page.");
      }
      const { stationId, addressIndex } = request.params;
      const address = addresses.get(stationId)?.[Number(addressIndex)];
      if (!address) throw new HttpError(404, 'No such station or address is listed.');
      if (connections >= MAX_BRIDGE_CONNECTIONS) {
        throw new HttpError(503, `The bridge carries ${MAX_BRIDGE_CONNECTIONS} streams at most.`);
      }

      connections++;
      try {
        return await relay(address.url, use, reply);
      } finally {
        connections--;
      }
    });
  }
}

async function relay(url: string, use: Use, reply: FastifyReply): Promise<FastifyReply> {
  const pageLeft = new AbortController();
  reply.raw.once('close', () => pageLeft.abort());
  const options = { signal: pageLeft.signal, metadata: use === 'raw' };
  const stream = await openStream(stationTransport(url), url, options).catch((error: Error) => {
    throw new HttpError(502, error.message);
  });

  if (stream.kind === 'hls') {
    return use === 'audio'
      ? reply.redirect(new URL(stream.url).href)
      : reply.type('audio/mpegurl').send(HLS_MARKER);
  }
  reply.hijack().raw.writeHead(200, {
    ...SAFETY_HEADERS,
    'content-type': harmlessType(stream),
    ...(use === 'raw' && stream.metaInterval > 0 && { 'icy-metaint': stream.metaInterval }),
    ...(use === 'raw' && stream.declaredBytes && { 'content-length': stream.declaredBytes }),
  });
  // On a break the pipeline destroys the response, and that is how the page hears of it.
  await pipeline(use === 'raw' ? stream.body : alignAudio(stream.body), reply.raw).catch(() => {});
  return reply;
}

/** A station chooses its content type, and must not be able to serve a page from our origin. */
function harmlessType({ contentType }: AudioStream): string {
  if (contentType === 'application/ogg') return 'audio/ogg';
  return /^audio\/[\w.-]+$/.test(contentType) ? contentType : 'application/octet-stream';
}
