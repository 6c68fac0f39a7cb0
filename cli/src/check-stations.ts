import { OperatorError } from '@greek-radio/api/operator-error';
import type { Settings } from '@greek-radio/api/settings';
import { loadStations } from '@greek-radio/api/stations/catalogue';
import { checkCatalogue } from '@greek-radio/api/stations/check-catalogue';
import { stationAddresses } from '@greek-radio/domain/station-addresses';
import { sortInto } from './findings-report';
import { withProgress } from './progress';
import { stationReport, verdictOf } from './station-report';

const MAX_TIMEOUT_SECONDS = 120;

export interface CheckStationsOptions {
  /** The seconds that each address gets, as typed. */
  timeout: string;
  json?: boolean;
  print(line: string): void;
}

/** Tries every listed address, and changes nothing. Exits 1 if a station is dead or skipped. */
export async function runCheckStations(
  { stationsFile }: Settings,
  { timeout, json, print }: CheckStationsOptions,
): Promise<number> {
  const seconds = Number(timeout);
  if (!(seconds > 0 && seconds <= MAX_TIMEOUT_SECONDS)) {
    throw new OperatorError(
      `--timeout must be above 0 and at most ${MAX_TIMEOUT_SECONDS} seconds, not "${timeout}".`,
    );
  }
  const skipped: string[] = [];
  const ignored: string[] = [];
  const stations = await loadStations(
    stationsFile,
    sortInto({ problems: skipped, notes: ignored }),
  );

  const total = stations.flatMap(stationAddresses).length;
  const checks = await withProgress('addresses', (onProgress) => {
    let done = 0;
    onProgress(done, total);
    return checkCatalogue(stations, {
      deadlineMs: seconds * 1000,
      onAddressChecked: () => onProgress(++done, total),
    });
  });

  if (json) print(JSON.stringify({ stations: checks, skipped, ignored }, null, 2));
  else for (const line of [...skipped, ...ignored, ...stationReport(checks)]) print(line);
  return skipped.length > 0 || checks.some((check) => verdictOf(check) === 'dead') ? 1 : 0;
}
