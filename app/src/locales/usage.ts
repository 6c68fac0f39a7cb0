import { defineText } from './language';

export const usageText = defineText(
  {
    title: 'Data usage',
    periods: { today: 'Today', month: 'This month', allTime: 'All time' },
    networks: { wifi: 'Wi-Fi', cellular: 'Mobile' },
    lines: { stream: 'Listening', recording: 'Recording', title: 'Song titles', total: 'Total' },
    estimates:
      'These are close estimates, and video is not counted. Listening is worked out from the time played and the bitrate of the station.',
    unreadable: "The counts couldn't be read. Close any other copy of the app and start it again.",
    reset: 'Reset',
    resetQuestion: 'Reset data usage?',
    resetWarning: "Today, this month and all time go back to zero. This can't be undone.",
    resetFailed: "The counts couldn't be reset. Please try again.",
    meter: (size: string) => `${size} this session`,
    meterNetworks: { wifi: 'Wi-Fi', cellular: 'Mobile data', none: 'No network' },
    mobileDataNotice: 'You are listening on mobile data.',
  },
  {
    title: 'Χρήση δεδομένων',
    periods: { today: 'Σήμερα', month: 'Αυτόν τον μήνα', allTime: 'Από την αρχή' },
    networks: { wifi: 'Wi-Fi', cellular: 'Κινητό' },
    lines: { stream: 'Ακρόαση', recording: 'Εγγραφή', title: 'Τίτλοι', total: 'Σύνολο' },
    estimates:
      'Οι τιμές είναι κατά προσέγγιση και δεν περιλαμβάνουν τα βίντεο. Η ακρόαση υπολογίζεται από τη διάρκειά της και τον ρυθμό μετάδοσης του σταθμού.',
    unreadable:
      'Οι μετρήσεις δεν φορτώθηκαν. Κλείστε κάθε άλλο παράθυρο της εφαρμογής και ανοίξτε την ξανά.',
    reset: 'Μηδενισμός',
    resetQuestion: 'Να μηδενιστούν οι μετρήσεις;',
    resetWarning: 'Θα σβηστούν οι μετρήσεις όλων των ημερών. Η ενέργεια δεν αναιρείται.',
    resetFailed: 'Οι μετρήσεις δεν μηδενίστηκαν. Δοκιμάστε ξανά.',
    meter: (size) => `${size} μέχρι τώρα`,
    meterNetworks: { wifi: 'Wi-Fi', cellular: 'Δεδομένα κινητής', none: 'Χωρίς δίκτυο' },
    mobileDataNotice: 'Ακούτε με δεδομένα κινητής.',
  },
);
