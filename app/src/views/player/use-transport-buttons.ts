import pauseIcon from '@iconify-icons/ic/round-pause';
import playIcon from '@iconify-icons/ic/round-play-arrow';
import nextIcon from '@iconify-icons/ic/round-skip-next';
import previousIcon from '@iconify-icons/ic/round-skip-previous';
import stopIcon from '@iconify-icons/ic/round-stop';
import { useServices } from '@/core/use-services';
import { playerText } from '@/locales/player';
import { useText } from '@/locales/use-text';
import type { IconButtonProps } from '@/views/controls/icon-button';
import { usePlaybackStatus } from './use-playback';

type Button = Pick<IconButtonProps, 'glyph' | 'label' | 'onPress'>;

/** The icon, label and action of each playback control, for any layout. */
export function useTransportButtons(): Record<'stop' | 'previous' | 'toggle' | 'next', Button> {
  const { playback } = useServices();
  const text = useText(playerText);
  const { isOn } = usePlaybackStatus();
  return {
    stop: { glyph: stopIcon, label: text.stop, onPress: () => playback.stop() },
    previous: { glyph: previousIcon, label: text.previous, onPress: () => playback.previous() },
    toggle: {
      glyph: isOn ? pauseIcon : playIcon,
      label: isOn ? text.pause : text.play,
      onPress: () => playback.toggle(),
    },
    next: { glyph: nextIcon, label: text.next, onPress: () => playback.next() },
  };
}
