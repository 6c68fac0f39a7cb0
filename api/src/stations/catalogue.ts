import { stationSchema, type Station } from '@greek-radio/domain/models/station';
import { z } from 'zod';
import { readJsonList } from '../json-list-file';

const listedStationSchema = stationSchema.extend({
  source: z.string().toLowerCase().pipe(stationSchema.shape.source).default('curated'),
  genres: stationSchema.shape.genres.default([]),
});

/** Reads a station list, in the file's order. */
export function loadStations(file: string, log: (line: string) => void): Promise<Station[]> {
  return readJsonList(
    file,
    { what: 'station list', schema: listedStationSchema, idField: 'id' },
    log,
  );
}
