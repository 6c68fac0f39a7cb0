import { createServices } from '@/shell/create-services';
import { closeAfterTest } from './opened';
import { eventually } from './phone';

/** The app without its screens, once it has looked for a catalogue. `quit` ends this run. */
export async function startServices() {
  const { services, dispose } = createServices();
  closeAfterTest(dispose);
  await eventually(() => expect(services.catalogue.store.getState().status).not.toBe('loading'));
  return {
    ...services,
    quit: dispose,
    /** As a tap on Home does. */
    tap(stationId) {
      const { byId, top } = services.catalogue.store.getState();
      services.playback.play(byId.get(stationId), { id: 'top', stations: top });
    },
    phase: () => services.playback.store.getState().phase,
  };
}
