import arrowIcon from '@iconify-icons/ic/round-chevron-right';
import onAirIcon from '@iconify-icons/ic/round-sensors';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { SCREEN_MARGIN, TOUCH_TARGET } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';

const ASK_EVERY_MS = 15_000;

interface Props {
  videoId: string;
  onTunedIn(): void;
}

/** Shows only while a station is playing the video's song. */
export function OnAirButton({ videoId, onTunedIn }: Props): ReactNode {
  const { videos, playback, catalogue } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const { data: onAir = [], isError } = useQuery({
    queryKey: ['video-on-air', videoId],
    queryFn: async ({ signal }) => (await videos.lookUp(videoId, signal))?.onAir ?? [],
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
  });
  const [station] = onAir;
  if (!station || isError) return null;

  const tuneIn = (): void => {
    const others = catalogue.store.getState().top.filter(({ id }) => id !== station.id);
    playback.play(station, { id: 'on-air', stations: [station, ...others] });
    onTunedIn();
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
