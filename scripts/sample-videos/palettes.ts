/** The light of one hour of the day. */
export interface Palette {
  skyTop: string;
  skyLow: string;
  sun: string;
  hills: string;
  seaFar: string;
  seaNear: string;
  land: string;
  wall: string;
  shade: string;
  accent: string;
  night: boolean;
}

function palette(colours: string, night = false): Palette {
  const hex = colours.split(' ').map((colour) => `#${colour}`);
  const [skyTop = '', skyLow = '', sun = '', hills = '', seaFar = '', seaNear = ''] = hex;
  const [land = '', wall = '', shade = '', accent = ''] = hex.slice(6);
  return { skyTop, skyLow, sun, hills, seaFar, seaNear, land, wall, shade, accent, night };
}

export const PALETTES: readonly Palette[] = [
  palette('1673cf a9def7 fff7d6 6aa9dc 1467b8 083d7d b7764a ffffff c4d7ee 0d4fa0'), // noon
  palette('c2385a ffb45c fff0b8 c4575f 8c3563 35204f 43203a ffe9d6 e2a595 23408e'), // sunset
  palette('081736 27508f f6f1d5 1b3a70 15356b 071633 0a1428 dbe6fa 8ea5d2 2c62c4', true), // full moon
  palette('e99a1f ffe6a1 fffbe8 dba458 1f8c9c 0b5470 7a4426 fffaf0 ecc99b 14579e'), // afternoon
  palette('6f7fd0 ffd0c4 fff6e6 a293c6 6577bd 2d3f86 4d3f70 fff5f3 d5bfdc 2a4aa6'), // dawn
  palette('13a3b5 d3f5e6 fffde0 6cc4bd 12a5ad 06657f c99a5b ffffff bfe0e2 0f5aa8'), // shallows
  palette('2a1a5e e0629a ffe1c2 7b3c88 4b2a7c 1a1244 1f1238 fbe3f1 c391c4 3a49b8', true), // dusk
  palette('e2b57f f3d9ae d9532c d3a273 1d5fa8 123c73 a5452a fffdf8 e3cdb4 0d5eaf'), // parchment
  palette('1d5f6b f3d98a fff8dc 6f9a7e 2a7a78 103f4d 3f4a22 fffbe9 d2cfa4 b8482a'), // olive
];
