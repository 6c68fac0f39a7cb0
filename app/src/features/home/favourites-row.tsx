import heartIcon from '@iconify-icons/ic/round-favorite-border';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { Icon } from '@/views/controls/icon';
import { PillButton } from '@/views/controls/pill-button';
import { SectionHeading } from '@/views/controls/section-heading';
import { useFavouriteList } from '@/views/stations/use-favourite-list';
import { HEART_REACH, StationTile, TileStrut } from './station-tile';

/** Its height is the same whatever it holds, so that a heart never moves the grid below it. */
export function FavouritesRow({ tileSize }: { tileSize: number }): ReactNode {
  const { list, whyEmpty } = useFavouriteList();
  const text = useText(homeText);
  const hasAny = list.stations.length > 0;

  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading>{text.favourites}</SectionHeading>
        {hasAny && (
          <View style={styles.seeAll}>
            <PillButton
              mode="text"
              label={text.seeAll}
              onPress={() => router.navigate('/favourites')}
            />
          </View>
        )}
      </View>
      <View style={styles.row}>
        <TileStrut size={tileSize} />
        {hasAny ? (
          <FlatList
            horizontal
            testID="favourites"
            data={list.stations}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <StationTile station={item} list={list} size={tileSize} nameLines={1} />
            )}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.tiles}
          />
        ) : (
          whyEmpty && <Hint text={whyEmpty} />
        )}
      </View>
    </View>
  );
}

function Hint({ text }: { text: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.hint, { borderColor: colors.outlineVariant }]}>
      <Icon glyph={heartIcon} size={32} color={colors.outline} />
      <Text variant="bodyMedium" style={[styles.hintText, { color: colors.onSurfaceVariant }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The hearts' reach overlaps the heading's foot, where "See all" has to stay on top.
  heading: { zIndex: 1, pointerEvents: 'box-none' },
  seeAll: { position: 'absolute', right: 4, bottom: -2 },
  row: { flexDirection: 'row', marginTop: -HEART_REACH },
  tiles: { paddingHorizontal: SCREEN_MARGIN, gap: HEART_REACH },
  hint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginTop: HEART_REACH,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 16,
  },
  hintText: { textAlign: 'center' },
});
