import type { CaptureResult } from '@/core/recordings/capture';
import type { StopReason } from '@/core/recordings/limits';
import { defineText } from './language';

export const recordingsText = defineText(
  {
    dateLocale: 'en-GB',
    record: 'Record',
    stopRecording: 'Stop recording',
    recordingNow: 'Recording',
    doublesTraffic: 'You are on mobile data. Recording doubles the traffic.',
    saved: 'Saved to Recordings.',
    nothingSaved: 'Nothing was recorded.',
    reasons: {
      stopped: '',
      paused: 'Recording stopped with the radio.',
      'station-changed': 'Recording stopped because the station changed.',
      dropped: 'The connection to the station was lost.',
      'time-limit': 'Recording stopped at the limit of 3 hours.',
      'low-storage': 'Less than 200 MB of storage is free.',
      'write-failed': "The recording couldn't be written. Storage may be full.",
      'not-playing': 'A station can be recorded only while it plays.',
      unsupported:
        "This station's stream can't be recorded: only plain MP3 and AAC can, not HLS or Ogg.",
    } satisfies Record<StopReason, string>,
    kinds: { broadcast: 'Broadcast', voice: 'Voice message' },
    empty: 'No recordings yet',
    emptyHint: 'While a station plays, open Now Playing and tap Record.',
    loadFailed:
      "Your recordings couldn't be opened. Close any other copy of the app and start it again.",
    play: (title: string) => `Play ${title}`,
    pause: (title: string) => `Pause ${title}`,
    options: (title: string) => `Options for ${title}`,
    rename: 'Rename',
    share: 'Share',
    delete: 'Delete',
    name: 'Name',
    save: 'Save',
    nameMissing: 'Enter a name.',
    renameFailed: "The name couldn't be saved. Free some storage and try again.",
    deleteQuestion: 'Delete this recording?',
    deleteWarning: (title: string) => `“${title}” will be removed from this device for good.`,
    deleteFailed: "The recording couldn't be deleted. Please try again.",
    shareFailed: "The recording couldn't be shared. Please try again.",
    fileMissing: "This recording's file is no longer on this device.",
    unplayable: "This recording couldn't be played.",
  },
  {
    dateLocale: 'el-GR',
    record: 'Εγγραφή',
    stopRecording: 'Διακοπή εγγραφής',
    recordingNow: 'Γίνεται εγγραφή',
    doublesTraffic: 'Χρησιμοποιείτε δεδομένα κινητής. Η εγγραφή διπλασιάζει την κατανάλωση.',
    saved: 'Αποθηκεύτηκε στις Εγγραφές.',
    nothingSaved: 'Δεν έγινε εγγραφή.',
    reasons: {
      stopped: '',
      paused: 'Η εγγραφή σταμάτησε μαζί με το ραδιόφωνο.',
      'station-changed': 'Η εγγραφή σταμάτησε επειδή άλλαξε ο σταθμός.',
      dropped: 'Χάθηκε η σύνδεση με τον σταθμό.',
      'time-limit': 'Η εγγραφή έφτασε το όριο των 3 ωρών.',
      'low-storage': 'Ο ελεύθερος χώρος είναι κάτω από 200 MB.',
      'write-failed': 'Η εγγραφή διακόπηκε. Ίσως δεν υπάρχει ελεύθερος χώρος.',
      'not-playing': 'Η εγγραφή γίνεται μόνο όσο παίζει ο σταθμός.',
      unsupported:
        'Δεν είναι δυνατή η εγγραφή αυτού του σταθμού: υποστηρίζονται ροές MP3 και AAC, όχι HLS ή Ogg.',
    },
    kinds: { broadcast: 'Εκπομπή', voice: 'Φωνητικό μήνυμα' },
    empty: 'Δεν υπάρχουν ακόμη εγγραφές',
    emptyHint:
      'Όσο παίζει ένας σταθμός, πατήστε το όνομά του στο κάτω μέρος της οθόνης και έπειτα το κουμπί εγγραφής.',
    loadFailed:
      'Οι εγγραφές σας δεν φορτώθηκαν. Κλείστε κάθε άλλο παράθυρο της εφαρμογής και ανοίξτε την ξανά.',
    play: (title) => `Αναπαραγωγή: ${title}`,
    pause: (title) => `Παύση: ${title}`,
    options: (title) => `Επιλογές: ${title}`,
    rename: 'Μετονομασία',
    share: 'Κοινοποίηση',
    delete: 'Διαγραφή',
    name: 'Όνομα',
    save: 'Αποθήκευση',
    nameMissing: 'Γράψτε ένα όνομα.',
    renameFailed: 'Το όνομα δεν αποθηκεύτηκε. Ελευθερώστε χώρο και δοκιμάστε ξανά.',
    deleteQuestion: 'Να διαγραφεί η εγγραφή;',
    deleteWarning: (title) => `Η εγγραφή «${title}» θα διαγραφεί οριστικά από τη συσκευή.`,
    deleteFailed: 'Η εγγραφή δεν διαγράφηκε. Δοκιμάστε ξανά.',
    shareFailed: 'Η κοινοποίηση δεν έγινε. Δοκιμάστε ξανά.',
    fileMissing: 'Το αρχείο αυτής της εγγραφής δεν υπάρχει πια στη συσκευή.',
    unplayable: 'Δεν είναι δυνατή η αναπαραγωγή αυτής της εγγραφής.',
  },
);

/** Why a recording ended, and whether it was saved. */
export function stopMessage(
  { reason, saved }: CaptureResult,
  text: typeof recordingsText.en,
): string {
  const why = text.reasons[reason];
  if (reason === 'not-playing' || reason === 'unsupported') return why;
  return `${why} ${saved ? text.saved : text.nothingSaved}`.trim();
}
