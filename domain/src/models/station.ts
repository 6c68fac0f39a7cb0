import { z } from 'zod';
import { MAX_STATION_ID_LENGTH } from '../request-limits';
import { emailAddressSchema } from './email-address';

const text = (max: number): z.ZodString => z.string().trim().min(1).max(max);

export const webAddressSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .max(2048);

const streamAddressSchema = z.object({
  url: webAddressSchema,
  bitrateKbps: z.int().positive().optional(),
  codec: text(20).optional(),
});
export type StreamAddress = z.infer<typeof streamAddressSchema>;

export const stationSchema = z.object({
  // A comma would split the id in `GET /stations?ids=`.
  id: text(MAX_STATION_ID_LENGTH).regex(/^[^,]*$/, 'must not contain a comma'),
  source: z.enum(['curated', 'world']),
  name: text(200),
  streamUrl: webAddressSchema,
  logoUrl: webAddressSchema.optional(),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, 'must be a two-letter country code'),
  genres: z.array(text(50).toLowerCase()).max(20),
  city: text(100).optional(),
  bitrateKbps: z.int().positive().optional(),
  codec: text(20).optional(),
  rank: z.int().positive().optional(),
  producerEmail: emailAddressSchema.optional(),
  producerPhone: text(40).optional(),
  stationEmail: emailAddressSchema.optional(),
  region: text(100).optional(),
  /** Other names that people search by, where no rule gives them. */
  aliases: z.array(text(100)).max(30).optional(),
  /** False keeps the backend from reading the station's titles. */
  readTitles: z.boolean().optional(),
  alternateStreams: z.array(streamAddressSchema).max(10).optional(),
});
export type Station = z.infer<typeof stationSchema>;
