import { stationSchema, type Station } from '@greek-radio/domain/models/station';
import { z } from 'zod';
import { readJsonList } from '../json-list-file';
import { COSTS_ONLY_ITS_FIELD } from '../list-entry';
import { readPhoneNumber } from './phone-number';

// With the no-break spaces of a web page, a place would not be known by its name.
const placeSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' '))
  .pipe(stationSchema.shape.city.unwrap())
  .optional();

const listedStationSchema = stationSchema
  .extend({
    source: z.string().toLowerCase().pipe(stationSchema.shape.source).default('curated'),
    genres: stationSchema.shape.genres.default([]),
    city: placeSchema,
    region: placeSchema,
    producerPhone: z.string().max(200).optional(),
  })
  .transform((station, context): Station => {
    const { producerPhone: listed, country } = station;
    if (!listed) return station;
    const producerPhone = readPhoneNumber(listed, country);
    if (producerPhone) return { ...station, producerPhone };
    const message = `no valid number for ${country}; give one in full, with + and its country code`;
    context.addIssue({ ...COSTS_ONLY_ITS_FIELD, path: ['producerPhone'], input: listed, message });
    return z.NEVER;
  });

/** Reads a station list, in the file's order. */
export function loadStations(file: string, log: (line: string) => void): Promise<Station[]> {
  return readJsonList(
    file,
    { what: 'station list', schema: listedStationSchema, idField: 'id' },
    log,
  );
}
