import type { Station } from '@greek-radio/domain/models/station';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageTint } from '@/theme/station-colours';
import { FavouriteButton } from '@/views/stations/favourite-button';
import { goBack } from '@/views/frame/go-back';
import { IconButton } from '@/views/controls/icon-button';
import { useTransportButtons } from '@/views/player/use-transport-buttons';

export function PlayerControls({ station, tint }: { station: Station; tint: PageTint }): ReactNode {
  const { stop, previous, toggle, next } = useTransportButtons();
  const look = { background: tint.button, color: tint.onButton };
  const stopAndLeave = (): void => {
    goBack();
    stop.onPress();
  };
  return (
    <View style={styles.row}>
      <IconButton {...stop} {...look} onPress={stopAndLeave} />
      <IconButton {...previous} {...look} />
      <IconButton {...toggle} {...look} size={64} iconSize={32} />
      <IconButton {...next} {...look} />
      <FavouriteButton station={station} {...look} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
