import { useEffect, useState } from 'react';
import type { VideoSession } from '@/core/videos/video-session';

/** What can wait does so for this long, so that it never holds up a video's first frame. */
export const HEAD_START_MS = 150;

/** The open video's id, after its head start. It is gone as soon as the player closes. */
export function useSettledVideoId({ store }: VideoSession): string | undefined {
  const [videoId, setVideoId] = useState(() => {
    const { video, state } = store.getState();
    return state === 'loading' ? undefined : video?.videoId;
  });
  useEffect(() => {
    const settle = (): void => setVideoId(store.getState().video?.videoId);
    let timer = setTimeout(settle, HEAD_START_MS);
    const unsubscribe = store.subscribe(({ video }, before) => {
      if (video === before.video) return;
      clearTimeout(timer);
      if (video) timer = setTimeout(settle, HEAD_START_MS);
      else settle();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
  return videoId;
}
