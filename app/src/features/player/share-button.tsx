import type { Station } from '@greek-radio/domain/models/station';
import shareIcon from '@iconify-icons/ic/outline-share';
import type { ReactNode } from 'react';
import { useServices } from '@/core/use-services';
import { contactText } from '@/locales/contact';
import { useText } from '@/locales/use-text';
import { IconButton } from '@/views/controls/icon-button';
import { useShareText } from '@/views/frame/use-share-text';

export function ShareButton({ station }: { station: Station }): ReactNode {
  const { playback, titles } = useServices();
  const text = useText(contactText);
  const share = useShareText();
  const shareSong = (): void => {
    // The broadcast goes on during a silence, so the last title is no longer known to be on air.
    const track =
      playback.store.getState().phase === 'playing' ? titles.store.getState().track : null;
    share(text.listeningTo(station.name, track?.title ?? track?.rawTitle));
  };
  return <IconButton glyph={shareIcon} label={text.share} onPress={shareSong} />;
}
