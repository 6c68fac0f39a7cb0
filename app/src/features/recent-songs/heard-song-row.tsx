import shareIcon from '@iconify-icons/ic/outline-share';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { HeardSong } from '@/core/radio/recent-songs';
import { heardSongsText } from '@/locales/recent-songs';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { IconButton } from '@/views/controls/icon-button';
import { useShareText } from '@/views/frame/use-share-text';
import { StationEmblem } from '@/views/stations/station-emblem';
import { trackLine } from '@/views/stations/track-line';
import { useWatchSong } from '@/views/videos/use-open-video';

const ARTWORK = 56;

/** The row opens the song's video, and the button at its end shares its name. */
export function HeardSongRow({ song }: { song: HeardSong }): ReactNode {
  const { artist, title, station } = song;
  const { colors } = useAppTheme();
  const text = useText(heardSongsText);
  const watchSong = useWatchSong();
  const share = useShareText();
  const source = `${text.when(song.heardAt)} · ${station.name}`;

  return (
    <View style={styles.row}>
      {/* Under the button, so that the tile's letters are no part of the button's text. */}
      <View style={styles.artwork}>
        <StationEmblem station={station} size={ARTWORK} />
      </View>
      <Pressable
        role="button"
        aria-label={[title, artist, source, text.watchVideo].join(', ')}
        onPress={() => watchSong(song.rawTitle)}
        style={({ pressed }) => [styles.watch, pressed && styles.pressed]}
      >
        <View style={styles.lines}>
          <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="bodyMedium" numberOfLines={1}>
            {artist}
          </Text>
          <Text variant="bodySmall" numberOfLines={2} style={{ color: colors.onSurfaceVariant }}>
            {source}
          </Text>
        </View>
        <Icon glyph={videoIcon} color={colors.primary} />
      </Pressable>
      <IconButton
        glyph={shareIcon}
        label={text.share(title)}
        onPress={() => share(trackLine(song))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  artwork: { position: 'absolute', left: SCREEN_MARGIN },
  watch: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 72,
    padding: 8,
    paddingLeft: SCREEN_MARGIN + ARTWORK + 12,
  },
  pressed: { opacity: 0.6 },
  lines: { flex: 1, gap: 2 },
  title: { fontFamily: FONT.bold },
});
