import type { Station } from '@greek-radio/domain/models/station';
import { videoOfSong, type ChartSong, type VideoResult } from '@greek-radio/domain/models/video';
import playingIcon from '@iconify-icons/ic/round-equalizer';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import onAirIcon from '@iconify-icons/ic/round-sensors';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { IconButton } from '@/views/controls/icon-button';
import { useVideoPlayer } from '@/views/videos/video-player';
import { RowText, useIsTextCramped } from '@/views/videos/video-row';
import { useStationToName } from '../use-on-air';
import { RankColumn } from './rank-column';
import { SongArtwork } from './song-artwork';

const ARTWORK = 56;

interface Props {
  song: ChartSong;
  /** The stations that are playing it now. */
  onAir?: readonly Station[];
  onPlay(video: VideoResult): void;
}

/** Opens the song's page. The button at its end plays the video. */
export const ChartSongRow = memo(function ChartSongRow({ song, onAir, onPlay }: Props): ReactNode {
  const { session } = useVideoPlayer();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const isCramped = useIsTextCramped();
  const station = useStationToName(onAir);
  const video = videoOfSong(song);
  const isCurrent = useStore(
    session.store,
    (now) => video !== undefined && now.video?.videoId === video.videoId,
  );

  return (
    <View style={[styles.row, isCurrent && { backgroundColor: colors.secondaryContainer }]}>
      <Pressable
        role="button"
        aria-current={isCurrent}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => router.navigate({ pathname: '/song', params: { id: song.songId } })}
        style={({ pressed }) => [styles.song, pressed && styles.pressed]}
      >
        <RankColumn item={song} />
        {!isCramped && <SongArtwork song={song} size={ARTWORK} />}
        <View style={styles.text}>
          <RowText
            title={song.title}
            credit={song.artist}
            figure={text.plays(song.plays)}
            isCurrent={isCurrent}
          />
          {station && (
            <View style={styles.onAir}>
              <Icon glyph={onAirIcon} size={16} color={colors.tertiary} />
              <Text
                variant="labelMedium"
                numberOfLines={2}
                style={[styles.station, { color: colors.tertiary }]}
              >
                {text.onAir(station.name)}
              </Text>
            </View>
          )}
        </View>
      </Pressable>
      {video && (
        <IconButton
          glyph={isCurrent ? playingIcon : playIcon}
          label={text.playVideoOf(song.title)}
          onPress={() => onPlay(video)}
          color={isCurrent ? colors.onPrimary : colors.onPrimaryContainer}
          background={isCurrent ? colors.primary : colors.primaryContainer}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 16 },
  song: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 4, paddingVertical: 8 },
  pressed: { opacity: 0.6 },
  text: { flex: 1, marginLeft: 12 },
  onAir: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  station: { flex: 1, letterSpacing: 0 },
});
