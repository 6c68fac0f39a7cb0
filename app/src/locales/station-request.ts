import { defineText } from './language';

export const stationRequestText = defineText(
  {
    title: 'Add or remove my station',
    barTitle: 'My station',
    intro: 'Ask us to add or remove your station. This form writes the e-mail, and you send it.',
    noTeamAddress:
      "This copy of the app doesn't have the team's address, so the draft will have no recipient.",
    labels: {
      stationName: 'Station name',
      streamUrl: 'Stream URL',
      requestType: 'Request type',
      contactEmail: 'Contact e-mail',
    },
    errors: {
      stationName: "Enter the station's name, in up to 200 characters.",
      streamUrl: "Enter the stream's full address, starting with http:// or https://.",
      requestType: 'Choose whether to add or remove the station.',
      contactEmail: 'Enter an e-mail address, such as name@example.com.',
    },
    requestTypes: { add: 'Add my station', remove: 'Remove my station' },
    submit: 'Open mail draft',
    noMailApp: 'No mail app could be opened. You can send the request another way.',
    shareInstead: 'Share the request',
    to: 'To',
    discardQuestion: 'Discard this request?',
    discardWarning: 'What you have typed will be lost.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  {
    title: 'Προσθήκη ή αφαίρεση του σταθμού μου',
    barTitle: 'Ο σταθμός μου',
    intro:
      'Ζητήστε μας να προσθέσουμε ή να αφαιρέσουμε τον σταθμό σας. Η φόρμα ετοιμάζει το e-mail και εσείς το στέλνετε.',
    noTeamAddress:
      'Αυτή η έκδοση της εφαρμογής δεν έχει τη διεύθυνση της ομάδας, οπότε το e-mail δεν θα έχει παραλήπτη.',
    labels: {
      stationName: 'Όνομα σταθμού',
      streamUrl: 'Διεύθυνση ροής (URL)',
      requestType: 'Είδος αιτήματος',
      contactEmail: 'E-mail επικοινωνίας',
    },
    errors: {
      stationName: 'Γράψτε το όνομα του σταθμού, έως 200 χαρακτήρες.',
      streamUrl: 'Γράψτε ολόκληρη τη διεύθυνση της ροής, με http:// ή https:// στην αρχή.',
      requestType: 'Επιλέξτε προσθήκη ή αφαίρεση.',
      contactEmail: 'Γράψτε μια διεύθυνση e-mail, όπως name@example.com.',
    },
    requestTypes: { add: 'Προσθήκη σταθμού', remove: 'Αφαίρεση σταθμού' },
    submit: 'Σύνταξη e-mail',
    noMailApp: 'Η εφαρμογή e-mail δεν άνοιξε. Μπορείτε να στείλετε το αίτημα με άλλον τρόπο.',
    shareInstead: 'Κοινοποίηση αιτήματος',
    to: 'Προς',
    discardQuestion: 'Να απορριφθεί το αίτημα;',
    discardWarning: 'Όσα γράψατε θα χαθούν.',
    discard: 'Απόρριψη',
    keepEditing: 'Συνέχεια συμπλήρωσης',
  },
);

export type StationRequestText = typeof stationRequestText.en;
