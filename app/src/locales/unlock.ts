import { defineText } from './language';

export const unlockText = defineText(
  {
    title: 'Unlock voice messages',
    pitch: 'Record up to two minutes and e-mail it to the station or to a friend.',
    noCharge: 'Nothing is charged: this version is not connected to an app store.',
    unlock: 'Unlock',
    restore: 'Restore purchase',
    /** By the outcome of a purchase or a restore. */
    outcomes: {
      purchased: 'Voice messages are unlocked.',
      cancelled: 'The purchase was cancelled.',
      failed: "That didn't go through. Please try again.",
      restored: 'Your purchase is restored.',
      'nothing-to-restore': 'There is no earlier purchase to restore on this device.',
    },
  },
  {
    title: 'Ξεκλείδωμα φωνητικών μηνυμάτων',
    pitch: 'Ηχογραφήστε μήνυμα έως δύο λεπτών και στείλτε το με e-mail στον σταθμό ή σε φίλους.',
    noCharge: 'Δεν θα χρεωθείτε: αυτή η έκδοση δεν συνδέεται με κατάστημα εφαρμογών.',
    unlock: 'Ξεκλείδωμα',
    restore: 'Επαναφορά αγοράς',
    outcomes: {
      purchased: 'Τα φωνητικά μηνύματα ξεκλειδώθηκαν.',
      cancelled: 'Η αγορά ακυρώθηκε.',
      failed: 'Η ενέργεια δεν ολοκληρώθηκε. Δοκιμάστε ξανά.',
      restored: 'Έγινε επαναφορά της αγοράς σας.',
      'nothing-to-restore': 'Δεν βρέθηκε προηγούμενη αγορά σε αυτή τη συσκευή.',
    },
  },
);
