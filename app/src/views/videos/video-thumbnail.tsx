import type { VideoResult } from '@greek-radio/domain/models/video';
import videoIcon from '@iconify-icons/ic/round-smart-display';
import { Image } from 'expo-image';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { logFailure } from '@/core/platform/event-log';
import { useServices } from '@/core/use-services';
import { useText } from '@/locales/use-text';
import { videosText } from '@/locales/videos';
import { ON_PICTURE, VIDEO_ASPECT } from '@/theme/on-picture';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';

interface Props extends PropsWithChildren {
  video: VideoResult;
  style?: StyleProp<ViewStyle>;
}

/** A 16:9 picture, labelled if it is a sample's. Children lie over it. */
export function VideoThumbnail({ video, style, children }: Props): ReactNode {
  const { backend, network, videos } = useServices();
  const { colors } = useAppTheme();
  const text = useText(videosText);
  const [failedUri, setFailedUri] = useState<string>();
  const { thumbnailUrl, videoId } = video;
  const uri = thumbnailUrl.startsWith('/') ? backend.url + thumbnailUrl : thumbnailUrl;
  useEffect(() => {
    if (failedUri === undefined) return;
    const tryAgain = (): void => setFailedUri(undefined);
    const stops = [
      videos.answered.subscribe(tryAgain),
      network.store.subscribe(({ online }, before) => online && !before.online && tryAgain()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [failedUri, network, videos]);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {failedUri === uri ? (
        <Icon glyph={videoIcon} color={colors.outline} />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={videoId}
          onError={({ error }) => {
            logFailure('Loading a thumbnail', error);
            setFailedUri(uri);
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      {video.sample && (
        <Text variant="labelSmall" maxFontSizeMultiplier={1.3} numberOfLines={1} style={styles.tag}>
          {text.sample}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: VIDEO_ASPECT,
    borderRadius: 8,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 6,
    borderBottomLeftRadius: 8,
    overflow: 'hidden',
    fontSize: 10,
    color: ON_PICTURE.text,
    backgroundColor: ON_PICTURE.scrim,
  },
});
