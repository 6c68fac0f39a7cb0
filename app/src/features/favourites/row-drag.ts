import { createRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';

const USUAL_ROW_HEIGHT = 72;
const FRAME_MS = 16;
/** Each frame, a row held past an edge scrolls the list by this share of its overhang. */
const SCROLL_RATE = 0.2;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

interface DragState {
  rowHeight: number;
  /** The row under the finger, and the place where it would be dropped. */
  held?: { id: string; place: number };
}

/** The geometry of dragging one of a scrolling list's equal rows. */
export class RowDrag {
  readonly store = createStore<DragState>(() => ({ rowHeight: USUAL_ROW_HEIGHT }));
  readonly scrollView = createRef<ComponentRef<typeof ScrollView>>();
  private view = { offset: 0, height: Infinity };
  private grip?: { id: string; count: number; startInView: number; distance: number };
  private scrolling?: ReturnType<typeof setInterval>;

  /** `heldTop` follows the finger, measured from the list's top. */
  constructor(readonly heldTop: SharedValue<number>) {}

  noteView(change: Partial<typeof this.view>): void {
    this.view = { ...this.view, ...change };
  }

  /** Large text makes the rows taller. */
  noteRowHeight(rowHeight: number): void {
    if (rowHeight > this.rowHeight) this.store.setState({ rowHeight });
  }

  isHolding(id: string): boolean {
    return this.grip?.id === id;
  }

  /** A second finger lifts nothing. */
  lift(id: string, place: number, count: number): void {
    if (this.grip) return;
    this.grip = { id, count, startInView: place * this.rowHeight - this.view.offset, distance: 0 };
    this.scrolling = setInterval(() => this.scrollAtEdge(), FRAME_MS);
    this.moveBy(0);
  }

  moveBy(distance: number): void {
    const { grip, rowHeight } = this;
    if (!grip) return;
    grip.distance = distance;
    const lastTop = (grip.count - 1) * rowHeight;
    const top = clamp(this.view.offset + grip.startInView + distance, 0, lastTop);
    this.heldTop.set(top);
    const next = { id: grip.id, place: Math.round(top / rowHeight) };
    const { held } = this.store.getState();
    if (held?.id !== next.id || held.place !== next.place) this.store.setState({ held: next });
  }

  /** The row counts as held until `save` is done, so that it never shows in its old place again. */
  async drop(save?: (place: number) => Promise<void>): Promise<void> {
    const { held } = this.store.getState();
    clearInterval(this.scrolling);
    this.grip = undefined;
    if (held) await save?.(held.place);
    if (!this.grip) this.store.setState({ held: undefined });
  }

  private get rowHeight(): number {
    return this.store.getState().rowHeight;
  }

  private scrollAtEdge(): void {
    const { grip, rowHeight, view } = this;
    if (!grip) return;
    const topInView = grip.startInView + grip.distance;
    const overhang = topInView - clamp(topInView, 0, view.height - rowHeight);
    const lastOffset = Math.max(0, grip.count * rowHeight - view.height);
    const offset = clamp(view.offset + overhang * SCROLL_RATE, 0, lastOffset);
    if (offset === view.offset) return;
    this.noteView({ offset });
    this.scrollView.current?.scrollTo({ y: offset, animated: false });
    this.moveBy(grip.distance);
  }
}
