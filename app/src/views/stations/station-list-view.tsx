import type { Station } from '@greek-radio/domain/models/station';
import { FlashList, type FlashListProps, type ViewToken } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { StationList } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { StationLine } from './station-line';

/** Rows that only fly past are not asked about, and a scroll costs a request a second at most. */
const LOOK_EVERY_MS = 1000;
/** How far past the screen rows are drawn, so that a fling shows no gap. */
const DRAW_DISTANCE = 1000;

/** For a list under a field: the first tap reaches a row, and a drag puts the keyboard away. */
export const TAPS_PASS_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

interface Props extends Pick<
  FlashListProps<Station>,
  'ListEmptyComponent' | 'ListFooterComponent'
> {
  /** Next and previous follow this list. A new id starts at the top again. */
  list: StationList;
  /** The part of the list that is shown so far, where that is not all of it. */
  shown?: readonly Station[];
}

/** Station rows, each showing what is on air where the backend knows. */
export function StationListView({ list, shown = list.stations, ...parts }: Props): ReactNode {
  const { onAir, network } = useServices();
  const visible = useRef<Station[]>([]);
  const noteVisible = useCallback(({ viewableItems }: { viewableItems: ViewToken<Station>[] }) => {
    visible.current = viewableItems.map(({ item }) => item);
  }, []);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        if (AppState.currentState === 'background' || !network.store.getState().online) return;
        void onAir.freshen(visible.current);
      }, LOOK_EVERY_MS);
      return () => clearInterval(timer);
    }, [onAir, network]),
  );
  const renderRow = useCallback(
    ({ item }: { item: Station }) => <OnAirRow station={item} list={list} />,
    [list],
  );

  return (
    <FlashList
      key={list.id}
      testID="station-list"
      data={shown}
      keyExtractor={idOf}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      onViewableItemsChanged={noteVisible}
      {...TAPS_PASS_KEYBOARD}
      {...parts}
    />
  );
}

const idOf = ({ id }: Station): string => id;

function OnAirRow({ station, list }: { station: Station; list: StationList }): ReactNode {
  const track = useStore(useServices().onAir.store, (tracks) => tracks[station.id]);
  return <StationLine station={station} list={list} track={track} />;
}
