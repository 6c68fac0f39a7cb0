import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Station } from '@greek-radio/domain/models/station';
import type { FastifyInstance } from 'fastify';
import type { TitleWatcher } from '../watcher/title-watcher';
import { parseStationQuery, type RawStationQuery } from './station-query';

const MAX_SEARCH_RESULTS = 100;
const JSON_TYPE = 'application/json; charset=utf-8';

/** A phone always asks again, conditionally; a shared cache may keep the answer for a while. */
const sharedFor = (seconds: number): string => `public, max-age=0, s-maxage=${seconds}`;

export async function stationRoutes(
  app: FastifyInstance,
  { stations, watcher }: { stations: Station[]; watcher: TitleWatcher },
): Promise<void> {
  const catalogue = JSON.stringify(stations);
  const gzippedCatalogue = gzipSync(catalogue, { level: 9 });
  const etag = `W/"${createHash('sha1').update(catalogue).digest('base64url')}"`;

  app.get<{ Querystring: RawStationQuery }>('/stations', (request, reply) => {
    const query = parseStationQuery(request.query);
    switch (query.kind) {
      case 'catalogue':
        reply.type(JSON_TYPE).header('etag', etag).header('vary', 'accept-encoding');
        reply.header('cache-control', sharedFor(60));
        if (!request.headers['accept-encoding']?.includes('gzip')) return catalogue;
        reply.header('content-encoding', 'gzip');
        return gzippedCatalogue;

      case 'ids':
        reply.header('cache-control', sharedFor(2));
        return watcher.lookUp(query.ids);

      case 'playing': {
        const found = watcher.search(query.text, MAX_SEARCH_RESULTS);
        // A cache keeps the stored headers that a 304 leaves out, so the end must be said too.
        reply.header('x-sweep', watcher.isSweeping ? 'running' : 'done');
        reply.header('cache-control', sharedFor(2));
        return found;
      }
    }
  });
}
