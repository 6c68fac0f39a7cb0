// Touches as a phone delivers them, after React Native's ReactNativeResponder.js. Testing Library's
// own press goes straight to the control, so no view around it could take the touch.
import { sleep } from './phone';

const TAG_NAMES = { Text: 'RN:Paragraph', RCTScrollView: 'RN:ScrollView' };
const TOUCH_MS = 50;
const views = new WeakMap();
let clock = 0;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const childElements = (element) => element.children.filter((child) => typeof child !== 'string');

function viewOf(element) {
  if (!element) return null;
  if (!views.has(element)) {
    views.set(element, {
      tagName: TAG_NAMES[element.type] ?? `RN:${element.type}`,
      measure() {},
      get parentElement() {
        return viewOf(element.parent);
      },
      get childElementCount() {
        return childElements(element).length;
      },
      get textContent() {
        return textOf(element);
      },
    });
  }
  return views.get(element);
}

/**
 * Touches an element `afterMs` after the last touch ended, by the touches' own clock, so that a slow
 * test changes nothing. All touches land on one spot, unless `x` or `slideBy` says otherwise.
 */
export async function tap(element, { afterMs = 1000, x = 100, slideBy = 0 } = {}) {
  const outwards = [];
  for (let node = element; node; node = node.parent) outwards.push(node);
  const inwards = [...outwards].reverse();
  const send = (node, handler, pageX) =>
    node?.props[handler]?.({
      target: viewOf(element),
      currentTarget: viewOf(node),
      nativeEvent: { pageX, pageY: 300, timestamp: clock, touches: [], changedTouches: [] },
      persist() {},
    });

  clock += afterMs;
  const responder =
    inwards.find((node) => send(node, 'onStartShouldSetResponderCapture', x) === true) ??
    outwards.find((node) => send(node, 'onStartShouldSetResponder', x) === true);
  send(responder, 'onResponderGrant', x);

  clock += TOUCH_MS;
  send(responder, slideBy ? 'onResponderTerminate' : 'onResponderRelease', x + slideBy);
  for (const node of inwards) send(node, 'onTouchEndCapture', x + slideBy);
  await sleep(TOUCH_MS);
}
