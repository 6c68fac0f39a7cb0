import { commonText } from './common';
import { defineText } from './language';

export const playerText = defineText(
  {
    play: 'Play',
    pause: 'Pause',
    stop: 'Stop',
    next: 'Next station',
    previous: 'Previous station',
    expandPlayer: 'Open Now Playing',
    nowPlaying: 'Now Playing',
    nothingPlaying: 'Nothing is playing. Choose a station to begin.',
    chooseStation: 'Choose a station',
    watchVideo: 'Watch video',
    live: 'Live',
    retrying: (attempt: number) => `Retrying (${attempt} of 3)…`,
    status: {
      connecting: 'Connecting…',
      stalled: 'Buffering…',
      offline: commonText.en.offline,
      stillTrying: 'Station unavailable. Still trying…',
      unavailable: 'Station unavailable',
      listUnavailable: 'No station in this list is available',
      paused: 'Paused',
    },
  },
  {
    play: 'Αναπαραγωγή',
    pause: 'Παύση',
    stop: 'Διακοπή',
    next: 'Επόμενος σταθμός',
    previous: 'Προηγούμενος σταθμός',
    expandPlayer: 'Άνοιγμα του «Παίζει τώρα»',
    nowPlaying: 'Παίζει τώρα',
    nothingPlaying: 'Δεν παίζει τίποτα. Διαλέξτε έναν σταθμό για να ξεκινήσετε.',
    chooseStation: 'Διαλέξτε σταθμό',
    watchVideo: 'Δείτε το βίντεο',
    live: 'Ζωντανά',
    retrying: (attempt) => `Νέα προσπάθεια (${attempt} από 3)…`,
    status: {
      connecting: 'Σύνδεση…',
      stalled: 'Φόρτωση…',
      offline: commonText.el.offline,
      stillTrying: 'Μη διαθέσιμος σταθμός. Η προσπάθεια συνεχίζεται…',
      unavailable: 'Μη διαθέσιμος σταθμός',
      listUnavailable: 'Κανένας σταθμός της λίστας δεν είναι διαθέσιμος',
      paused: 'Σε παύση',
    },
  },
);

export type PlayerText = typeof playerText.en;
type Status =
  | { phase: 'retrying'; retry: number }
  | { phase: keyof PlayerText['status'] | 'playing' | 'idle'; retry?: undefined };

/** What to say in place of the song. Undefined while all is well. */
export function statusLine({ phase, retry }: Status, text: PlayerText): string | undefined {
  if (phase === 'playing' || phase === 'idle') return undefined;
  return phase === 'retrying' ? text.retrying(retry) : text.status[phase];
}
