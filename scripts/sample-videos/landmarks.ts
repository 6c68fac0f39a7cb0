import type { Palette } from './palettes';
import {
  arch,
  at,
  boat,
  bougainvillea,
  circle,
  cypress,
  group,
  house,
  rect,
  repeat,
  shape,
  stroke,
  windowColour,
} from './shapes';

/** Draws the right-hand foreground of a 640 × 360 picture, `seconds` into its motion. */
type Landmark = (light: Palette, seconds: number) => string;

const headland = (light: Palette, top: number): string =>
  shape(`M250 360l38-34 22-8 14-30L352 ${top}H640V360z`, light.land) +
  shape(`M330 360l44-42 60-10 46-26 160-14v92z`, '#000', 0.16);

const cross = (light: Palette, y: number): string => stroke(`M0 ${y}v-20m-6 7h12`, light.wall, 3);

const dome = (light: Palette): string =>
  cross(light, -128) +
  arch(0, -84, 92, 46, light.accent) +
  shape('M0-130a46 46 0 0 1 46 46H24Q26-116 0-130', '#000', 0.2) +
  rect(-48, -86, 96, 34, light.wall) +
  rect(26, -86, 22, 34, light.shade) +
  repeat(3, (index) => arch(index * 22 - 32, -60, 8, 18, windowColour(light))) +
  rect(-66, -54, 132, 54, light.wall) +
  rect(34, -54, 32, 54, light.shade) +
  arch(-16, 0, 22, 38, light.accent);

const chapel: Landmark = (light) =>
  headland(light, 276) +
  house(light, 548, 280, 100, 84) +
  at(474, 280, 1.3, dome(light)) +
  house(light, 346, 316, 78, 50) +
  house(light, 520, 336, 90, 58) +
  bougainvillea(534, 278);

function windmill(light: Palette, degrees: number): string {
  const sail = stroke('M0 0V-62', '#4a2f22', 2) + shape('M0-62l24 8L0-20z', light.wall);
  return (
    shape('M-34 0l5-88h58l5 88z', light.wall) +
    shape('M14 0l-2-88h17l5 88z', light.shade) +
    shape('M-35-87L0-122l35 35z', '#7d5433') +
    arch(-6, 0, 15, 27, windowColour(light)) +
    at(
      -8,
      -88,
      1,
      repeat(8, (index) => group(`rotate(${degrees + index * 45})`, sail)),
      circle(0, 0, 5, '#4a2f22'),
    )
  );
}

const windmills: Landmark = (light) =>
  headland(light, 268) +
  at(392, 270, 0.72, windmill(light, 20)) +
  at(530, 296, 1.42, windmill(light, 4));

const temple: Landmark = (light) =>
  headland(light, 258) +
  cypress(622, 262, 1.3) +
  repeat(3, (step) => rect(374 - step * 8, 240 + step * 7, 222 + step * 16, 6, light.wall)) +
  repeat(6, (index) =>
    at(
      392 + index * 37,
      240,
      1,
      shape('M-10 0l2-92h16l2 92z', light.wall),
      shape('M3 0V-92h5l2 92z', light.shade),
      rect(-12, -98, 24, 6, light.wall),
    ),
  ) +
  rect(378, 122, 214, 20, light.wall) +
  repeat(12, (index) => rect(385 + index * 17.5, 125, 7, 9, light.shade)) +
  shape('M370 120l115-38 115 38z', light.wall) +
  shape('M408 114l77-25 77 25z', light.shade);

const lighthouse: Landmark = (light) =>
  shape('M480 88L0 20v96z', light.sun, light.night ? 0.22 : 0) +
  headland(light, 280) +
  house(light, 496, 284, 96, 48) +
  shape('M490 237l16-18h76l16 18z', '#b8482a') +
  at(
    480,
    284,
    1,
    shape('M-30 0l12-176h36L30 0z', light.wall),
    shape('M-26-58l2-30h48l2 30zM-22-118l2-30h40l2 30z', '#c8432b'),
    shape('M12 0L7-176h11L30 0z', '#000', 0.14),
    rect(-13, -208, 26, 28, '#ffd773'),
    rect(-26, -183, 52, 8, light.accent),
    arch(0, -207, 34, 17, light.accent),
    arch(-5, 0, 14, 26, light.accent),
  );

const caique: Landmark = (light) =>
  repeat(4, (row) =>
    stroke(`M${388 + row * 20} ${316 + row * 9}h${164 - row * 40}`, light.wall, 3, 0.25),
  ) + at(470, 298, 1.5, boat(light));

const FACADES = ['#f2b84b', '#e2725b', '#f7e7ce', '#7fb2d9', '#e79aa8'];

const harbour: Landmark = (light) =>
  shape('M300 280Q380 150 500 112T640 96V280z', light.land) +
  at(540, 142, 0.5, dome(light)) +
  cypress(600, 150, 0.8) +
  repeat(4, (index) => house(light, 420 + index * 58, 196 - (index % 2) * 8, 52, 48)) +
  repeat(6, (index) => {
    const [x, tall] = [318 + index * 55, 62 + ((index * 17) % 28)];
    const colour = FACADES[index % FACADES.length] ?? light.wall;
    return (
      rect(x, 280 - tall, 53, tall, colour) +
      shape(`M${x - 2} ${280 - tall}l28-17 29 17z`, '#a5452a') +
      repeat(2, (side) => rect(x + 11 + side * 21, 290 - tall, 10, 15, windowColour(light))) +
      arch(x + 26, 280, 13, 24, light.accent) +
      repeat(4, (row) =>
        stroke(`M${x + 8 + row * 4} ${298 + row * 10}h${38 - row * 8}`, colour, 4, 0.5 - row * 0.1),
      )
    );
  }) +
  rect(292, 280, 348, 9, light.shade);

const bell = (x: number, y: number, swing: number): string =>
  group(
    `translate(${x} ${y}) rotate(${swing})`,
    shape('M-1 0h2v6q7 1 7 13l3 5h-22l3-5q0-12 7-13z', '#d9a23a'),
  );

const belfry: Landmark = (light, seconds) =>
  headland(light, 290) +
  cypress(590, 296, 1.9) +
  cypress(626, 296, 1.4) +
  at(
    466,
    296,
    1.2,
    cross(light, -178),
    shape('M-66 0v-118q30 0 34-24v-6a32 32 0 0 1 64 0v6q4 24 34 24V0z', light.wall),
    rect(66, -118, 12, 118, light.shade),
    ...[
      [0, -126],
      [-28, -68],
      [28, -68],
    ].map(
      ([x = 0, y = 0]) =>
        arch(x, y, 30, 40, light.accent) + bell(x, y - 36, Math.sin(seconds * 3 + x) * 12),
    ),
    arch(0, 0, 30, 48, light.accent),
  ) +
  bougainvillea(388, 274);

export const LANDMARKS: readonly Landmark[] = [
  chapel,
  caique,
  windmills,
  harbour,
  temple,
  lighthouse,
  belfry,
];
