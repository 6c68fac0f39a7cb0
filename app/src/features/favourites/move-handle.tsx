import type { Station } from '@greek-radio/domain/models/station';
import handleIcon from '@iconify-icons/ic/round-drag-handle';
import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useServices } from '@/core/use-services';
import { favouritesText } from '@/locales/favourites';
import { useText } from '@/locales/use-text';
import { Icon } from '@/views/controls/icon';
import { useMenu } from '@/views/controls/use-menu';
import { useSaveFavourites } from '@/views/stations/use-favourite';
import type { RowDrag } from './row-drag';

/** Less than it takes to start a scroll, so that the drag wins. */
const DRAG_SLOP = 6;

interface Props {
  station: Station;
  place: number;
  count: number;
  drag: RowDrag;
}

/** Dragging it moves a favourite. A tap, a key or a screen reader gets the moves as a list. */
export function MoveHandle({ station, place, count, drag }: Props): ReactNode {
  const { favourites } = useServices();
  const save = useSaveFavourites();
  const showMenu = useMenu();
  const text = useText(favouritesText);

  const moveTo = (target: number): Promise<void> => {
    AccessibilityInfo.announceForAccessibility(text.place(station.name, target + 1, count));
    return save(favourites.move(station.id, target));
  };
  const pan = usePanGesture({
    testID: `drag-${station.id}`,
    disableReanimated: true,
    activeOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onActivate: () => drag.lift(station.id, place, count),
    onUpdate: ({ translationY }) => drag.isHolding(station.id) && drag.moveBy(translationY),
    onDeactivate({ canceled }) {
      if (drag.isHolding(station.id)) void drag.drop(canceled ? undefined : moveTo);
    },
  });

  const targets = { top: 0, up: place - 1, down: place + 1, bottom: count - 1 };
  const moves = (['top', 'up', 'down', 'bottom'] as const)
    .filter((name) => targets[name] !== place && targets[name] >= 0 && targets[name] < count)
    .map((name) => ({ name, label: text.moves[name], run: () => void moveTo(targets[name]) }));

  return (
    <GestureDetector gesture={pan}>
      <Pressable
        role="button"
        aria-label={text.move(text.place(station.name, place + 1, count))}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        // In a browser, the end of a drag is also a click.
        onPress={() =>
          drag.store.getState().held?.id !== station.id && showMenu(station.name, moves)
        }
        style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
      >
        <Icon glyph={handleIcon} />
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { padding: 12 },
  pressed: { opacity: 0.6 },
});
