import { fold } from './fold';
import { SoundMap } from './sound-map';
import { Spelling } from './spelling';

/**
 * The formal, familiar and English forms of common Greek given names, model-labelled. Greeklish
 * needs no entry, since the reading rules cover it.
 */
const NAMES = `Αγγελική Άντζελα Άντζυ Angela Angie, Άγγελος, Αθανάσιος Θανάσης Θάνος Σάκης Νάσος,
  Αικατερίνη Κατερίνα Καίτη Κάτια Catherine Katherine Kate, Αλέξανδρος Αλέκος Αλέξης Alex Alexander,
  Αλίκη Alice, Άλκηστις Άλκηστη, Αναστασία Νατάσα Natasha, Αναστάσιος Τάσος, Ανδρέας Αντρέας Andrew,
  Άννα Ann Anne, Αντώνιος Αντώνης Anthony Antony Tony, Απόστολος Αποστόλης Τόλης,
  Βασιλική Βίκυ Βάσω, Βασίλειος Βασίλης Basil Bill Billy, Γεράσιμος Μάκης, Γεωργία Γωγώ,
  Γεώργιος Γιώργος Γιώργης George Georges, Γρηγόριος Γρηγόρης Gregory Greg, Δέσποινα,
  Δήμητρα Demy, Δημήτριος Δημήτρης Μήτσος Μίμης Demetrios Demetris Dimitri Jim Jimmy,
  Διονύσιος Διονύσης Dennis, Ειρήνη Ρένα Irene, Ελένη Έλενα Helen Helena, Ελευθερία,
  Ελευθέριος Λευτέρης, Ελισάβετ Elizabeth Elisabeth, Εμμανουήλ Μανώλης Μάνος Emmanuel,
  Ευάγγελος Βαγγέλης, Ευγενία Τζένη Eugenia, Ευστάθιος Στάθης, Ευστράτιος Στράτος, Ζωή Zoe,
  Ηλίας Elias, Θεόδωρος Θόδωρος Θοδωρής Theodore Theo, Ιάκωβος Jacob, Ιουλία Τζούλια,
  Ιωάννα Γιάννα Joanna, Ιωάννης Γιάννης Yanni John Johnny, Κωνσταντίνα Ντίνα,
  Κωνσταντίνος Κωσταντίνος Κώστας Κωστής Ντίνος Constantine, Λαυρέντιος Λαυρέντης, Λουκάς Luke,
  Μαργαρίτα Margaret, Μαρία Μαίρη Mary, Μάριος Mario, Μάρκος Mark, Ματθαίος Matthew,
  Μιχαήλ Μιχάλης Μίκης Michael Mike, Ναταλία Natalie, Νικόλαος Νικόλας Νίκος Nicholas Nick,
  Παναγιώτα Γιώτα Πέγκυ, Παναγιώτης Πάνος Τάκης Νότης, Παντελεήμων Παντελής, Πασχάλης,
  Παύλος Paul, Πέτρος Peter, Σοφία Sophie, Σπυρίδων Σπύρος, Σταμάτιος Σταμάτης, Σταύρος,
  Στέφανος Stephen Steven Steve, Στυλιανός Στέλιος, Σωκράτης Socrates, Σωτήριος Σωτήρης,
  Φίλιππος Philip, Φοίβος Phoebus, Φώτιος Φώτης, Χαράλαμπος Μπάμπης, Χάρις Χαρούλα Χαρίκλεια Harry,
  Χριστίνα Christine, Χρήστος Chris,
  Αλκίνοος, Ανέστης, Άρης, Ελεονώρα, Έλλη, Εύα, Έφη, Ζαφείρης, Θέμης, Θωμάς Thomas, Κυριάκος, Λάκης,
  Λάμπρος, Λένα, Λεωνίδας, Λίτσα, Λουκιανός, Μαριάννα, Μαρίζα, Μαρίνα, Μελίνα, Μιλτιάδης Μίλτος,
  Μύρων Μύρωνας, Νικηφόρος, Ορέστης, Ορφέας, Πίτσα, Ρίτα, Στέλλα, Τάνια, Φωτεινή, Χρόνης`;

let names: SoundMap<Spelling[]> | undefined;

function readNames(): SoundMap<Spelling[]> {
  const byForm = new SoundMap<Spelling[]>();
  for (const name of fold(NAMES).split(/,\s+/)) {
    const forms = name.split(' ').map((form) => new Spelling(form));
    for (const form of name.split(' ')) byForm.add(form, forms);
  }
  return byForm;
}

/** Every form of a given name, as the same list for each. None for any other word. */
export function givenName(folded: string): Spelling[] | undefined {
  return (names ??= readNames()).get(folded);
}
