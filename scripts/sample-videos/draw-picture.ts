import { LANDMARKS } from './landmarks';
import { PALETTES, type Palette } from './palettes';
import { at, boat, circle, group, rect, repeat, shape, stroke } from './shapes';

const HORIZON = 232;

/** A number from 0 up to 1 that is always the same for the same arguments. */
export function chance(seed: number, salt: number): number {
  return Math.abs(Math.sin(seed * 127.1 + salt * 311.7) * 43758.5453) % 1;
}

const gradient = (id: string, top: string, bottom: string): string =>
  `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>`;

function seascape(light: Palette, seed: number, seconds: number): string {
  const pick = (salt: number, from: number, to: number): number =>
    Math.round(from + chance(seed, salt) * (to - from));
  const [sunX, sunY, sunSize] = [pick(1, 130, 250), pick(2, 96, 196), pick(3, 30, 52)];
  const star = (index: number): string =>
    circle(pick(20 + index, 0, 640), pick(60 + index, 0, 150), 1.2, '#fff', 0.8);
  const cloud = (index: number): string =>
    stroke(`M${pick(4 + index, 0, 380)} ${44 + index * 44}h80m-52 13h84`, '#fff', 14, 0.22);
  const glint = (row: number): string => {
    const half = Math.round(
      (sunSize - row * 4) * (0.75 + 0.25 * Math.sin(seconds * 1.6 + row * 2)),
    );
    return stroke(
      `M${sunX - half} ${HORIZON + 9 + row * 12}h${half * 2}`,
      light.sun,
      3,
      0.7 - row * 0.09,
    );
  };
  const gull = (index: number): string => {
    const lift = (3 + 2 * Math.sin(seconds * 4 + index * 2)).toFixed(1);
    const wings = stroke(`M-9-${lift}Q-3-6 0 0Q3-6 9-${lift}`, light.wall, 2);
    return at(pick(8, 250, 300) + index * 30 + seconds * 3, 74 - index * 16, 1, wings);
  };
  return (
    rect(0, 0, 640, HORIZON, 'url(#sky)') +
    (light.night ? repeat(30, star) : repeat(2, cloud)) +
    circle(sunX, sunY, sunSize * 1.9, light.sun, 0.1) +
    circle(sunX, sunY, sunSize * 1.4, light.sun, 0.16) +
    circle(sunX, sunY, sunSize, light.sun) +
    shape(`M-20 ${HORIZON}l60-${pick(9, 24, 46)} 34 12 26-8L190 ${HORIZON}z`, light.hills) +
    shape(`M250 ${HORIZON}l90-${pick(10, 22, 40)} 50 10 110-26L700 ${HORIZON}z`, light.hills, 0.7) +
    rect(0, HORIZON, 640, 360 - HORIZON, 'url(#sea)') +
    repeat(6, glint) +
    (light.night ? '' : repeat(2, gull)) +
    at(pick(11, 36, 70) + seconds * 4, 256, 0.24, boat(light))
  );
}

/**
 * An Aegean scene as a 16:9 SVG. Any 63 seeds in a row give 63 different pairs of landmark and
 * light. `seconds` moves the boat, gulls and water; `overlay` is SVG drawn on top.
 */
export function drawPicture(seed: number, seconds = 0, overlay = ''): string {
  const light = PALETTES[seed % PALETTES.length];
  const landmark = LANDMARKS[seed % LANDMARKS.length];
  if (!light || !landmark) throw new RangeError(`A picture's seed must be a whole number: ${seed}`);
  const facing = chance(seed, 0) < 0.35 ? 'translate(640 0) scale(-1 1)' : 'scale(1)';
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="0 0 640 360">' +
    `<defs>${gradient('sky', light.skyTop, light.skyLow)}${gradient('sea', light.seaFar, light.seaNear)}</defs>` +
    group(facing, seascape(light, seed, seconds), landmark(light, seconds)) +
    `${overlay}</svg>`
  );
}
