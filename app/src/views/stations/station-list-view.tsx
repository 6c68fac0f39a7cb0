import type { Station } from '@greek-radio/domain/models/station';
import { FlashList, type FlashListProps, type ViewToken } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { StationLine } from './station-line';

/** How far past the screen rows are drawn, so that a fling shows no gap. */
const DRAW_DISTANCE = 1000;

/** For a list under a field: the first tap reaches a row, and a drag puts the keyboard away. */
export const TAPS_PASS_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

/** The positions of the rows that the listener last rested on. Those that fly past don't count. */
export type RowsInView = StoreApi<readonly number[]>;
export const createRowsInView = (): RowsInView => createStore<readonly number[]>(() => []);

interface Props extends Pick<
  FlashListProps<Station>,
  'ListEmptyComponent' | 'ListFooterComponent'
> {
  /** Next and previous follow this list. A new id starts at the top again. */
  list: StationList;
  /** The part of the list that is shown so far, where that is not all of it. */
  shown?: readonly Station[];
  /** Whoever keeps this for a list gets the list back where it was left. */
  rowsInView?: RowsInView;
}

/** Station rows, each showing what is on air where the backend knows. */
export function StationListView(props: Props): ReactNode {
  return <OneList key={props.list.id} {...props} />;
}

function OneList({ list, shown = list.stations, rowsInView: kept, ...parts }: Props): ReactNode {
  const [rowsInView] = useState(kept ?? createRowsInView);
  const [firstRow] = useState(rowsInView.getState()[0]);
  const noteRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Station>[] }) =>
      rowsInView.setState(
        viewableItems.flatMap(({ index }) => index ?? []),
        true,
      ),
    [rowsInView],
  );
  const renderRow = useCallback(
    ({ item, index }: { item: Station; index: number }) => (
      <OnAirRow station={item} position={index} list={list} rowsInView={rowsInView} />
    ),
    [list, rowsInView],
  );

  return (
    <FlashList
      testID="station-list"
      data={shown}
      keyExtractor={idOf}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      initialScrollIndex={firstRow && firstRow < shown.length ? firstRow : undefined}
      onViewableItemsChanged={noteRows}
      {...TAPS_PASS_KEYBOARD}
      {...parts}
    />
  );
}

const idOf = ({ id }: Station): string => id;

interface RowProps {
  station: Station;
  position: number;
  list: StationList;
  rowsInView: RowsInView;
}

function OnAirRow({ station, position, list, rowsInView }: RowProps): ReactNode {
  const isInView = useStore(rowsInView, (rows) => rows.includes(position));
  const { data, isError, isPaused } = useQuery({
    ...useServices().onAir.track(station.id),
    enabled: useIsFocused() && isInView && station.source === 'curated',
  });
  // A song that can't be confirmed is probably over, so the row goes back to genre and town.
  const track = data && !isError && !isPaused ? data : undefined;
  return <StationLine station={station} list={list} track={track} />;
}
