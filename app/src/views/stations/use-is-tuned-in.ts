import { useStore } from 'zustand';
import { wantsSound } from '@/core/radio/playback-state';
import { useServices } from '@/core/use-services';

/** Whether this is the station that is sounding, or about to. */
export function useIsTunedIn(stationId: string): boolean {
  const { playback } = useServices();
  return useStore(
    playback.store,
    ({ station, phase }) => station?.id === stationId && wantsSound(phase),
  );
}
