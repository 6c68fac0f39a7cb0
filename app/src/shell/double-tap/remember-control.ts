/** The part of the DOM that a phone's views have too. */
export interface TappedView {
  readonly tagName: string;
  readonly textContent: string | null;
  readonly childElementCount: number;
  readonly parentElement: TappedView | null;
}

function withAncestors(view: TappedView): TappedView[] {
  const views = [view];
  for (let parent = view.parentElement; parent; parent = parent.parentElement) views.push(parent);
  return views;
}

/** What a view says. An icon says nothing, so the row that it sits in speaks for it. */
function captionOf(view: TappedView): string | null | undefined {
  const [, ...ancestors] = withAncestors(view);
  return view.textContent || ancestors.find((row) => row.childElementCount > 1)?.textContent;
}

/** Call it as a tap lands. What it returns tells whether a later tap is on the same control. */
export function rememberControl(
  first: TappedView,
  scrolls: (view: TappedView) => boolean,
): (later: TappedView) => boolean {
  // A list reuses its views for other items, so there the same view may be another control.
  const isInList = withAncestors(first).some(scrolls);
  const caption = isInList && captionOf(first);
  return (later) =>
    (withAncestors(first).includes(later) || withAncestors(later).includes(first)) &&
    (!isInList || captionOf(first) === caption);
}
