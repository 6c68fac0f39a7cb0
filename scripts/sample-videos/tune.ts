import { chance } from './draw-picture';

export const SAMPLE_RATE = 22_050;

/** Semitones above the tonic in three modes of Greek folk music: hitzaz, ousak and rast. */
const MODES = [
  [0, 1, 4, 5, 7, 8, 10, 12],
  [0, 1, 3, 5, 7, 8, 10, 12],
  [0, 2, 4, 5, 7, 9, 11, 12],
];
/** The kalamatianos bar, 3 + 2 + 2 quavers. */
const BAR = [3, 2, 2];

/** Adds a plucked string (Karplus-Strong) to `sound`. */
function pluck(sound: Float32Array, startSec: number, hertz: number, loudness: number): void {
  const period = Math.round(SAMPLE_RATE / hertz);
  const string = Float32Array.from({ length: period }, (_, index) => chance(period, index) - 0.5);
  const start = Math.round(startSec * SAMPLE_RATE);
  const length = Math.min(SAMPLE_RATE * 2, sound.length - start);
  for (let index = 0; index < length; index++) {
    const here = index % period;
    const level = 0.497 * ((string[here] ?? 0) + (string[(here + 1) % period] ?? 0));
    string[here] = level;
    sound[start + index] = (sound[start + index] ?? 0) + level * loudness;
  }
}

/** A tune of our own that wanders through a mode and comes home. It is not the named song. */
export function composeTune(seed: number, seconds: number): Float32Array {
  const sound = new Float32Array(seconds * SAMPLE_RATE);
  const mode = MODES[seed % MODES.length] ?? [];
  const tonic = 220 * 2 ** ((seed % 5) / 12);
  const quaver = 0.17 + chance(seed, 1) * 0.06;
  let degree = 4;
  let time = 0;
  for (let beat = 0; time < seconds - 2; beat++) {
    const quavers = BAR[beat % BAR.length] ?? 2;
    pluck(sound, time, beat % BAR.length ? tonic * 0.75 : tonic / 2, 0.45);
    for (let step = 0; step < quavers; step++) {
      // Each bar is played twice, which is what makes a random walk sound like a tune.
      const phrase = Math.floor(beat / 6) * 100 + (beat % 3) * 10 + step;
      degree = Math.min(7, Math.max(0, degree + Math.round(chance(seed, phrase) * 3.2 - 1.7)));
      pluck(sound, time, tonic * 2 ** ((mode[degree] ?? 0) / 12), step ? 0.55 : 0.8);
      time += quaver;
    }
  }
  [0.5, 0.75, 1, 2].forEach((ratio, index) =>
    pluck(sound, time + index * 0.04, tonic * ratio, 0.5),
  );
  return sound;
}
