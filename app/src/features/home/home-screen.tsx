import type { Station } from '@greek-radio/domain/models/station';
import settingsIcon from '@iconify-icons/ic/outline-settings';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '@/core/use-services';
import { commonText } from '@/locales/common';
import { homeText } from '@/locales/home';
import { useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { CarModeButton } from '@/views/player/car-mode-button';
import { CataloguePlaceholder } from '@/views/stations/catalogue-placeholder';
import { IconButton } from '@/views/controls/icon-button';
import { MeanderBand } from '@/views/controls/meander-band';
import { OfflineStrip } from '@/views/frame/offline-strip';
import { Screen } from '@/views/frame/screen';
import { SectionHeading } from '@/views/controls/section-heading';
import { Top50Card } from '@/views/videos/top-50-card';
import { FavouritesRow } from './favourites-row';
import { HEART_REACH, StationTile } from './station-tile';

const SMALLEST_TILE = 84;
const USUAL_TILE = 130;

export function HomeScreen(): ReactNode {
  const { catalogue, toasts } = useServices();
  const { colors } = useAppTheme();
  const common = useText(commonText);
  const text = useText(homeText);
  const top = useStore(catalogue.store, (state) => state.top);
  const list = useMemo(() => ({ id: 'top', stations: top }), [top]);
  const { width, columns, tileSize } = useGrid();
  const [isRefreshing, setRefreshing] = useState(false);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    if (!(await catalogue.refresh())) toasts.show({ text: common.stationsFailed });
    setRefreshing(false);
  };
  const actions = (
    <>
      <CarModeButton />
      <IconButton
        glyph={settingsIcon}
        label={common.settings}
        onPress={() => router.navigate('/settings')}
      />
    </>
  );

  return (
    <Screen kind="tab" title={common.appName} actions={actions}>
      <View style={{ backgroundColor: colors.surfaceContainer }}>
        <MeanderBand width={width} height={12} color={colors.primary} />
      </View>
      <OfflineStrip />
      <FlatList<Station>
        key={columns}
        data={top}
        numColumns={columns}
        initialNumToRender={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StationTile station={item} list={list} size={tileSize} nameLines={2} />
        )}
        columnWrapperStyle={styles.row}
        contentContainerStyle={styles.content}
        refreshing={isRefreshing}
        onRefresh={refresh}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <FavouritesRow tileSize={Math.round(tileSize * 0.85)} />
            <Top50Card onPress={() => router.navigate('/top-50')} />
            <SectionHeading>{text.topStations}</SectionHeading>
          </>
        }
        ListEmptyComponent={CataloguePlaceholder}
      />
    </Screen>
  );
}

/** Three columns on a phone, more on a tablet, and fewer where large text needs the room. */
function useGrid(): { width: number; columns: number; tileSize: number } {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = window.width - left - right;
  const room = width - 2 * SCREEN_MARGIN + HEART_REACH;
  const fitting = (tile: number): number => Math.floor(room / (tile + HEART_REACH));
  const wanted = Math.max(3, fitting(USUAL_TILE));
  const columns = Math.max(2, Math.min(wanted, fitting(SMALLEST_TILE * window.fontScale)));
  return { width, columns, tileSize: Math.floor(room / columns - HEART_REACH) };
}

const styles = StyleSheet.create({
  content: { paddingBottom: SCREEN_MARGIN },
  header: { marginBottom: -HEART_REACH },
  row: { paddingHorizontal: SCREEN_MARGIN, gap: HEART_REACH },
});
