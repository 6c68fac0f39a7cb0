import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { ON_PICTURE } from '@/theme/on-picture';
import type { PageLink } from '@/core/videos/page-link';

export interface PlayerFrameProps {
  link: PageLink;
  url: string;
  title: string;
}

// The library would open whatever this list refuses in another app, so we refuse it ourselves.
const EVERY_ORIGIN = ['*'];
const EMBEDDED_PAGE = /^(https:|about:)/;

const withoutFragment = (url: string): string => url.replace(/#.*/, '');

/** The player page in the phone's web view. */
export function PlayerFrame({ link, url, title }: PlayerFrameProps): ReactNode {
  const view = useRef<WebView<object>>(null);
  useEffect(
    () =>
      link.commands.subscribe((command) =>
        view.current?.injectJavaScript(
          `window.postMessage(${JSON.stringify(command)}, '*'); true;`,
        ),
      ),
    [link],
  );
  const isOurPage = (address: string): boolean =>
    withoutFragment(address) === withoutFragment(new URL(url).href);
  const noteKilled = (): void => link.noteLost('the system ended its page');

  return (
    <WebView<object>
      ref={view}
      source={{ uri: url }}
      accessibilityLabel={title}
      style={styles.view}
      onMessage={({ nativeEvent }) => link.receive(nativeEvent.data)}
      onError={({ nativeEvent }) => link.noteLost(nativeEvent.description)}
      onHttpError={({ nativeEvent }) =>
        link.noteLost(`its page got HTTP ${nativeEvent.statusCode}`)
      }
      onRenderProcessGone={noteKilled}
      onContentProcessDidTerminate={noteKilled}
      originWhitelist={EVERY_ORIGIN}
      // iOS asks about frames too. Android asks only about the page, and sends no `isTopFrame`.
      onShouldStartLoadWithRequest={(request) =>
        isOurPage(request.url) || (request.isTopFrame === false && EMBEDDED_PAGE.test(request.url))
      }
      // Without a handler, iOS would load a new window's address in place of the page.
      onOpenWindow={() => {}}
      // On Android an https page may then play an http video, and still runs no http script.
      mixedContentMode="compatibility"
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      allowsFullscreenVideo
      allowsPictureInPictureMediaPlayback={false}
      mediaCapturePermissionGrantType="deny"
      allowsLinkPreview={false}
      scrollEnabled={false}
      setBuiltInZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({ view: { backgroundColor: ON_PICTURE.stage } });
