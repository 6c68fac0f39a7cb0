import type { VideoResult } from '@greek-radio/domain/models/video';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import type { VideoQueue } from '@/core/videos/video-queue';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { SectionHeading } from '@/views/controls/section-heading';
import { useSavedQuery } from '@/views/videos/use-saved-query';
import { useVideoPlayer } from '@/views/videos/video-player';
import { VideoRow } from '@/views/videos/video-row';

/** Lists `first` with the other videos of each of its performers, which Next then follows. */
export function ArtistVideos({ first }: { first: VideoResult }): ReactNode {
  const { session } = useVideoPlayer();
  const text = useText(videosText);
  const currentId = useStore(session.store, ({ video }) => video?.videoId);
  const { data: found } = useSavedQuery(useServices().videos.matches('artist', first.artist));
  const queue = useMemo((): VideoQueue => {
    const others = found?.filter(({ videoId }) => videoId !== first.videoId) ?? [];
    return { list: 'artist', videos: [first, ...others] };
  }, [first, found]);
  useEffect(() => session.follow(queue), [queue, session]);

  if (queue.videos.length < 2) return null;
  return (
    <>
      <SectionHeading>{text.byArtist}</SectionHeading>
      {queue.videos.map((video) => (
        <VideoRow
          key={video.videoId}
          video={video}
          isCurrent={video.videoId === currentId}
          onPress={() => session.play(video, queue)}
        />
      ))}
    </>
  );
}
