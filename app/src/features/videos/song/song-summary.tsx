import type { ChartSong } from '@greek-radio/domain/models/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { useIsTextCramped } from '@/views/videos/video-row';
import { spokenStanding } from '../chart/chart-wording';
import { MovementMark } from '../chart/movement-mark';
import { SongArtwork } from '../chart/song-artwork';

const ARTWORK = 104;

/** The head of a song's page: its place and its whole name. */
export function SongSummary({ song }: { song: ChartSong }): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const isCramped = useIsTextCramped();
  return (
    <View style={styles.summary}>
      {!isCramped && <SongArtwork song={song} size={ARTWORK} />}
      <View style={styles.text}>
        <View accessible role="img" aria-label={spokenStanding(song, text)} style={styles.standing}>
          <Text variant="titleLarge" style={[styles.bold, { color: colors.tertiary }]}>
            {text.shortPlace(song.rank)}
          </Text>
          {song.previousRank !== song.rank && <MovementMark item={song} />}
        </View>
        <Text
          variant="headlineSmall"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.5}
          style={styles.bold}
        >
          {song.title}
        </Text>
        <Text variant="bodyLarge" style={[styles.artist, { color: colors.onSurfaceVariant }]}>
          {song.artist}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: SCREEN_MARGIN },
  text: { flex: 1 },
  standing: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bold: { fontFamily: FONT.bold },
  artist: { letterSpacing: 0 },
});
