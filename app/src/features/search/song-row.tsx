import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import soundIcon from '@iconify-icons/ic/round-equalizer';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { StationList } from '@/core/services/playback/playback-state';
import { useServices } from '@/core/use-services';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/icon';
import { StationArtwork } from '@/views/station-artwork';
import { trackLine } from '@/views/track-line';
import { useIsTunedIn } from '@/views/use-playback';

interface Props {
  result: StationOnAir;
  list: StationList;
}

/** A song, and the station that is playing it. A tap tunes in. */
export function SongRow({ result: { nowPlaying, ...station }, list }: Props): ReactNode {
  const { playback } = useServices();
  const { colors } = useAppTheme();
  const isTunedIn = useIsTunedIn(station.id);
  if (!nowPlaying) return null;

  return (
    <Pressable
      role="button"
      aria-label={`${station.name}, ${trackLine(nowPlaying)}`}
      aria-current={isTunedIn}
      onPress={() => playback.play(station, list)}
      style={({ pressed }) => [
        styles.row,
        isTunedIn && { backgroundColor: colors.surfaceContainer },
        pressed && styles.pressed,
      ]}
    >
      <StationArtwork station={station} size={56} />
      <View style={styles.text}>
        <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
          {nowPlaying.title ?? nowPlaying.rawTitle}
        </Text>
        {nowPlaying.artist && (
          <Text variant="bodyMedium" numberOfLines={1}>
            {nowPlaying.artist}
          </Text>
        )}
        <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
          {station.name}
        </Text>
      </View>
      <Icon glyph={isTunedIn ? soundIcon : playIcon} color={colors.primary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
  title: { fontFamily: FONT.bold },
});
