import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { PlayerFrameProps } from './player-frame';

const FILL = { width: '100%', height: '100%', border: 0 };

/** The player page in an iframe. */
export function PlayerFrame({ link, url, title }: PlayerFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useLayoutEffect(() => {
    const hear = ({ source, data }: MessageEvent): void => {
      if (source === frame.current?.contentWindow) link.receive(data);
    };
    const unsubscribe = link.commands.subscribe((command) =>
      frame.current?.contentWindow?.postMessage(command, new URL(url).origin),
    );
    addEventListener('message', hear);
    return () => {
      removeEventListener('message', hear);
      unsubscribe();
    };
  }, [link, url]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      allow="autoplay; encrypted-media; fullscreen"
      tabIndex={-1}
      style={FILL}
      onLoad={() => link.noteLoaded()}
    />
  );
}
