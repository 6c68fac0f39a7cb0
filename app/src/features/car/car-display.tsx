import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { CAR_COLOURS } from '@/theme/car-colours';
import { FONT } from '@/theme/fonts';
import { trackLine } from '@/views/stations/track-line';
import { usePlaybackStatus } from '@/views/player/use-playback';
import { useFirstList } from './use-first-list';

/** The text is large already, and more would take the buttons' room. */
const MAX_TEXT_SCALE = 1.2;

/** The station's name, over its state or else its song. */
export function CarDisplay({ lines }: { lines: number }): ReactNode {
  const { playback, titles, catalogue } = useServices();
  const text = useText(commonText);
  const [firstStation] = useFirstList().stations;
  const station = useStore(playback.store, (state) => state.station) ?? firstStation;
  const track = useStore(titles.store, (state) => state.track);
  const hasFailed = useStore(catalogue.store, (state) => state.status === 'failed');
  const { status, isTrouble } = usePlaybackStatus();
  const whyNoStation = hasFailed ? text.stationsFailed : text.loading;
  const state = station ? status : whyNoStation;

  return (
    <View style={styles.display}>
      <Text numberOfLines={lines} allowFontScaling={false} role="heading" style={styles.name}>
        {station?.name ?? text.carMode}
      </Text>
      <View role="status" aria-live="polite">
        {state && (
          <Text
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[styles.line, isTrouble && styles.trouble]}
          >
            {state}
          </Text>
        )}
      </View>
      {!state && track && (
        <Text numberOfLines={lines} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.line}>
          {trackLine(track)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Its height does not follow the text, so the buttons never move under a driver's finger.
  display: { flex: 2, justifyContent: 'center', overflow: 'hidden' },
  name: {
    fontFamily: FONT.bold,
    fontSize: 40,
    lineHeight: 48,
    textAlign: 'center',
    color: CAR_COLOURS.text,
  },
  line: {
    fontFamily: FONT.medium,
    fontSize: 24,
    lineHeight: 32,
    textAlign: 'center',
    color: CAR_COLOURS.mutedText,
  },
  trouble: { color: CAR_COLOURS.trouble },
});
