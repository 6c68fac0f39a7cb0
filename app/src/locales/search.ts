import { defineText } from './language';

export const searchText = defineText(
  {
    field: 'Song, artist or station',
    clear: 'Clear',
    segments: { stations: 'Stations', playing: 'Playing now', videos: 'Videos' },
    invitation: 'Find who is playing your song',
    invitationDetail:
      'Type at least two letters, in Greek or Greeklish. Stations are also found by town or genre.',
    nothingFound: {
      stations: 'No station matches. Try a name, a town or a genre.',
      playing: 'No Greek or Cypriot station is playing that now. This list updates by itself.',
      videos: 'No video matches. Try the artist or the song alone.',
    },
    sweeping: 'Still checking stations. More may appear.',
    needsConnection: 'These results will appear when you are back online.',
    failed: "The search didn't go through. Check your connection and try again.",
  },
  {
    field: 'Τραγούδι ή σταθμός',
    clear: 'Καθαρισμός',
    segments: { stations: 'Σταθμοί', playing: 'Παίζει τώρα', videos: 'Βίντεο' },
    invitation: 'Βρείτε ποιος παίζει το τραγούδι σας',
    invitationDetail:
      'Γράψτε τουλάχιστον δύο γράμματα, στα ελληνικά ή σε greeklish. Μπορείτε να αναζητήσετε σταθμούς και ανά πόλη ή είδος.',
    nothingFound: {
      stations: 'Δεν βρέθηκε σταθμός. Δοκιμάστε όνομα, πόλη ή είδος.',
      playing:
        'Κανένας ελληνικός ή κυπριακός σταθμός δεν το παίζει τώρα. Η λίστα ανανεώνεται αυτόματα.',
      videos: 'Δεν βρέθηκε βίντεο. Δοκιμάστε μόνο τον καλλιτέχνη ή μόνο το τραγούδι.',
    },
    sweeping: 'Ο έλεγχος των σταθμών συνεχίζεται…',
    needsConnection: 'Τα αποτελέσματα θα εμφανιστούν μόλις συνδεθείτε ξανά.',
    failed: 'Η αναζήτηση δεν ολοκληρώθηκε. Ελέγξτε τη σύνδεσή σας και δοκιμάστε ξανά.',
  },
);
