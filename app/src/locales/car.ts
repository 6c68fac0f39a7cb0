import { defineText } from './language';

export const carText = defineText(
  { exit: 'Exit car mode', swipeHint: 'Swipe up to exit' },
  { exit: 'Έξοδος από τη λειτουργία αυτοκινήτου', swipeHint: 'Σύρετε προς τα πάνω για έξοδο' },
);
