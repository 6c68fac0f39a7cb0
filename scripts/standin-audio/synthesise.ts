import { CHORDS, type Tune } from './tunes';

export const SAMPLE_RATE = 44_100;

interface Voice {
  volume: number;
  ringSeconds: number;
  /** From 0 to 1: how slowly the overtones fall away. */
  brightness: number;
}

const BOUZOUKI: Voice = { volume: 0.5, ringSeconds: 0.9, brightness: 0.86 };
const GUITAR: Voice = { volume: 0.15, ringSeconds: 0.45, brightness: 0.6 };
const BASS: Voice = { volume: 0.65, ringSeconds: 0.9, brightness: 0.5 };

const SEMITONES_FROM_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };
const OVERTONES = 20;
const TREMOLO_SAMPLES = 4608;
const STRUM_SAMPLES = 350;
const ECHOES = [
  [0.043, 0.2],
  [0.097, 0.14],
  [0.181, 0.09],
] as const;
const PEAK = 0.6;

/** Mono samples. Notes that ring past the end carry on at the start, so the tune loops cleanly. */
export function synthesise({ samplesPerEighth, rhythm, bars }: Tune): Float32Array {
  const barSamples = rhythm.length * samplesPerEighth;
  const sound = new Float32Array(bars.length * barSamples);
  bars.forEach(([chord, melody], bar) => {
    playMelody(sound, bar * barSamples, melody, samplesPerEighth);
    [...rhythm].forEach((stroke, eighth) => {
      accompany(sound, bar * barSamples + eighth * samplesPerEighth, stroke, chord);
    });
  });

  const inRoom = sound.map((sample, index) =>
    ECHOES.reduce(
      (sum, [seconds, volume]) =>
        sum + volume * (sound.at(index - Math.round(seconds * SAMPLE_RATE)) ?? 0),
      sample,
    ),
  );
  const loudest = inRoom.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return inRoom.map((sample) => (sample * PEAK) / loudest);
}

function playMelody(sound: Float32Array, start: number, melody: string, eighth: number): void {
  let at = start;
  for (const token of melody.split(' ')) {
    const [note = '', eighths = '1'] = token.split(':');
    const length = Number(eighths) * eighth;
    // Long notes are picked again and again, as on a bouzouki.
    const picks = Number(eighths) >= 3 ? length / TREMOLO_SAMPLES - 1 : 1;
    for (let pick = 0; pick < picks; pick++) {
      const voice = { ...BOUZOUKI, volume: BOUZOUKI.volume * (pick === 0 ? 1 : 0.45) };
      // Its strings come in pairs, never quite in tune.
      for (const detune of [0.9988, 1.0012]) {
        pluck(sound, at + pick * TREMOLO_SAMPLES, frequency(note) * detune, voice);
      }
    }
    at += length;
  }
}

function accompany(sound: Float32Array, at: number, stroke: string, chord: string): void {
  const [root = '', ...strings] = CHORDS[chord] ?? [];
  if (stroke === 'r') pluck(sound, at, frequency(root), BASS);
  if (stroke === 'f') pluck(sound, at, frequency(root) * 0.75, BASS);
  if (stroke !== 'c') return;
  strings.forEach((note, index) =>
    pluck(sound, at + index * STRUM_SAMPLES, frequency(note), GUITAR),
  );
}

function frequency(note: string): number {
  const letter = note.charAt(0) as keyof typeof SEMITONES_FROM_A;
  const accidental = Number(note.includes('#')) - Number(note.includes('b'));
  const octave = Number(note.at(-1));
  return 440 * 2 ** ((SEMITONES_FROM_A[letter] + accidental) / 12 + octave - 4);
}

/** A plucked string: a stack of overtones, of which the higher die sooner. */
function pluck(sound: Float32Array, at: number, hertz: number, voice: Voice): void {
  const attackSamples = 60;
  for (let overtone = 1; overtone <= OVERTONES; overtone++) {
    const step = (2 * Math.PI * hertz * overtone) / SAMPLE_RATE;
    const length = (voice.ringSeconds * SAMPLE_RATE) / overtone ** 0.4;
    const volume = (voice.volume * voice.brightness ** (overtone - 1)) / overtone ** 0.5;
    for (let index = 0; index < length; index++) {
      const envelope = Math.min(1, index / attackSamples) * (1 - index / length) ** 4;
      const position = (at + index) % sound.length;
      sound[position] = (sound[position] ?? 0) + volume * envelope * Math.sin(step * index);
    }
  }
}
