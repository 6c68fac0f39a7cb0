import type { Genre } from '@greek-radio/domain/names/genres';
import backIcon from '@iconify-icons/ic/round-arrow-back';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { worldStationsQuery } from '@/core/stations/world-stations';
import { browseText } from '@/locales/browse';
import { commonText } from '@/locales/common';
import { useLanguage, useText } from '@/locales/use-text';
import { SCREEN_MARGIN } from '@/theme/sizes';
import { useAppTheme } from '@/theme/theme';
import { EmptyState, LoadingState } from '@/views/controls/empty-state';
import { IconButton } from '@/views/controls/icon-button';
import { PillButton } from '@/views/controls/pill-button';
import {
  createRowsInView,
  StationListView,
  type RowsInView,
} from '@/views/stations/station-list-view';
import { useBackButton } from '@/views/controls/use-back-button';

const PAGE_SIZE = 50;

export interface GenreView {
  genre: Genre;
  /** How many stations the pages so far hold. */
  count: number;
  rowsInView: RowsInView;
}

export function firstPageOf(genre: Genre): GenreView {
  return { genre, count: PAGE_SIZE, rowsInView: createRowsInView() };
}

interface Props {
  view: GenreView;
  /** With no view, the genre is closed. */
  onChange(view?: GenreView): void;
}

/** One genre's world stations, a page at a time. Next and previous go through all of them. */
export function GenreStations({ view, onChange }: Props): ReactNode {
  const { genre, count, rowsInView } = view;
  const { colors } = useAppTheme();
  const text = useText(browseText);
  const common = useText(commonText);
  const language = useLanguage();
  const { data: world, isError, refetch } = useQuery(worldStationsQuery);
  const list = useMemo(
    () => ({
      id: `world/${genre.id}`,
      stations: world?.filter(({ genres }) => genres.includes(genre.id)) ?? [],
    }),
    [world, genre],
  );
  const shown = useMemo(() => list.stations.slice(0, count), [list, count]);
  const onBack = useCallback(() => onChange(undefined), [onChange]);
  useBackButton(onBack, useIsFocused());

  const footer = (
    <View style={styles.footer}>
      <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
        {text.shownOf(shown.length, list.stations.length)}
      </Text>
      {shown.length < list.stations.length && (
        <PillButton
          mode="tonal"
          label={text.showMore}
          onPress={() => onChange({ ...view, count: count + PAGE_SIZE })}
        />
      )}
    </View>
  );
  const retry = { label: common.retry, run: () => void refetch() };

  return (
    <>
      <View style={styles.header}>
        <IconButton glyph={backIcon} label={text.backToGenres} onPress={onBack} />
        <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
          {genre[language]}
        </Text>
      </View>
      {world && (
        <StationListView
          list={list}
          shown={shown}
          rowsInView={rowsInView}
          ListFooterComponent={footer}
        />
      )}
      {!world &&
        (isError ? <EmptyState text={common.stationsFailed} action={retry} /> : <LoadingState />)}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 8, paddingLeft: 4 },
  title: { flex: 1 },
  footer: { alignItems: 'center', gap: 8, padding: SCREEN_MARGIN },
});
