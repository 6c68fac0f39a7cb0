import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { HEART_REACH, StationTile } from './station-tile';

export function FavouritesRow({ tileSize }: { tileSize: number }): ReactNode {
  const { status, entries } = useStore(useServices().favourites.store);
  const { colors } = useAppTheme();
  const text = useText(homeText);
  const list = useMemo(
    () => ({ id: 'favourites', stations: entries.map(({ station }) => station) }),
    [entries],
  );

  if (entries.length === 0) {
    return (
      <Text variant="bodyMedium" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
        {{ loading: ' ', ready: text.noFavourites, failed: text.favouritesFailed }[status]}
      </Text>
    );
  }
  return (
    <FlatList
      horizontal
      testID="favourites"
      data={list.stations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StationTile station={item} list={list} size={tileSize} />}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tiles}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN },
  row: { marginTop: -HEART_REACH },
  tiles: { paddingHorizontal: SCREEN_MARGIN, gap: HEART_REACH },
});
