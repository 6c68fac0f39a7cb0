import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, View } from 'react-native';
import { audioSystem } from '../support/fake-expo-audio';
import { nativeCommands, nativeModule } from '../support/fake-web-view';
import { launchApp } from '../support/launch-app';
import { eventually, lockPhone, sleep } from '../support/phone';
import { startServers } from '../support/servers';

const webView = () => screen.getByTestId('web-view', { includeHiddenElements: true }).props;
const button = (name) => eventually(() => screen.getByRole('button', { name }));
const post = (data) => webView().onMessage({ nativeEvent: { data } });

/** What the page would hear, if the injected scripts ran in it. */
function commands() {
  const heard = [];
  for (const [, script] of nativeCommands.injectJavaScript.mock.calls) {
    new Function('window', script)({ postMessage: (command) => heard.push(command) });
  }
  return heard;
}

function status(fields) {
  const key = new URL(webView().source.uri).hash.slice(1);
  const playing = { state: 'playing', embedded: false, position: 3, duration: 12 };
  return JSON.stringify({ key, videoId: 'ballos', ...playing, ...fields });
}

/** A page with no video says that it is ready. */
async function greet() {
  await eventually(webView);
  await sleep(100);
  post(status({ state: 'idle', videoId: '' }));
}

async function openPlayer() {
  const stack = await startServers();
  await launchApp('/video?id=ballos');
  await eventually(() => expect(webView().source.uri).toContain('videoId=ballos'));
  return stack;
}

beforeEach(() => nativeCommands.injectJavaScript.mockClear());

test('the web view shows our page, plays inline with no tap, and stays on it', async () => {
  const { url } = await openPlayer();
  const { uri } = webView().source;
  expect(uri.startsWith(`${url}/videos/player?videoId=ballos#`)).toBe(true);
  expect(webView()).toMatchObject({
    messagingEnabled: true,
    mediaPlaybackRequiresUserAction: false,
    hasOnOpenWindowEvent: true,
    ...Platform.select({
      android: {
        allowsFullscreenVideo: true,
        allowFileAccess: false,
        mixedContentMode: 'compatibility',
      },
      ios: { allowsInlineMediaPlayback: true, allowsPictureInPictureMediaPlayback: false },
    }),
  });

  function mayLoad(address, isTopFrame = true) {
    // Android's event never says which frame it is about.
    const frame = Platform.OS === 'ios' ? { isTopFrame } : {};
    const nativeEvent = { url: address, lockIdentifier: 1, ...frame };
    webView().onShouldStartLoadWithRequest({ nativeEvent });
    return nativeModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0];
  }
  expect(mayLoad(uri)).toBe(true);
  expect(mayLoad(`${url}/stations`)).toBe(false);
  expect(mayLoad('https://127.0.0.1:9/site')).toBe(false);
  expect(mayLoad('tel:100', false)).toBe(false);
  expect(mayLoad('https://127.0.0.1:9/embed', false)).toBe(Platform.OS === 'ios');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('only well-formed messages with the key count, and commands reach the page', async () => {
  await openPlayer();
  post(status());
  await eventually(() => expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 3 }));

  const ended = { state: 'ended' };
  post(status({ ...ended, key: 'an embedded page' }));
  post(status({ ...ended, position: 'soon' }));
  post(status({ ...ended, videoId: 'armenaki' }));
  post(status({ ...ended, padding: 'x'.repeat(2000) }));
  ['', 'null', '{', undefined].forEach(post);
  expect(commands()).toEqual([]);

  const increment = { nativeEvent: { actionName: 'increment' } };
  await fireEvent(screen.getByRole('slider'), 'accessibilityAction', increment);
  await fireEvent.press(await button('Pause'));
  await fireEvent.press(await button(/Αρμενάκι/));
  expect(commands()).toEqual([
    { type: 'seek', seconds: 8 },
    { type: 'pause' },
    { type: 'load', videoId: 'armenaki', from: 0 },
  ]);
});

test('when the system kills the page, a new one goes on from the same second', async () => {
  await openPlayer();
  post(status());
  const { source, onRenderProcessGone, onContentProcessDidTerminate } = webView();
  (Platform.OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone)({ nativeEvent: {} });

  await eventually(() => expect(webView().source.uri).not.toBe(source.uri));
  await greet();
  expect(commands()).toEqual([{ type: 'load', videoId: 'ballos', from: 3 }]);
});

test('the picture lies over its room, and stands aside while the screen slides', async () => {
  View.prototype.measure.mockImplementation((report) => report(0, 0, 390, 220, 0, 111));
  await openPlayer();
  const stage = () => screen.getByTestId('stage', { includeHiddenElements: true });
  const isPlaced = () =>
    expect(stage()).toHaveStyle({ top: 111, left: 0, width: 390, height: 220 });
  await eventually(isPlaced);

  let nativeScreen = screen.getByRole('slider');
  while (!nativeScreen.props.onWillDisappear) nativeScreen = nativeScreen.parent;
  for (const [start, end] of [
    ['onWillAppear', 'onAppear'],
    ['onWillDisappear', 'onGestureCancel'],
  ]) {
    nativeScreen.props[start]();
    await eventually(() => expect(stage()).toHaveStyle({ opacity: 0 }));
    nativeScreen.props[end]();
    await eventually(isPlaced);
  }
});

test('Watch video stops the radio, locking pauses the video, and leaving offers the radio', async () => {
  const { standins } = await startServers({
    stations: { a: { title: 'Δείγμα Κυκλάδων - Μπάλος' } },
  });
  await launchApp();
  await fireEvent.press(await button('Stand-in a'));
  await fireEvent.press(await button('Open Now Playing'));
  await eventually(() => expect(screen.getByRole('button', { name: 'Watch video' })).toBeEnabled());
  await greet();
  await fireEvent.press(await button('Watch video'));
  expect(commands()).toEqual([{ type: 'load', videoId: 'ballos', from: 0 }]);
  await button('Next video');
  expect(audioSystem.sounding).toEqual([]);

  post(status());
  lockPhone({ freezeTimers: false });
  expect(commands().at(-1)).toEqual({ type: 'pause' });

  await fireEvent.press(await button('Back'));
  await fireEvent.press(await button('Resume radio'));
  await eventually(() => expect(audioSystem.sounding).toEqual([standins.a.url]));
});
