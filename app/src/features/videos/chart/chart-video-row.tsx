import type { ChartEntry, VideoResult } from '@greek-radio/domain/models/video';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { SectionHeading } from '@/views/controls/section-heading';
import { useVideoPlayer } from '@/views/videos/video-player';
import { VideoRow } from '@/views/videos/video-row';
import { isRanked, viewsOf, type ChartItem } from './chart-item';
import { figureOf } from './chart-wording';
import { RankColumn } from './rank-column';

interface Props {
  entry: ChartEntry;
  onPress(video: VideoResult): void;
}

export const ChartVideoRow = memo(function ChartVideoRow({ entry, onPress }: Props): ReactNode {
  const { session } = useVideoPlayer();
  const text = useText(videosText);
  const isCurrent = useStore(session.store, ({ video }) => video?.videoId === entry.videoId);
  const standing = isRanked(entry) && {
    figure: figureOf(entry, text),
    leading: <RankColumn item={entry} />,
  };
  return <VideoRow video={entry} onPress={onPress} isCurrent={isCurrent} {...standing} />;
});

/** Stands above the videos that only fill the list. */
export function UnrankedDivider({ first }: { first: ChartItem }): ReactNode {
  const text = useText(videosText);
  return (
    <>
      <Divider bold style={styles.divider} />
      <SectionHeading>
        {viewsOf(first) === undefined ? text.unplayed : text.unviewed}
      </SectionHeading>
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginHorizontal: SCREEN_MARGIN, marginTop: 8 } });
