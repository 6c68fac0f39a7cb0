import { defineText } from './language';

export const homeText = defineText(
  {
    favourites: 'Favourites',
    seeAll: 'See all',
    noFavourites: 'Tap ♥ on any station',
    favouritesFailed:
      "Your favourites couldn't be opened. Close any other copy of the app and start it again.",
    topStations: 'Top stations',
  },
  {
    favourites: 'Αγαπημένα',
    seeAll: 'Όλα',
    noFavourites: 'Πατήστε ♥ σε οποιονδήποτε σταθμό',
    favouritesFailed:
      'Τα αγαπημένα δεν φορτώθηκαν. Κλείστε κάθε άλλο παράθυρο της εφαρμογής και ανοίξτε την ξανά.',
    topStations: 'Κορυφαίοι σταθμοί',
  },
);
