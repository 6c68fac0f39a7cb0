import homeIcon from '@iconify-icons/ic/round-home';
import recordingsIcon from '@iconify-icons/ic/round-graphic-eq';
import browseIcon from '@iconify-icons/ic/round-radio';
import searchIcon from '@iconify-icons/ic/round-search';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { commonText } from '@/locales/common';
import { useText } from '@/locales/use-text';
import { FONT } from '@/theme/fonts';
import { SHORT_SCREEN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { MiniPlayer } from '@/views/player/mini-player';

const TABS = {
  index: { label: 'home', icon: homeIcon },
  browse: { label: 'browse', icon: browseIcon },
  search: { label: 'search', icon: searchIcon },
  recordings: { label: 'recordings', icon: recordingsIcon },
} as const;

/** The mini player over the four tabs. Both take their own space and cover no row. */
export function TabBar({ state, navigateToTab, emitter, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme();
  const text = useText(commonText);
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[safeArea, { backgroundColor: colors.surfaceContainer }]}>
      <MiniPlayer />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof typeof TABS];
          const isActive = index === state.index;
          const press = (): void => {
            emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isActive) navigateToTab(route.key);
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={text[label]}
              aria-selected={isActive}
              onPress={press}
              style={({ pressed }) => [
                styles.tab,
                isShort && styles.shortTab,
                pressed && styles.pressed,
              ]}
            >
              <View style={[styles.pill, isActive && { backgroundColor: colors.primaryContainer }]}>
                <Icon glyph={icon} color={isActive ? colors.onPrimaryContainer : undefined} />
              </View>
              <Text
                variant="labelMedium"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={[
                  styles.label,
                  isActive ? styles.activeLabel : { color: colors.onSurfaceVariant },
                ]}
              >
                {text[label]}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 80, alignItems: 'center', justifyContent: 'center', gap: 4 },
  shortTab: { minHeight: 48, flexDirection: 'row' },
  pressed: { opacity: 0.6 },
  // Android drops the radius of a view whose background arrives later, unless it clips.
  pill: {
    width: 64,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { letterSpacing: 0 },
  activeLabel: { fontFamily: FONT.bold },
});
