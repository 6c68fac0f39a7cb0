import type { VideoResult } from '@greek-radio/domain/models/video';
import offlineIcon from '@iconify-icons/ic/round-cloud-off';
import missingIcon from '@iconify-icons/ic/round-videocam-off';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { goBack } from '@/views/frame/go-back';
import { SectionHeading } from '@/views/controls/section-heading';
import { Top50Card } from '@/views/videos/top-50-card';
import { VideoRow } from '@/views/videos/video-row';
import type { VideoPlayer } from './video-player/use-video-player';
import type { VideoSession } from '@/core/videos/video-session';

interface Props {
  videoId?: string;
  song?: string;
  player: VideoPlayer;
  onOpenChart(): void;
}

/** Plays `first`, and lists it with its artist's other videos, which next then follows. */
function ArtistVideos({
  first,
  session,
}: {
  first: VideoResult;
  session: VideoSession;
}): ReactNode {
  const { videos } = useServices();
  const text = useText(videosText);
  const queue = useStore(session.store, (now) => now.queue);
  const currentId = useStore(session.store, ({ video }) => video?.videoId);

  useEffect(() => {
    const search = new AbortController();
    session.play(first, [first]);
    const isSibling = ({ artist, videoId }: VideoResult): boolean =>
      artist === first.artist && videoId !== first.videoId;
    videos.search(first.artist, search.signal).then(
      (found) => search.signal.aborted || session.follow([first, ...found.filter(isSibling)]),
      // The video plays all the same, with nothing after it.
      () => undefined,
    );
    return () => search.abort();
  }, [first, session, videos]);

  if (queue.length < 2) return null;
  return (
    <>
      <SectionHeading>{text.byArtist}</SectionHeading>
      {queue.map((video) => (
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

/** Finds the video that was asked for, or says why there is none. */
export function SongVideos({ videoId, song, player, onOpenChart }: Props): ReactNode {
  const { videos, playback } = useServices();
  const text = useText(videosText);
  const common = useText(commonText);
  const {
    data: video,
    isFetching,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['video', videoId, song],
    queryFn: async ({ signal }) =>
      (await (song ? videos.findSong(song, signal) : videos.lookUp(videoId ?? '', signal))) ?? null,
    // A second answer would start the video again.
    staleTime: Infinity,
    gcTime: 0,
  });
  const hasStation = useStore(playback.store, ({ station }) => station !== undefined);
  const backToRadio = (): void => {
    playback.resume();
    goBack();
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isFetching && <LoadingState />}
      {!isFetching && isError && (
        <EmptyState
          glyph={offlineIcon}
          text={text.lookupFailed}
          action={{ label: common.retry, run: () => void refetch() }}
        />
      )}
      {video === null && (
        <EmptyState
          glyph={missingIcon}
          text={text.notFound}
          detail={song}
          action={
            hasStation
              ? { label: text.backToRadio, run: backToRadio }
              : { label: common.home, run: goBack }
          }
        />
      )}
      <Top50Card onPress={onOpenChart} />
      {video && <ArtistVideos first={video} session={player.session} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...READING_COLUMN,
    paddingBottom: SCREEN_MARGIN,
  },
});
