import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const BACKEND_PATH = /^\/(stations|videos|bridge|assets|_expo)(\/|$)/;
const FILE_PATH = /\.\w+$/;

export interface WebAppOptions {
  root: string;
  /** Off on loopback, where compressing a file takes longer than sending it. */
  compressed: boolean;
}

/** Serves the app's browser build. It sends no COOP or COEP header: they block logos and frames. */
export async function webApp(app: FastifyInstance, options: WebAppOptions): Promise<void> {
  if (options.compressed) await app.register(compress, { encodings: ['gzip'] });
  await app.register(fastifyStatic, {
    root: options.root,
    cacheControl: false,
    setHeaders(reply, path) {
      const caching = HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      reply.header('cache-control', caching);
    },
  });

  // The app routes its own pages, but a missing script or endpoint must not be answered with one.
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const reading = request.method === 'GET' || request.method === 'HEAD';
    if (reading && path !== '/' && !BACKEND_PATH.test(path) && !FILE_PATH.test(path)) {
      return reply.sendFile('index.html');
    }
    return reply.code(404).send({ statusCode: 404, error: 'Not Found', message: 'No such route' });
  });
}
