import type { Palette } from './palettes';

export const rect = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

export const circle = (x: number, y: number, radius: number, fill: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;

export const shape = (outline: string, fill: string, opacity = 1): string =>
  `<path d="${outline}" fill="${fill}" opacity="${opacity}"/>`;

export const stroke = (outline: string, colour: string, width: number, opacity = 1): string =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;

export const group = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const at = (x: number, y: number, scale: number, ...parts: string[]): string =>
  group(`translate(${x} ${y}) scale(${scale})`, ...parts);

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A round-topped opening that stands on (x, y). */
export const arch = (x: number, y: number, width: number, height: number, fill: string): string =>
  shape(`M${x - width / 2} ${y}v${width / 2 - height}a1 1 0 0 1 ${width} 0V${y}z`, fill);

export const windowColour = (light: Palette): string => (light.night ? '#ffcf6b' : light.accent);

/** A whitewashed cube whose bottom left corner is (x, y). */
export const house = (light: Palette, x: number, y: number, width: number, tall: number): string =>
  rect(x, y - tall, width, tall, light.wall) +
  rect(x + width * 0.7, y - tall, width * 0.3, tall, light.shade) +
  arch(x + width * 0.2, y, 9, 18, light.accent) +
  rect(x + width * 0.45, y - tall + 9, 7, 9, windowColour(light));

export const cypress = (x: number, y: number, scale: number): string =>
  at(x, y, scale, shape('M0-100C13-70 19-22 7 0H-7C-19-22-13-70 0-100', '#17402f'));

export const bougainvillea = (x: number, y: number): string =>
  repeat(22, (index) =>
    circle(
      x + Math.round(Math.cos(index * 2.4) * Math.sqrt(index) * 6.5),
      y + Math.round(Math.sin(index * 2.4) * Math.sqrt(index) * 4),
      6,
      index % 3 ? '#d6247a' : '#f261a6',
    ),
  );

/** A caique whose waterline is centred on the origin. */
export const boat = (light: Palette): string =>
  stroke('M0-14V-150', light.land, 3) +
  shape('M5-146C52-110 72-66 74-26H5z', light.wall) +
  shape('M-5-128C-22-84-48-48-76-28H-5z', light.shade) +
  shape('M1-151l24 6-24 7z', '#d9532c') +
  shape('M-92-26Q0-8 92-24Q80 2 58 6H-56Q-80 0-92-26', light.wall) +
  shape('M-92-26Q0-8 92-24l-4 7Q0-1-88-19z', '#d9532c') +
  shape('M-68 1H70L58 8H-56z', light.accent);
