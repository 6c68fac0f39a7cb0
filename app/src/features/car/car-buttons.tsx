import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { logged } from '@/core/platform/event-log';
import { useServices } from '@/core/use-services';
import { CAR_COLOURS } from '@/theme/car-colours';
import { IconButton } from '@/views/controls/icon-button';
import { usePlaybackStatus } from '@/views/player/use-playback';
import { useTransportButtons } from '@/views/player/use-transport-buttons';
import { useFirstList } from './use-first-list';

export function CarButtons({ isLandscape }: { isLandscape: boolean }): ReactNode {
  const { playback } = useServices();
  const hasStation = useStore(playback.store, ({ station }) => Boolean(station));
  const firstList = useFirstList();
  const [firstStation] = firstList.stations;
  const buttons = useTransportButtons();
  const main = usePlaybackStatus().isUnavailable ? 'next' : 'toggle';

  const button = (name: 'previous' | 'toggle' | 'next'): ReactNode => (
    <IconButton
      {...buttons[name]}
      iconSize={name === 'toggle' ? 112 : 88}
      color={CAR_COLOURS.onButton}
      background={name === main ? CAR_COLOURS.mainButton : CAR_COLOURS.button}
      disabled={!hasStation && !firstStation}
      style={styles.button}
      onPress={() => {
        if (!hasStation && firstStation) playback.offer(firstStation, firstList);
        buttons[name].onPress();
        impactAsync(ImpactFeedbackStyle.Heavy).catch(logged('Vibrating'));
      }}
    />
  );

  return (
    <View style={styles.buttons}>
      {!isLandscape && <View style={styles.row}>{button('toggle')}</View>}
      <View style={styles.row}>
        {button('previous')}
        {isLandscape && button('toggle')}
        {button('next')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 3, gap: 12 },
  row: { flex: 1, flexDirection: 'row', gap: 12 },
  button: { flex: 1, height: 'auto', borderRadius: 40 },
});
