import type { VideoOnAir, VideoResult } from '@greek-radio/domain/models/video';
import { MAX_VIDEO_QUESTION_LENGTH } from '@greek-radio/domain/request-limits';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http-error';
import { toVideoResult } from './video-result';
import type { Videos } from './videos';

const SEARCH_RESULTS = 10;
const QUESTIONS = ['q', 'song', 'artist', 'id'] as const;

// The app keeps its own copy, so only a shared cache may answer without asking.
const LIST_CACHING = 'public, max-age=0, s-maxage=60';
const ON_AIR_CACHING = 'public, max-age=0, s-maxage=5';

function readQuestion(query: Record<string, unknown>): [(typeof QUESTIONS)[number], string] {
  const [name, ...others] = QUESTIONS.filter((known) => query[known] !== undefined);
  const text = name && query[name];
  if (!name || others.length > 0 || typeof text !== 'string') {
    throw new HttpError(400, 'Give exactly one of q, song, artist and id');
  }
  if (text.length > MAX_VIDEO_QUESTION_LENGTH) {
    throw new HttpError(400, `${name} is longer than ${MAX_VIDEO_QUESTION_LENGTH} characters`);
  }
  return [name, text];
}

export async function listRoutes(
  app: FastifyInstance,
  { library, chart, songsOnAir, stationsPlaying }: Videos,
): Promise<void> {
  app.get<{ Querystring: { of?: unknown } }>('/videos/top-greece', async (request, reply) => {
    const { of = 'videos' } = request.query;
    if (of !== 'videos' && of !== 'songs' && of !== 'on-air') {
      throw new HttpError(400, 'of must be one of videos, songs and on-air');
    }
    reply.header('cache-control', of === 'on-air' ? ON_AIR_CACHING : LIST_CACHING);
    return of === 'on-air' ? songsOnAir() : (await chart())[of];
  });

  app.get<{ Querystring: Record<string, unknown> }>(
    '/videos/search',
    async (request, reply): Promise<VideoResult[] | VideoOnAir[]> => {
      const [question, text] = readQuestion(request.query);
      reply.header('cache-control', question === 'id' ? ON_AIR_CACHING : LIST_CACHING);
      if (question === 'q') return library.current.search(text, SEARCH_RESULTS).map(toVideoResult);
      if (question === 'artist') {
        return library.current.byArtist(text, SEARCH_RESULTS).map(toVideoResult);
      }
      if (question === 'song') {
        const video = library.current.findSong(text);
        return video ? [toVideoResult(video)] : [];
      }
      const video = library.current.get(text);
      return video ? [{ ...toVideoResult(video), onAir: await stationsPlaying(video) }] : [];
    },
  );
}
