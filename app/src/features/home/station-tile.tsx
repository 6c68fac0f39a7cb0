import type { Station } from '@greek-radio/domain/models/station';
import soundIcon from '@iconify-icons/ic/round-equalizer';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { StationList } from '@/core/radio/playback-state';
import { FONT } from '@/theme/fonts';
import { TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { StationButton } from '@/views/stations/station-button';
import { useFavourite } from '@/views/stations/use-favourite';
import { useIsTunedIn } from '@/views/stations/use-is-tuned-in';

interface Props {
  station: Station;
  list: StationList;
  size: number;
  nameLines: number;
}

export const StationTile = memo(function StationTile(props: Props): ReactNode {
  const { station, list, size, nameLines } = props;
  const { colors } = useAppTheme();
  const isTunedIn = useIsTunedIn(station.id);

  return (
    <View style={[styles.tile, { width: size }]}>
      <StationButton station={station} list={list} tileSize={size}>
        {isTunedIn && (
          <View style={[styles.badge, styles.onAir, { backgroundColor: colors.primary }]}>
            <Icon glyph={soundIcon} size={18} color={colors.onPrimary} />
          </View>
        )}
        <Text
          variant="labelLarge"
          numberOfLines={nameLines}
          style={[styles.name, isTunedIn && { color: colors.primary, fontFamily: FONT.bold }]}
        >
          {station.name}
        </Text>
      </StationButton>
      <Heart station={station} />
    </View>
  );
});

/** Unseen, and as tall as a tile with one line for its name, at any text size. */
export function TileStrut({ size }: Pick<Props, 'size'>): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, styles.strut, { paddingTop: size }]}>
      <Text variant="labelLarge" numberOfLines={1} style={[styles.name, { width: size }]}>
        {'\u00a0'}
      </Text>
    </View>
  );
}

/** Its target reaches out past the tile's corner, to leave the tile to the tap that plays. */
function Heart({ station }: { station: Station }): ReactNode {
  const { colors } = useAppTheme();
  const { isFavourite, glyph, label, toggle } = useFavourite(station);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={toggle}
      style={({ pressed }) => [styles.heart, pressed && styles.pressed]}
    >
      <View style={[styles.badge, { backgroundColor: colors.surface }]}>
        <Icon
          glyph={glyph}
          size={18}
          color={isFavourite ? colors.primary : colors.onSurfaceVariant}
        />
      </View>
    </Pressable>
  );
}

/** How far the heart's target reaches past the tile. A list leaves this much room for it. */
export const HEART_REACH = 12;

const styles = StyleSheet.create({
  tile: { marginTop: HEART_REACH },
  strut: { width: 0, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  name: { marginTop: 6, letterSpacing: 0 },
  badge: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onAir: { position: 'absolute', left: -3, top: -3 },
  heart: {
    position: 'absolute',
    top: -HEART_REACH,
    right: -HEART_REACH,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
