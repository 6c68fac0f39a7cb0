import { useStore } from 'zustand';
import { SESSION_STATE, wantsSound } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';
import { playerText, statusLine } from '@/locales/player';
import { useText } from '@/locales/use-text';

interface PlaybackStatus {
  /** Connecting, retrying, offline, unavailable or paused, in words. Undefined while playing. */
  status?: string;
  /** Whether the main button is Pause. */
  isOn: boolean;
  isWaiting: boolean;
  isTrouble: boolean;
  /** Whether to offer "Next station". */
  isUnavailable: boolean;
}

/** The playback state as every player view shows it. */
export function usePlaybackStatus(): PlaybackStatus {
  const { playback } = useServices();
  const phase = useStore(playback.store, (state) => state.phase);
  const text = useText(playerText);
  const isOn = wantsSound(phase);
  return {
    status: useStore(playback.store, (state) => statusLine(state, text)),
    isOn,
    isWaiting: isOn && phase !== 'playing',
    isTrouble: SESSION_STATE[phase] === 'error',
    isUnavailable: phase === 'unavailable' || phase === 'stillTrying',
  };
}
