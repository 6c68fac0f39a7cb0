import { videoOfSong, type ChartSong } from '@greek-radio/domain/models/video';
import songIcon from '@iconify-icons/ic/round-music-note';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { wantsSound } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { READING_COLUMN, SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { SectionHeading } from '@/views/controls/section-heading';
import { useVideoPlayer } from '@/views/videos/video-player';
import { VideoRow } from '@/views/videos/video-row';
import { ChartActions } from '../chart/chart-actions';
import { ChartFailure, SavedChartStrip } from '../chart/chart-states';
import { useChartList } from '../chart/use-chart';
import { queueOf } from '../chart/use-chart-queue';
import { PlayerScreen } from '../player-screen';
import { useSongsOnAir } from '../use-on-air';
import { OnAirButton } from '../video-player/on-air-button';
import { SongStations } from './song-stations';
import { SongSummary } from './song-summary';
import { WeekBars } from './week-bars';

/** The page of the song in the Songs view whose `id` the route gives. */
export function SongScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const { playback, videos } = useServices();
  const player = useVideoPlayer();
  const text = useText(videosText);
  const { data: songs = [], isError, isPending, isFetching } = useChartList(videos.songChart());
  const song = songs.find(({ songId }) => songId === id);
  // A station that is tuned in from here takes the video's place, and brings the mini player back.
  useEffect(
    () =>
      playback.store.subscribe(({ phase }, before) => {
        if (wantsSound(phase) && !wantsSound(before.phase)) player.close();
      }),
    [playback, player],
  );

  const whyNone = (): ReactNode => {
    if (isPending || isFetching) return <LoadingState />;
    if (isError) return <ChartFailure />;
    const action = { label: text.showAll, run: () => router.dismissTo('/top-50?view=songs') };
    return <EmptyState glyph={songIcon} text={text.notInChart} action={action} />;
  };
  return (
    <PlayerScreen title={text.song} actions={<ChartActions />}>
      {song && <SavedChartStrip hasFailed={isError} />}
      <ScrollView contentContainerStyle={styles.content}>
        {song ? <SongDetails song={song} songs={songs} /> : whyNone()}
      </ScrollView>
    </PlayerScreen>
  );
}

function SongDetails({ song, songs }: { song: ChartSong; songs: ChartSong[] }): ReactNode {
  const { session } = useVideoPlayer();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const onAir = useSongsOnAir().get(song.songId);
  const video = videoOfSong(song);
  const currentId = useStore(session.store, (now) => now.video?.videoId);
  const isCurrent = video !== undefined && video.videoId === currentId;
  const { plays, countedSince } = song;

  return (
    <>
      <SongSummary song={song} />
      {/* The player has the same button while it shows this song. */}
      {onAir && !isCurrent && <OnAirButton stations={onAir} />}
      <SectionHeading>
        {countedSince ? text.playsSince(plays, new Date(countedSince)) : text.playsThisWeek(plays)}
      </SectionHeading>
      <WeekBars song={song} />
      <SectionHeading>{text.video}</SectionHeading>
      {video ? (
        <VideoRow
          video={video}
          isCurrent={isCurrent}
          hasPlayMark
          onPress={() => session.play(video, queueOf('songs', songs))}
        />
      ) : (
        <Text variant="bodyMedium" style={[styles.noVideo, { color: colors.onSurfaceVariant }]}>
          {text.noVideoYet}
        </Text>
      )}
      <SongStations song={song} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...READING_COLUMN, paddingBottom: SCREEN_MARGIN },
  noVideo: { paddingHorizontal: SCREEN_MARGIN },
});
