import { useMemo } from 'react';
import type { FlatListProps, LayoutChangeEvent } from 'react-native';
import { keyOf, type ChartItem } from './chart-item';

const USUAL_HEIGHT = 84;

interface RowLayout {
  measureHeader(event: LayoutChangeEvent): void;
  measureRow(item: ChartItem, event: LayoutChangeEvent): void;
  getItemLayout: FlatListProps<ChartItem>['getItemLayout'];
}

function createRowLayout(): RowLayout {
  const heights = new Map<string, number>();
  let headerHeight = 0;
  return {
    measureHeader: ({ nativeEvent }) => void (headerHeight = nativeEvent.layout.height),
    measureRow: (item, { nativeEvent }) => void heights.set(keyOf(item), nativeEvent.layout.height),
    getItemLayout(rows, index) {
      const heightAt = (at: number): number =>
        (rows?.[at] && heights.get(keyOf(rows[at]))) ?? USUAL_HEIGHT;
      let offset = headerHeight;
      for (let above = 0; above < index; above++) offset += heightAt(above);
      return { index, offset, length: heightAt(index) };
    },
  };
}

/**
 * Works out each row's place from the heights above it. A browser reports when a row changes size
 * but not when it moves, so the list's own record goes wrong as the podium comes and goes.
 */
export function useRowLayout(): RowLayout {
  return useMemo(() => createRowLayout(), []);
}
