// Made-up artists and songs. Few words make the titles, so that many are alike.
import type { Dice } from './dice';

export interface Performer {
  /** A band has none. */
  given?: string;
  givenInEnglish?: string;
  surname: string;
}

export interface MadeUpSong {
  performers: Performer[];
  artist: string;
  title: string;
}

const words = (text: string): string[] => text.split(/\s+/);

const GIVEN = words(`Γιώργος/George Έλενα/Helena Γιάννης/John Νίκος/Nick Μιχάλης/Michael Άννα Μαρία
  Κωνσταντίνος Δέσποινα Θάνος Χρήστος Ζαφείρης Μύρωνας Φωτεινή Ορφέας Ευρυδίκη Λάμπρος Ξένια Μελίνα
  Αλκίνοος Γλυκερία Ρένος Αργύρης Ισμήνη`);
const STEMS =
  words(`Βαρδ Μπαλ Ντουρ Χατζ Ξενοφ Ψαρρ Θεοχ Γκιων Τσαλ Ευθυμ Αυγερ Λυμπ Κοντ Φραγκ Ζερβ
  Ηλιοδ Οικον Σγουρ Μαυρ Ραυτ Παππ Δραγ Καλλ Αγγελ Τζανν Σπανοχ`);
const LINKS = ['', 'ατ', 'ογιανν', 'ουλ', 'ικ', 'ομιχ', 'αντων', 'οβασ', 'ελ', 'οθαν'];
const ENDINGS = words('άκης όπουλος ίδης ίδου άτος έας ούδης ιώτη');
const GREEK_WORDS = words(`αγάπη καρδιά νύχτα φεγγάρι θάλασσα όνειρο μάτια ψέμα αλήθεια χρόνια ζωή
  φωτιά βροχή δρόμος ουρανός αστέρι σιωπή ανάσα ψυχή ταξίδι καλοκαίρι χειμώνας δάκρυ αγκαλιά ευχή
  αυγή αύριο απόψε ξανά πάντα ακόμα μακριά κοντά μαζί τώρα γιατί χωρίς εσένα εμένα εγώ εσύ μου σου
  θέλω φεύγω έλα μείνε γύρνα πες ξέχνα θυμάμαι λείπεις νιώθω μπορώ αντέχω χορεύω πονάει τελειώνει
  δεν μη να θα το η στο για και όλα τίποτα λίγο μόνος ξένος άγγελος παιχνίδι ευτυχία μελαγχολία
  τσιγάρο τζάμι ρολόι καΐκι Κυριακή Αθήνα Μαρία ήλιος σύννεφα λάθος ώρα έρωτας υπάρχω συγγνώμη`);
const ENGLISH_WORDS = words(`love night fire heart dance golden river shadow electric summer blue
  wild dream lights again never home you me don't stop running midnight city paper stone`);

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);
export const fullName = ({ given, surname }: Performer): string =>
  given ? `${given} ${surname}` : surname;

export function phrase(dice: Dice, length: number, from = GREEK_WORDS): string {
  return Array.from({ length }, () => capitalised(dice.pick(from))).join(' ');
}

export function madeUpPerson(dice: Dice): Performer {
  const [given, givenInEnglish] = dice.pick(GIVEN).split('/');
  const surname = dice.pick(STEMS) + dice.pick(LINKS) + dice.pick(ENDINGS);
  return { given, givenInEnglish, surname };
}

/** Among them are duets, titles that two artists share, and titles that extend an artist's other. */
export function madeUpSongs(dice: Dice, count: number): MadeUpSong[] {
  const people = Array.from({ length: count / 8 }, () => madeUpPerson(dice));
  const bands = Array.from({ length: count / 50 }, () => ({
    surname: `${phrase(dice, 1, ENGLISH_WORDS)}${dice.pick(ENGLISH_WORDS)}s`,
  }));
  const songs: MadeUpSong[] = [];
  const taken = new Set<string>();
  while (songs.length < count) {
    const isForeign = dice.chance(0.15);
    let performers: Performer[] = [dice.pick(isForeign ? bands : people)];
    let title = phrase(dice, dice.between(1, 4), isForeign ? ENGLISH_WORDS : GREEK_WORDS);
    const last = songs.at(-1);
    if (last && dice.chance(0.05)) title = last.title;
    else if (last?.performers[0]?.given && dice.chance(0.1)) {
      [performers, title] = [last.performers, `${last.title} ${phrase(dice, 1)}`];
    } else if (!isForeign && dice.chance(0.12)) performers.push(dice.pick(people));

    // No listener could tell two songs apart that share a surname and a title.
    const keys = performers.map(({ surname }) => `${surname} ${title}`);
    if (keys.some((key) => taken.has(key))) continue;
    for (const key of keys) taken.add(key);
    songs.push({ performers, title, artist: performers.map(fullName).join(' & ') });
  }
  return songs;
}
