import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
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
  const catalogue = serialise(stations);
  const gzippedCatalogue = gzipSync(catalogue.body, { level: 9 });
  // Every listener of a station polls for the same answer, until its title changes.
  const followed = new WeakMap<object, Serialised>();

  app.get<{ Querystring: RawStationQuery }>('/stations', (request, reply) => {
    const query = parseStationQuery(request.query);
    switch (query.kind) {
      case 'catalogue':
        reply.type(JSON_TYPE).header('etag', catalogue.etag).header('vary', 'accept-encoding');
        reply.header('cache-control', sharedFor(60));
        if (!request.headers['accept-encoding']?.includes('gzip')) return catalogue.body;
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

      case 'listening': {
        // nginx counts in whole seconds, and would keep s-maxage=1 for nearly two.
        // This tells it to keep the answer only until the present second ends.
        reply.header('x-accel-expires', `@${Math.floor(Date.now() / 1000)}`);
        reply.header('cache-control', sharedFor(1));
        const onAir = watcher.follow(query.id);
        if (!onAir) return [];
        const { station, nowPlaying } = onAir;
        let answer = followed.get(nowPlaying ?? station);
        if (!answer) {
          answer = serialise([{ ...station, nowPlaying }]);
          followed.set(nowPlaying ?? station, answer);
        }
        reply.type(JSON_TYPE).header('etag', answer.etag);
        return answer.body;
      }
    }
  });
}

interface Serialised {
  body: string;
  etag: string;
}

function serialise(stations: StationOnAir[]): Serialised {
  const body = JSON.stringify(stations);
  return { body, etag: `W/"${createHash('sha1').update(body).digest('base64url')}"` };
}
