import type { ChartEntry, VideoResult } from '@greek-radio/domain/models/video';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { FONT } from '@/theme/fonts';
import { useAppTheme } from '@/theme/theme';
import { VideoRow } from '@/views/videos/video-row';
import type { VideoSession } from '@/core/videos/video-session';
import { figureOf, spokenStanding } from './chart-wording';
import { MovementMark } from './movement-mark';
import { PODIUM_SIZE } from './podium';

interface Props {
  entry: ChartEntry;
  session: VideoSession;
  onPress(video: VideoResult): void;
}

export const ChartRow = memo(function ChartRow({ entry, session, onPress }: Props): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const isCurrent = useStore(session.store, ({ video }) => video?.videoId === entry.videoId);
  const topLook = entry.rank <= PODIUM_SIZE && [styles.top, { color: colors.tertiary }];

  return (
    <VideoRow
      video={entry}
      onPress={onPress}
      isCurrent={isCurrent}
      figure={figureOf(entry, text)}
      leading={
        <View role="img" aria-label={spokenStanding(entry, text)} style={styles.rank}>
          <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={[styles.number, topLook]}>
            {entry.rank}
          </Text>
          <MovementMark entry={entry} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  rank: { minWidth: 48, alignItems: 'center' },
  number: { fontFamily: FONT.bold, fontSize: 19 },
  top: { fontSize: 28, lineHeight: 32 },
});
