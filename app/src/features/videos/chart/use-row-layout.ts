import type { ChartEntry } from '@greek-radio/domain/models/video';
import { useMemo } from 'react';
import type { FlatListProps, LayoutChangeEvent } from 'react-native';

const USUAL_HEIGHT = 84;

interface RowLayout {
  measureHeader(event: LayoutChangeEvent): void;
  measureRow(videoId: string, event: LayoutChangeEvent): void;
  getItemLayout: FlatListProps<ChartEntry>['getItemLayout'];
}

function createRowLayout(): RowLayout {
  const heights = new Map<string, number>();
  let headerHeight = 0;
  return {
    measureHeader: ({ nativeEvent }) => void (headerHeight = nativeEvent.layout.height),
    measureRow: (videoId, { nativeEvent }) => void heights.set(videoId, nativeEvent.layout.height),
    getItemLayout(rows, index) {
      const heightAt = (at: number): number =>
        heights.get(rows?.[at]?.videoId ?? '') ?? USUAL_HEIGHT;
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
