import { defineText } from './language';

export const voiceText = defineText(
  {
    title: 'Voice message',
    locked: 'Voice messages are locked',
    hold: 'Hold to record',
    holdHint: 'Or tap once to start, and again to stop.',
    releaseToStop: 'Release to stop',
    tapToStop: 'Tap to stop',
    problems: {
      denied:
        "Microphone access is off, so your message can't be recorded. Allow it in the system settings, then try again.",
      'broadcast-kept': 'The broadcast is still being recorded. Record your message after it.',
      'just-allowed': 'The microphone is ready. Hold the button and speak.',
      'too-short': 'That was too short. Keep holding while you speak.',
      failed:
        "Your message couldn't be recorded. Check the microphone and free storage, then try again.",
    },
    openSettings: 'Open settings',
    browserSettings: "Allow the microphone with the icon beside this page's address.",
    savedToRecordings: 'Saved to Recordings',
    sendToStation: 'Send to station',
    sendToFriend: 'Send to friend',
    recordAgain: 'Delete and record again',
    noAddress: (station: string) =>
      `We have no e-mail address for ${station}. Type it in the draft that opens.`,
    noStation: 'No station was chosen. Type its address in the draft that opens.',
    subjectForStation: (station: string) => `Voice message for ${station}`,
    body: 'My voice message is attached.',
    noMailApp: 'No e-mail account',
    shareInstead:
      'This device has no e-mail account set up. You can send the clip with another app.',
    sendFailed: "The e-mail couldn't be prepared. Your message is still in Recordings.",
    attachYourself: 'The clip was downloaded. Attach it to the e-mail.',
  },
  {
    title: 'Φωνητικό μήνυμα',
    locked: 'Τα φωνητικά μηνύματα είναι κλειδωμένα',
    hold: 'Κρατήστε πατημένο για ηχογράφηση',
    holdHint: 'Ή πατήστε μία φορά για έναρξη και ξανά για διακοπή.',
    releaseToStop: 'Αφήστε για διακοπή',
    tapToStop: 'Πατήστε για διακοπή',
    problems: {
      denied:
        'Για να ηχογραφήσετε μήνυμα, χρειάζεται πρόσβαση στο μικρόφωνο. Επιτρέψτε την από τις ρυθμίσεις της συσκευής και δοκιμάστε ξανά.',
      'broadcast-kept':
        'Η εγγραφή της εκπομπής συνεχίζεται. Ηχογραφήστε το μήνυμά σας όταν τελειώσει.',
      'just-allowed': 'Το μικρόφωνο είναι έτοιμο. Κρατήστε πατημένο το κουμπί και μιλήστε.',
      'too-short': 'Το μήνυμα ήταν πολύ σύντομο. Κρατήστε πατημένο το κουμπί όσο μιλάτε.',
      failed:
        'Το μήνυμα δεν ηχογραφήθηκε. Ελέγξτε το μικρόφωνο και τον ελεύθερο χώρο και δοκιμάστε ξανά.',
    },
    openSettings: 'Άνοιγμα ρυθμίσεων',
    browserSettings: 'Επιτρέψτε το μικρόφωνο από το εικονίδιο δίπλα στη διεύθυνση της σελίδας.',
    savedToRecordings: 'Αποθηκεύτηκε στις Εγγραφές',
    sendToStation: 'Αποστολή στον σταθμό',
    sendToFriend: 'Αποστολή σε φίλο',
    recordAgain: 'Διαγραφή και νέα ηχογράφηση',
    noAddress: (station) =>
      `Δεν έχουμε e-mail για τον σταθμό ${station}. Γράψτε τη διεύθυνση στο μήνυμα που θα ανοίξει.`,
    noStation: 'Δεν έχει επιλεγεί σταθμός. Γράψτε τη διεύθυνσή του στο μήνυμα που θα ανοίξει.',
    subjectForStation: (station) => `Φωνητικό μήνυμα για τον σταθμό ${station}`,
    body: 'Επισυνάπτω το φωνητικό μου μήνυμα.',
    noMailApp: 'Δεν βρέθηκε λογαριασμός e-mail',
    shareInstead:
      'Στη συσκευή δεν έχει ρυθμιστεί e-mail. Μπορείτε να στείλετε το μήνυμα με άλλη εφαρμογή.',
    sendFailed: 'Το e-mail δεν δημιουργήθηκε. Το μήνυμά σας παραμένει στις Εγγραφές.',
    attachYourself: 'Έγινε λήψη του αρχείου. Επισυνάψτε το στο e-mail.',
  },
);
