import {
  type Context,
  READING_RULES,
  TWO_SOUND_LETTERS,
  UNFINISHED,
  WORD_EDGE,
} from './reading-rules';

/** Longer spellings are compared by this many letters. */
export const MAX_LETTERS = 120;

/** One way to read the next `length` letters. */
export interface Reading {
  sounds: number;
  length: number;
}

interface LetterRule extends Reading, Context {
  letters: string;
}

const rulesByFirstLetter = new Map<string, LetterRule[]>();
for (const [spellings, sounds, context] of READING_RULES) {
  for (const letters of spellings.split(' ')) {
    const rules = rulesByFirstLetter.get(letters.charAt(0)) ?? [];
    rules.push({ letters, sounds, length: letters.length, ...context });
    rulesByFirstLetter.set(letters.charAt(0), rules);
  }
}

const TWO_SOUNDS = /[ξψxj]|[34](?=[a-z])|(?<=[a-z])[34]/g;

/** A folded word, or several with spaces between them, and the ways that it can be read. */
export class Spelling {
  readonly letters: string;
  private readonly end: string;
  // Most comparisons fail within two letters, so readings are worked out as they are reached.
  private readonly readings: (Reading[] | undefined)[] = [];

  constructor(folded: string, options?: { unfinished: boolean }) {
    this.letters = folded
      .replace(TWO_SOUNDS, (letter) => TWO_SOUND_LETTERS[letter] ?? letter)
      .slice(0, MAX_LETTERS);
    this.end = options?.unfinished ? UNFINISHED : WORD_EDGE;
  }

  readingsAt(position: number): Reading[] {
    return (this.readings[position] ??= this.read(position));
  }

  /** Every sound that the spelling can begin with. */
  firstSounds(): number {
    return this.readingsAt(0).reduce((all, reading) => all | reading.sounds, 0);
  }

  private read(position: number): Reading[] {
    const { letters } = this;
    const previous = letters[position - 1] ?? WORD_EDGE;
    return (rulesByFirstLetter.get(letters.charAt(position)) ?? []).filter((rule) => {
      if (!letters.startsWith(rule.letters, position)) return false;
      const next = letters[position + rule.length] ?? this.end;
      return (
        (rule.after?.includes(previous) ?? true) &&
        (rule.before?.includes(next) ?? true) &&
        !rule.notAfter?.includes(previous) &&
        !rule.notBefore?.includes(next)
      );
    });
  }
}
