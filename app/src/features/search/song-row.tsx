import type { StationOnAir } from '@greek-radio/domain/models/now-playing';
import soundIcon from '@iconify-icons/ic/round-equalizer';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { StationList } from '@/core/radio/playback-state';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { StationButton } from '@/views/stations/station-button';
import { useIsTunedIn } from '@/views/stations/use-is-tuned-in';

interface Props {
  result: StationOnAir;
  list: StationList;
}

/** A song, and the station that is playing it. A tap tunes in. */
export function SongRow({ result: { nowPlaying, ...station }, list }: Props): ReactNode {
  const { colors } = useAppTheme();
  const isTunedIn = useIsTunedIn(station.id);
  if (!nowPlaying) return null;
  const { artist, title = nowPlaying.rawTitle } = nowPlaying;

  return (
    <StationButton
      station={station}
      list={list}
      detail={artist ? `${title}, ${artist}` : title}
      style={[styles.row, isTunedIn && { backgroundColor: colors.surfaceContainer }]}
    >
      <View style={styles.text}>
        <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
          {station.name}
        </Text>
        <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {artist && (
          <Text variant="bodyMedium" numberOfLines={1}>
            {artist}
          </Text>
        )}
      </View>
      <Icon glyph={isTunedIn ? soundIcon : playIcon} color={colors.primary} />
    </StationButton>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SCREEN_MARGIN },
  text: { flex: 1 },
  title: { fontFamily: FONT.bold },
});
