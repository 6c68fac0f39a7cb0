interface StationColours {
  tile: string;
  disc: string;
  /** Now Playing's page and its buttons, in light and in dark. */
  light: PageTint;
  dark: PageTint;
}

export interface PageTint {
  page: string;
  button: string;
  onButton: string;
}

/** Hue and saturation. Lightness is fixed per role below, which keeps every pair's contrast. */
const AEGEAN = {
  sea: [208, 78],
  lagoon: [186, 66],
  olive: [78, 44],
  terracotta: [14, 64],
  ochre: [38, 76],
  bougainvillea: [330, 58],
  dusk: [244, 42],
  pine: [156, 48],
} as const;

const PALETTES: StationColours[] = Object.values(AEGEAN).map(([hue, saturation]) => {
  const tone = (lightness: number, vividness = 1): string =>
    `hsl(${hue}, ${Math.round(saturation * vividness)}%, ${lightness}%)`;
  return {
    tile: tone(46),
    disc: tone(20),
    light: { page: tone(93), button: tone(27), onButton: '#FFFFFF' },
    dark: { page: tone(12, 0.8), button: tone(78), onButton: tone(10) },
  };
});

/** Always the same for one station. */
export function stationColours(stationId: string): StationColours {
  let hash = 0;
  for (const letter of stationId) hash = (hash * 31 + letter.charCodeAt(0)) % 65_521;
  return PALETTES[hash % PALETTES.length]!;
}
