/** A meander is this many line-gaps high, and one key is this many wide. */
export const MEANDER_UNITS = 5;

/** The Greek key as an SVG path to stroke, on a grid whose unit is the gap between lines. */
export function meanderPath(keys: number): string {
  const key = (index: number): string =>
    `M${index * MEANDER_UNITS + 1} 4.5v-4h3.6v2.7h-2.3v-1.35h1`;
  return `M0 4.5H${keys * MEANDER_UNITS}${Array.from({ length: keys }, (_, index) => key(index)).join('')}`;
}
