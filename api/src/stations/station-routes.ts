import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Station } from '@greek-radio/domain/models/station';
import type { FastifyInstance } from 'fastify';
import type { TitleWatcher } from '../watcher/title-watcher';

const JSON_TYPE = 'application/json; charset=utf-8';

export async function stationRoutes(
  app: FastifyInstance,
  { stations }: { stations: Station[]; watcher: TitleWatcher },
): Promise<void> {
  const plain = Buffer.from(JSON.stringify(stations));
  const gzipped = gzipSync(plain, { level: 9 });
  const etag = `W/"${createHash('sha1').update(plain).digest('base64url')}"`;

  app.get('/stations', (request, reply) => {
    reply.type(JSON_TYPE).headers({
      etag,
      vary: 'accept-encoding',
      'cache-control': 'public, max-age=0, s-maxage=60',
    });
    if (!request.headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
    return reply.header('content-encoding', 'gzip').send(gzipped);
  });
}
