// The ways in which playout systems write a song. None of it comes from the matcher's tables.
import type { Dice } from './dice';
import { fullName, type MadeUpSong, type Performer } from './made-up-songs';

type Write = (text: string) => string;

const unaccented: Write = (text) => text.normalize('NFD').replaceAll('\u0301', '').normalize();
const capitals: Write = (text) => unaccented(text).toUpperCase();

const PLAIN_LETTERS =
  'α:a β:v γ:g δ:d ε:e ζ:z η:i θ:th ι:i ϊ:i κ:k λ:l μ:m ν:n ξ:x ο:o π:p ρ:r σ:s ς:s τ:t υ:y φ:f χ:ch ψ:ps ω:o';

function greeklish(changes: string): Write {
  const pairs = `${PLAIN_LETTERS} ${changes}`.split(' ').map((pair) => pair.split(':'));
  const latin: Record<string, string> = Object.fromEntries(pairs);
  const longestFirst = Object.keys(latin).sort((a, b) => b.length - a.length);
  const letters = new RegExp(longestFirst.join('|'), 'gi');
  return (text) =>
    unaccented(text.replace('όι', 'όϊ'))
      .replace(letters, (greek) => latin[greek.toLowerCase()] ?? greek)
      .replace(/V(?=[ptkfsxch])/g, 'f')
      .replaceAll('V', 'v')
      .replace(/(?<=^| )[a-z]/g, (initial) => initial.toUpperCase());
}

const official = greeklish('ου:ou αυ:aV ευ:eV γγ:ng γχ:nch');
const byEar = greeklish('ου:ou αυ:aV ευ:eV αι:e ει:i οι:i υ:i χ:h ξ:ks μπ:b ντ:d γκ:g γγ:g');
const byEye = greeklish('η:h ω:w χ:x ξ:3 θ:8 υ:u β:b');
const byKeyboard = greeklish('η:h χ:x ξ:ks');

const SCRIPTS: Write[] = [
  (text) => text,
  (text) => text,
  (text) => text.normalize('NFD'),
  (text) => unaccented(text).replaceAll('ς', 'σ'),
  capitals,
  capitals,
  official,
  byEar,
  byEye,
  (text) => byKeyboard(text).toUpperCase(),
];

const NAMINGS: ((performer: Performer) => string)[] = [
  fullName,
  fullName,
  ({ given = '', surname }) => `${surname} ${given}`.trim(),
  ({ surname }) => surname,
  ({ given, surname }) => (given ? `${given.charAt(0)}. ${surname}` : surname),
  (performer) => fullName({ ...performer, given: performer.givenInEnglish ?? performer.given }),
];

const NOTES = [
  ' (Official Video)',
  ' - Official Lyric Video',
  ' (Live)',
  ' (Radio Edit)',
  ' [Remastered 2021]',
  ' (DJ Kappa Remix)',
  ' (2025)',
  ' | New Single',
  ' (ΝΕΟ)',
];

/** A station's way to write its songs. It keeps to its habits for four songs in five. */
export function houseStyle(dice: Dice): (song: MadeUpSong) => string {
  const anyHabits = () => ({
    script: dice.pick(SCRIPTS),
    naming: dice.pick(NAMINGS),
    and: dice.pick([' & ', ' feat. ', ', ', ' x ', ' / ', ' ft.', 'in the title', 'unnamed']),
    dash: dice.pick([' - ', ' - ', ' - ', ' - ', ' - ', ' – ', '_-_']),
    isTitleFirst: dice.chance(0.15),
    hasTags: dice.chance(0.2),
    prefix: dice.chance(0.1) ? 'Now On Air: ' : '',
  });
  const usual = anyHabits();

  return ({ performers, title }) => {
    const { script, naming, and, dash, ...habits } = dice.chance(0.8) ? usual : anyHabits();
    const [lead = '', guest] = performers.map((performer) => script(naming(performer)));
    let artist = lead;
    let name = script(title);
    if (guest && and === 'in the title') name += ` (feat. ${guest})`;
    else if (guest && and !== 'unnamed') artist += and + guest;
    if (dice.chance(0.03)) name = `0${dice.between(1, 9)}. ${name}`;

    const note = dice.chance(0.15) ? dice.pick(NOTES) : '';
    const tag = habits.hasTags ? ` [${dice.pick('aKxQ')}${dice.between(1, 9)}R]` : '';
    const song = habits.isTitleFirst ? name + note + dash + artist : artist + dash + name + note;
    return habits.prefix + song + tag;
  };
}
