import { defineText } from './language';

export const favouritesText = defineText(
  {
    place: (station: string, place: number, count: number) => `${station}, ${place} of ${count}`,
    move: (stationAndPlace: string) => `Move ${stationAndPlace}`,
    moves: { top: 'Move to top', up: 'Move up', down: 'Move down', bottom: 'Move to bottom' },
  },
  {
    place: (station, place, count) => `${station}, ${place} από ${count}`,
    move: (stationAndPlace) => `Μετακίνηση: ${stationAndPlace}`,
    moves: {
      top: 'Μετακίνηση στην αρχή',
      up: 'Μετακίνηση προς τα πάνω',
      down: 'Μετακίνηση προς τα κάτω',
      bottom: 'Μετακίνηση στο τέλος',
    },
  },
);
