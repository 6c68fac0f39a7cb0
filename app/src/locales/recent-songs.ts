import { defineText } from './language';

const MOMENT = {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;

export const heardSongsText = defineText(
  {
    title: 'Recent songs',
    empty: 'No songs yet',
    emptyHint: 'Play a station that names its songs. The list stays on this device.',
    when: (heardAt: number) => new Date(heardAt).toLocaleString('en-GB', MOMENT),
    watchVideo: 'watch its video',
    share: (title: string) => `Share ${title}`,
    clear: 'Clear',
    clearQuestion: 'Clear recent songs?',
    clearWarning: "The list can't be brought back.",
  },
  {
    title: 'Πρόσφατα τραγούδια',
    empty: 'Δεν υπάρχουν τραγούδια ακόμη',
    emptyHint: 'Ακούστε έναν σταθμό που στέλνει τίτλους. Η λίστα μένει σε αυτή τη συσκευή.',
    when: (heardAt) => new Date(heardAt).toLocaleString('el-GR', MOMENT),
    watchVideo: 'προβολή του βίντεο',
    share: (title) => `Κοινοποίηση: ${title}`,
    clear: 'Εκκαθάριση',
    clearQuestion: 'Να σβηστούν τα πρόσφατα τραγούδια;',
    clearWarning: 'Η λίστα δεν μπορεί να επανέλθει.',
  },
);
