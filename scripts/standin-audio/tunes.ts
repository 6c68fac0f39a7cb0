/** Two short tunes of our own in D hijaz, the mode of much Greek popular music. */
export interface Tune {
  /** A whole tune must also be a whole number of MP3 and AAC frames, or its loop would click. */
  samplesPerEighth: number;
  /** One bar's accompaniment, an eighth a character: root, fifth, chord or rest. */
  rhythm: string;
  /** Each bar's chord, then its melody as note:eighths (one eighth if left out). */
  bars: [chord: string, melody: string][];
}

export const CHORDS: Record<string, string[]> = {
  D: ['D3', 'F#3', 'A3', 'D4'],
  Gm: ['G2', 'G3', 'Bb3', 'D4'],
  Cm: ['C3', 'G3', 'C4', 'Eb4'],
  Eb: ['Eb3', 'G3', 'Bb3', 'Eb4'],
};

/** In 7/8, counted 3 + 2 + 2. */
export const KALAMATIANOS: Tune = {
  samplesPerEighth: 9216,
  rhythm: 'r.cfcrc',
  bars: [
    ['D', 'D4:2 Eb4 F#4:2 G4:2'],
    ['D', 'A4:3 A4 Bb4 A4 G4'],
    ['Gm', 'G4:2 A4 Bb4:2 A4 G4'],
    ['D', 'F#4 G4 F#4 A4:4'],
    ['Cm', 'C5:2 Bb4 A4:2 G4:2'],
    ['Gm', 'Bb4 A4 G4 F#4:2 G4:2'],
    ['Cm', 'G4 F#4 Eb4 F#4 G4 F#4 Eb4'],
    ['D', 'D4:7'],
    ['Gm', 'D5:3 D5 C5 Bb4 C5'],
    ['Gm', 'D5:2 Eb5 D5:4'],
    ['Cm', 'C5:2 D5 Eb5 D5 C5 Bb4'],
    ['D', 'A4 Bb4 C5 A4:4'],
    ['Gm', 'Bb4:2 C5 Bb4 A4 G4:2'],
    ['D', 'A4:2 Bb4 A4 G4 F#4:2'],
    ['Eb', 'G4 A4 G4 F#4:2 Eb4:2'],
    ['D', 'D4:5 A3:2'],
  ],
};

export const HASAPIKO: Tune = {
  samplesPerEighth: 13824,
  rhythm: 'rcfcrcfc',
  bars: [
    ['D', 'A4:3 Bb4:0.5 A4:0.5 G4 F#4 G4 A4'],
    ['D', 'F#4:3 G4:0.5 F#4:0.5 Eb4 D4:3'],
    ['Gm', 'G4 A4 Bb4 C5 D5:3 C5:0.5 Bb4:0.5'],
    ['D', 'A4:6 F#4 A4'],
    ['Cm', 'C5:3 D5:0.5 C5:0.5 Bb4 A4 G4 A4'],
    ['Gm', 'Bb4:3 C5:0.5 Bb4:0.5 A4 G4:3'],
    ['Cm', 'Eb4 F#4 G4 A4 G4 F#4 Eb4:2'],
    ['D', 'D4:5 D4 F#4 G4'],
  ],
};
