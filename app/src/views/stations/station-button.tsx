import type { Station } from '@greek-radio/domain/models/station';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { StationEmblem } from './station-emblem';
import { useIsTunedIn } from './use-is-tuned-in';

const ROW_ARTWORK = 56;

interface Props extends PropsWithChildren {
  station: Station;
  list: StationList;
  /** What the children say after the station's name. */
  detail?: string;
  /** Makes it a tile of this width, with the children under the artwork. Otherwise it is a row. */
  tileSize?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * Plays a station. The artwork lies under the button and not in it, so that the button's name is
 * all the text that it shows, as voice control needs.
 */
export function StationButton({
  station,
  list,
  detail,
  tileSize,
  style,
  children,
}: Props): ReactNode {
  const { playback } = useServices();
  const { colors } = useAppTheme();
  return (
    <View style={style}>
      <View style={[StyleSheet.absoluteFill, !tileSize && styles.rowArtwork]}>
        <StationEmblem station={station} size={tileSize ?? ROW_ARTWORK} />
      </View>
      <Pressable
        role="button"
        aria-label={detail ? `${station.name}, ${detail}` : station.name}
        aria-current={useIsTunedIn(station.id)}
        onPress={() => playback.play(station, list)}
        style={({ pressed }) => [
          tileSize ? { paddingTop: tileSize } : styles.row,
          pressed && { backgroundColor: colors.surface, opacity: 0.5 },
        ]}
      >
        {children}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  rowArtwork: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN },
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: ROW_ARTWORK + 2 * SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
