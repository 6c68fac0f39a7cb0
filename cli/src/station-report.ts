import type { AddressCheck, StationCheck } from '@greek-radio/api/stations/check-catalogue';

const HEADINGS = {
  working: 'Main address works',
  alternate: 'Only an alternate works',
  dead: 'No address works',
};
type Verdict = keyof typeof HEADINGS;

/** A measured bitrate this close to the listed one is not worth a remark. */
const BITRATE_TOLERANCE = 0.15;

export function verdictOf({ addresses }: StationCheck): Verdict {
  if (addresses[0]?.found) return 'working';
  return addresses.some(({ found }) => found) ? 'alternate' : 'dead';
}

/** What needs the operator's attention comes last, where a terminal leaves it in view. */
export function stationReport(checks: StationCheck[]): string[] {
  const groups = Object.entries(HEADINGS).map(([verdict, heading]) => {
    const members = checks.filter((check) => verdictOf(check) === verdict);
    return { members, heading: `${heading}: ${members.length}` };
  });
  const addresses = checks.flatMap((check) => check.addresses);
  const naming = checks.filter((check) => check.addresses.some(({ found }) => found?.track));
  return [
    ...groups.flatMap(({ members, heading }) =>
      members.length > 0 ? [heading, ...members.flatMap(describeStation), ''] : [],
    ),
    `Stations: ${checks.length}`,
    ...groups.map(({ heading }) => `  ${heading}`),
    `  Sending a title now: ${naming.length}`,
    `Dead addresses: ${addresses.filter(({ problem }) => problem).length} of ${addresses.length}`,
  ];
}

function describeStation({ id, name, addresses }: StationCheck): string[] {
  const lines = addresses.map((one) => `    ${one.url}  ${describeAddress(one)}`);
  return [`  ${name} (${id})`, ...lines];
}

function describeAddress({ found, problem, listedKbps }: AddressCheck): string {
  if (!found) return `DEAD: ${problem}`;
  const { format, bitrateKbps, offersTitles, track } = found;
  const sound = format === 'unknown' ? 'UNKNOWN FORMAT, may not play' : format.toUpperCase();
  const differs =
    bitrateKbps && listedKbps && Math.abs(bitrateKbps / listedKbps - 1) > BITRATE_TOLERANCE;
  const rate = bitrateKbps ? ` ${bitrateKbps} kbps${differs ? ` (listed ${listedKbps})` : ''}` : '';
  if (track) return `${sound}${rate}, title ${JSON.stringify(track.rawTitle)}`;
  return `${sound}${rate}, ${offersTitles ? 'no title just now' : 'no titles'}`;
}
