import { defineText } from './language';

export const diagnosticsText = defineText(
  {
    share: 'Share diagnostics',
    summary: 'Recent playback events and errors, with no searches or contact details',
    screenFailed: "This screen couldn't be shown",
    screenFailedHelp: 'If it happens again, the diagnostics help us find out why.',
  },
  {
    share: 'Κοινοποίηση διαγνωστικών',
    summary: 'Πρόσφατα συμβάντα και σφάλματα, χωρίς αναζητήσεις ή στοιχεία επικοινωνίας',
    screenFailed: 'Η οθόνη δεν μπόρεσε να εμφανιστεί',
    screenFailedHelp: 'Αν ξανασυμβεί, τα διαγνωστικά θα μας βοηθήσουν να βρούμε την αιτία.',
  },
);
