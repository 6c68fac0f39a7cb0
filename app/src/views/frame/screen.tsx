import backIcon from '@iconify-icons/ic/round-arrow-back';
import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN, SHORT_SCREEN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { goBack } from './go-back';
import { IconButton } from '@/views/controls/icon-button';
import { MiniPlayer } from '@/views/player/mini-player';
import { MobileDataStrip } from './mobile-data-strip';

interface Props extends PropsWithChildren {
  title: string;
  /** A tab has no back arrow, and the tab bar keeps it clear of the home bar. */
  kind: 'tab' | 'page' | 'page-with-player';
  onBack?(): void;
  /** Icon buttons at the end of the app bar. */
  actions?: ReactNode;
  /** One colour for the bar and the page. */
  tint?: string;
  /** Gives the content the whole window, without mounting it again. */
  isBare?: boolean;
}

/** The app bar over a screen's content, clear of the system's bars. */
export function Screen({
  title,
  kind,
  onBack = goBack,
  actions,
  tint,
  isBare = false,
  children,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(commonText);
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const barColour = { backgroundColor: tint ?? colors.surfaceContainer };
  // A browser keeps a tab that was left in the page, where the keyboard could still reach it.
  const isHidden = !useIsFocused() && kind === 'tab' && process.env.EXPO_OS === 'web';

  return (
    <View
      style={[styles.fill, isHidden && styles.hidden, { backgroundColor: tint ?? colors.surface }]}
    >
      <View style={[sides, barColour, { paddingTop: insets.top }, isBare && styles.gone]}>
        <View style={[styles.bar, { minHeight: isShort ? 48 : 64 }]}>
          {kind !== 'tab' && (
            <IconButton
              glyph={backIcon}
              label={text.back}
              onPress={onBack}
              color={colors.onSurface}
            />
          )}
          <Text
            variant="titleLarge"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={[styles.title, kind === 'tab' && styles.tabTitle]}
          >
            {title}
          </Text>
          {actions}
        </View>
      </View>
      <View style={[styles.fill, !isBare && sides]}>
        {!isBare && <MobileDataStrip />}
        {children}
      </View>
      {kind !== 'tab' && !isBare && (
        <View
          style={[
            sides,
            kind === 'page-with-player' && barColour,
            { paddingBottom: insets.bottom },
          ]}
        >
          {kind === 'page-with-player' && <MiniPlayer />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gone: { display: 'none' },
  hidden: { visibility: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  title: { flex: 1, marginLeft: 4 },
  tabTitle: { marginLeft: SCREEN_MARGIN - 4 },
});
