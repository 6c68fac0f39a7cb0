import type { VideoResult } from '@greek-radio/domain/models/video';
import offlineIcon from '@iconify-icons/ic/round-cloud-off';
import missingIcon from '@iconify-icons/ic/round-videocam-off';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { goBack } from '@/views/frame/go-back';
import { Top50Card } from '@/views/videos/top-50-card';
import { useHasPassed } from '@/views/videos/use-has-passed';
import { useSavedQuery } from '@/views/videos/use-saved-query';
import { useVideoPlayer } from '@/views/videos/video-player';
import { ArtistVideos } from './artist-videos';
import { PlayerScreen } from './player-screen';
import { HEAD_START_MS } from './video-player/head-start';

/** An answer that came unasked, on a return to the app, would start a video by surprise. */
const ASKED_ONCE = { refetchOnWindowFocus: false, refetchOnReconnect: false };

interface Request {
  videoId: string;
  /** A radio title. */
  song: string;
}

/** Plays the video that the route names, by `id` or by a radio title in `song`. */
export function VideoScreen(): ReactNode {
  const { id = '', song = '' } = useLocalSearchParams();
  return (
    <PlayerScreen title={useText(videosText).video} onTunedIn={goBack}>
      <RequestedVideo key={`${id} ${song}`} videoId={String(id)} song={String(song)} />
    </PlayerScreen>
  );
}

function useLookUp({ videoId, song }: Request, enabled: boolean): UseQueryResult<VideoResult[]> {
  const { videos } = useServices();
  const bySong = useSavedQuery(
    { ...videos.matches('song', song), ...ASKED_ONCE },
    enabled && song !== '',
  );
  const byId = useQuery({
    queryKey: ['video', videoId],
    queryFn: ({ signal }) => videos.lookUp(videoId, signal),
    enabled: enabled && song === '',
    gcTime: 0,
    ...ASKED_ONCE,
  });
  return song ? bySong : byId;
}

function RequestedVideo(request: Request): ReactNode {
  const player = useVideoPlayer();
  const text = useText(videosText);
  const { retry } = useText(commonText);
  const [video, setVideo] = useState(() => {
    const open = player.session.store.getState().video;
    return open?.videoId === request.videoId ? open : undefined;
  });
  const { data: found, isFetching, isError, refetch } = useLookUp(request, !video);
  const hasHadHeadStart = useHasPassed(HEAD_START_MS);
  if (!video && found?.[0]) setVideo(found[0]);

  useEffect(() => player.withSound(undefined, goBack), [player]);
  useEffect(() => {
    if (video) player.session.play(video, { list: 'artist', videos: [video] });
  }, [player, video]);

  const whyNone = (): ReactNode => {
    if (found) return <NoVideo song={request.song} />;
    if (isFetching || !isError) return <LoadingState />;
    const action = { label: retry, run: () => void refetch() };
    return <EmptyState glyph={offlineIcon} text={text.lookupFailed} action={action} />;
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!video && whyNone()}
      <Top50Card onPress={() => router.replace('/top-50?view=videos')} />
      {video && hasHadHeadStart && <ArtistVideos first={video} />}
    </ScrollView>
  );
}

function NoVideo({ song }: Pick<Request, 'song'>): ReactNode {
  const { playback } = useServices();
  const text = useText(videosText);
  const { home } = useText(commonText);
  const hasStation = useStore(playback.store, ({ station }) => station !== undefined);
  const backToRadio = (): void => {
    playback.resume();
    goBack();
  };
  return (
    <EmptyState
      glyph={missingIcon}
      text={text.notFound}
      detail={song || undefined}
      action={
        hasStation ? { label: text.backToRadio, run: backToRadio } : { label: home, run: goBack }
      }
    />
  );
}

const styles = StyleSheet.create({ content: { ...READING_COLUMN, paddingBottom: SCREEN_MARGIN } });
