import type { VideoResult } from '@greek-radio/domain/models/video';

/** What next and previous follow. */
export interface VideoQueue {
  /** The list that it was taken from. */
  list: 'songs' | 'videos' | 'artist';
  videos: readonly VideoResult[];
  isShuffled?: boolean;
}

export const placeOf = (videos: readonly VideoResult[], video?: VideoResult): number =>
  videos.findIndex(({ videoId }) => videoId === video?.videoId);

/** A video that is not in the queue leads to the queue's first. */
export function neighbour(
  { video, queue: { videos } }: { video?: VideoResult; queue: VideoQueue },
  step: 1 | -1,
): VideoResult | undefined {
  return videos[placeOf(videos, video) + step];
}

/** Those that were in `earlier` keep its order, and the rest follow them at random. */
export function shuffled(queue: VideoQueue, earlier: readonly VideoResult[] = []): VideoQueue {
  const videos = queue.videos
    .map((video) => {
      const place = placeOf(earlier, video);
      return { video, place: place < 0 ? earlier.length + Math.random() : place };
    })
    .sort((a, b) => a.place - b.place)
    .map(({ video }) => video);
  return { ...queue, videos, isShuffled: true };
}
