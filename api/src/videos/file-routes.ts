import { basename, dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { HttpError } from '../http-error';
import { isWebAddress, type LibraryEntry } from './library/library-entry';
import { isStillInLibrary } from './library/locate-file';
import { PLAYER_POLICY, playerPage } from './player/player-page';
import type { PlayerSource } from './player/player-script';
import { videoPath } from './video-result';
import type { Videos } from './videos';

const FILE_CACHING = 'public, max-age=3600';
/** For a video with no thumbnail. It is see-through, so that it suits both colour schemes. */
const PLAIN_TILE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 64 36" fill="#7b8594">' +
  '<path d="M0 0h64v36H0z" opacity=".2"/><path d="M29 13l8 5-8 5z"/></svg>';

type ById = { Params: { videoId: string } };

function toSource(video: LibraryEntry): PlayerSource {
  const { videoId, title, url, embedUrl } = video;
  const address = embedUrl ?? url ?? videoPath('media', video);
  return { videoId, title, address, embedded: embedUrl !== undefined };
}

/** The player page, clips and thumbnails. A request names a video, never a path. */
export async function fileRoutes(
  app: FastifyInstance,
  { library, likelyVideos }: Videos,
): Promise<void> {
  await app.register(fastifyStatic, {
    serve: false,
    dotfiles: 'allow',
    cacheControl: false,
    setHeaders: (reply) => void reply.header('cache-control', FILE_CACHING),
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });

  function listed(videoId: unknown): LibraryEntry {
    const video = typeof videoId === 'string' && library.current.get(videoId);
    if (!video) throw new HttpError(404, 'No video has this id');
    return video;
  }

  async function sendListed(reply: FastifyReply, path: string): Promise<FastifyReply> {
    if (!(await isStillInLibrary(library.folder, path))) {
      throw new HttpError(404, 'The file is no longer in the library folder');
    }
    return reply.sendFile(basename(path), dirname(path));
  }

  app.get<{ Querystring: { videoId?: unknown } }>('/videos/player', ({ query }, reply) => {
    const page = playerPage({
      first: query.videoId === undefined ? undefined : toSource(listed(query.videoId)),
      likely: likelyVideos().map(toSource),
    });
    return reply
      .type('text/html; charset=utf-8')
      .headers({ 'content-security-policy': PLAYER_POLICY, 'cache-control': 'no-cache' })
      .send(page);
  });

  app.get<ById>('/videos/sources/:videoId', ({ params }, reply) =>
    reply.header('cache-control', 'no-cache').send(toSource(listed(params.videoId))),
  );

  app.get<ById>('/videos/media/:videoId', async ({ params }, reply) => {
    const { file } = listed(params.videoId);
    if (!file) throw new HttpError(404, 'This video has no file in the library');
    return sendListed(reply, file);
  });

  app.get<ById>('/videos/thumbnails/:videoId', async ({ params }, reply) => {
    const { thumbnail } = listed(params.videoId);
    if (thumbnail && !isWebAddress(thumbnail)) return sendListed(reply, thumbnail);
    return reply.type('image/svg+xml').header('cache-control', FILE_CACHING).send(PLAIN_TILE);
  });
}
