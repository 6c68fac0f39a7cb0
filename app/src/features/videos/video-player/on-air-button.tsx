import type { Station } from '@greek-radio/domain/models/station';
import arrowIcon from '@iconify-icons/ic/round-chevron-right';
import onAirIcon from '@iconify-icons/ic/round-sensors';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { useStationToName } from '../use-on-air';

interface Props {
  /** Those that are playing the song, the best first. */
  stations: readonly Station[];
  onTunedIn?(): void;
}

/** Tunes in to a station that is playing a song. Shows nothing when there is none. */
export function OnAirButton({ stations, onTunedIn }: Props): ReactNode {
  const { playback, catalogue } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const station = useStationToName(stations);
  if (!station) return null;

  const tuneIn = (): void => {
    const others = catalogue.store.getState().top.filter(({ id }) => id !== station.id);
    if (station.id === playback.store.getState().station?.id) playback.resume();
    else playback.play(station, { id: 'on-air', stations: [station, ...others] });
    onTunedIn?.();
  };
  const color = colors.onTertiaryContainer;
  return (
    <Pressable
      role="button"
      onPress={tuneIn}
      style={({ pressed }) => [
        styles.strip,
        { backgroundColor: colors.tertiaryContainer, opacity: pressed ? 0.7 : 1 },
      ]}
    >
      <Icon glyph={onAirIcon} color={color} />
      <Text
        variant="labelLarge"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color }]}
      >
        {text.onAir(station.name)}
      </Text>
      <Icon glyph={arrowIcon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  label: { flex: 1 },
});
