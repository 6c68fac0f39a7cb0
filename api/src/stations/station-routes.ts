import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Station } from '@greek-radio/domain/models/station';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { TitleWatcher } from '../watcher/title-watcher';
import { parseStationQuery, type RawStationQuery } from './station-query';

const MAX_SEARCH_RESULTS = 100;

/** A phone always asks again, conditionally; a shared cache may keep the answer for a while. */
const sharedFor = (seconds: number): string => `public, max-age=0, s-maxage=${seconds}`;

export async function stationRoutes(
  app: FastifyInstance,
  { stations, watcher }: { stations: Station[]; watcher: TitleWatcher },
): Promise<void> {
  const sendCatalogue = catalogueSender(stations);

  app.get<{ Querystring: RawStationQuery }>('/stations', (request, reply) => {
    const query = parseStationQuery(request.query);
    switch (query.kind) {
      case 'catalogue':
        return sendCatalogue(reply);
      case 'ids':
        return reply.header('cache-control', sharedFor(2)).send(watcher.lookUp(query.ids));
      case 'playing': {
        const found = watcher.search(query.text, MAX_SEARCH_RESULTS);
        // A cache keeps the stored headers that a 304 leaves out, so the end must be said too.
        reply.header('x-sweep', watcher.isSweeping ? 'running' : 'done');
        return reply.header('cache-control', sharedFor(2)).send(found);
      }
      case 'listening':
        // nginx counts in whole seconds, and would keep s-maxage=1 for nearly two.
        // This tells it to keep the answer only until the present second ends.
        reply.header('x-accel-expires', `@${Math.floor(Date.now() / 1000)}`);
        return reply.header('cache-control', sharedFor(1)).send(watcher.follow(query.id));
    }
  });
}

/** The catalogue never changes while the server runs, so it is serialised and compressed once. */
function catalogueSender(stations: Station[]): (reply: FastifyReply) => FastifyReply {
  const plain = Buffer.from(JSON.stringify(stations));
  const gzipped = gzipSync(plain, { level: 9 });
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'cache-control': sharedFor(60),
    etag: `W/"${createHash('sha1').update(plain).digest('base64url')}"`,
    vary: 'accept-encoding',
  };
  return (reply) => {
    reply.headers(headers);
    if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
    return reply.header('content-encoding', 'gzip').send(gzipped);
  };
}
