import { defineText } from './language';

export const contactText = defineText(
  {
    share: 'Share',
    listeningTo: (station: string, title?: string) =>
      title ? `Listening to ${title} on ${station}` : `Listening to ${station}`,
    copied: 'Copied. Paste it wherever you like.',
    shareFailed: "That couldn't be shared. Please try again.",
    contact: 'Contact',
    mailProducer: 'E-mail the producer',
    mailStation: 'E-mail the station',
    callProducer: 'Call the producer',
    subject: (station: string) => `A listener's message for ${station}`,
    mailFailed: (address: string) => `No mail app could be opened. The address is ${address}`,
    callFailed: (phone: string) => `The call didn't start. The number is ${phone}`,
  },
  {
    share: 'Κοινοποίηση',
    listeningTo: (station, title) =>
      title ? `Ακούω το «${title}» στον σταθμό ${station}` : `Ακούω τον σταθμό ${station}`,
    copied: 'Αντιγράφηκε. Επικολλήστε το όπου θέλετε.',
    shareFailed: 'Η κοινοποίηση δεν έγινε. Δοκιμάστε ξανά.',
    contact: 'Επικοινωνία',
    mailProducer: 'E-mail στον παραγωγό',
    mailStation: 'E-mail στον σταθμό',
    callProducer: 'Κλήση στον παραγωγό',
    subject: (station) => `Μήνυμα ακροατή προς τον σταθμό ${station}`,
    mailFailed: (address) => `Η εφαρμογή e-mail δεν άνοιξε. Η διεύθυνση είναι ${address}`,
    callFailed: (phone) => `Η κλήση δεν ξεκίνησε. Ο αριθμός είναι ${phone}`,
  },
);
