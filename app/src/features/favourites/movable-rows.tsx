import type { Station } from '@greek-radio/domain/models/station';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { StationList } from '@/core/radio/playback-state';
import { useAppTheme } from '@/theme/theme';
import { StationLine } from '@/views/stations/station-line';
import { useIsTunedIn } from '@/views/stations/use-is-tuned-in';
import { MoveHandle } from './move-handle';
import { RowDrag } from './row-drag';

const SLIDE = { duration: 150 };

export function MovableRows({ list }: { list: StationList }): ReactNode {
  const heldTop = useSharedValue(0);
  const [drag] = useState(() => new RowDrag(heldTop));
  const { rowHeight, held } = useStore(drag.store);
  const { scrollView } = drag;
  useEffect(() => () => void drag.drop(), [drag]);

  const order = list.stations.map(({ id }) => id).filter((id) => id !== held?.id);
  if (held) order.splice(held.place, 0, held.id);

  return (
    <GestureHandlerRootView>
      <ScrollView
        ref={scrollView}
        testID="favourites"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => drag.noteView({ offset: nativeEvent.contentOffset.y })}
        onLayout={({ nativeEvent }) => drag.noteView({ height: nativeEvent.layout.height })}
        contentContainerStyle={{ height: order.length * rowHeight }}
      >
        {list.stations.map((station) => (
          <Row
            key={station.id}
            station={station}
            list={list}
            place={order.indexOf(station.id)}
            drag={drag}
          />
        ))}
      </ScrollView>
    </GestureHandlerRootView>
  );
}

interface RowProps {
  station: Station;
  list: StationList;
  place: number;
  drag: RowDrag;
}

const Row = memo(function Row({ station, list, place, drag }: RowProps): ReactNode {
  const { colors } = useAppTheme();
  const top = useStore(drag.store, ({ rowHeight }) => place * rowHeight);
  const isHeld = useStore(drag.store, ({ held }) => held?.id === station.id);
  const isRaised = useIsTunedIn(station.id) || isHeld;
  const { heldTop } = drag;
  const position = useAnimatedStyle(() => ({
    top: isHeld ? heldTop.get() : withTiming(top, SLIDE),
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => drag.noteRowHeight(nativeEvent.layout.height)}
      style={[
        styles.row,
        isHeld && styles.held,
        isRaised && { backgroundColor: colors.surfaceContainer },
        position,
      ]}
    >
      <View style={styles.station}>
        <StationLine station={station} list={list} />
      </View>
      <MoveHandle station={station} place={place} count={list.stations.length} drag={drag} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  held: { zIndex: 1, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
  // The handle takes the place of the line's own end margin.
  station: { flex: 1, marginRight: -8 },
});
