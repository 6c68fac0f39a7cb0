import { join } from 'node:path';
import { webAddressSchema } from '@greek-radio/domain/models/station';
import { z } from 'zod';
import { readJsonList } from '../../json-list-file';
import { locateFile } from './locate-file';

export interface LibraryEntry {
  videoId: string;
  artist: string;
  title: string;
  channel?: string;
  views?: number;
  sample?: boolean;
  /** A web address, or the absolute path of a picture inside the library. */
  thumbnail?: string;
  /** The absolute path of a clip inside the library. */
  file?: string;
  url?: string;
  embedUrl?: string;
}

export const CLIP_ENDINGS = ['.mp4', '.m4v', '.mov', '.webm'];
// No SVG: served from our own address, its scripts would run as ours.
const PICTURE_ENDINGS = ['.jpg', '.jpeg', '.png', '.webp', '.avif', '.gif'];

export const libraryFile = (folder: string): string => join(folder, 'videos.json');

export const isWebAddress = (text: string): boolean => /^https?:\/\//i.test(text);

/** A count has no fraction, so "1.234" and "1,234" can only be thousands. */
function readCount(value: unknown): unknown {
  const count = /^(\d+|[1-9]\d{0,2}(?:[.,'’\s]\d{3})+)(?:[.,]00?)?$/.exec(String(value))?.[1];
  return typeof value === 'string' && count ? Number(count.replace(/\D/g, '')) : value;
}

type EntryShape = { [Name in keyof LibraryEntry]-?: z.ZodType<LibraryEntry[Name]> };

export function entryFields(folder: string): z.ZodObject<EntryShape> {
  const text = z
    .string()
    .overwrite((pasted) => pasted.replace(/\s+/g, ' '))
    .min(1)
    .max(200);
  const located = (endings: string[], path: string, context: z.RefinementCtx): string => {
    try {
      if (endings.some((ending) => path.toLowerCase().endsWith(ending))) {
        return locateFile(folder, path);
      }
      throw new Error(`must end in one of ${endings.join(' ')}`);
    } catch (error) {
      context.addIssue({ code: 'custom', message: (error as Error).message, input: path });
      return z.NEVER;
    }
  };
  const path = z.string().max(2048);
  return z.object({
    videoId: z.string().regex(/^[\p{L}\p{N}_-][\p{L}\p{N}_.-]{0,63}$/u, {
      error: 'must be up to 64 letters, digits, dots, dashes or underscores',
    }),
    artist: text,
    title: text,
    channel: text.optional(),
    views: z.preprocess(readCount, z.int('must be a whole number').nonnegative()).optional(),
    sample: z.boolean().optional(),
    thumbnail: path
      .refine((value) => !isWebAddress(value) || URL.canParse(value), 'is not a valid address')
      .transform((value, context) =>
        isWebAddress(value) ? value : located(PICTURE_ENDINGS, value, context),
      )
      .optional(),
    file: path.transform((value, context) => located(CLIP_ENDINGS, value, context)).optional(),
    url: webAddressSchema.optional(),
    embedUrl: z
      .url({ protocol: /^https$/, error: 'must be an https address' })
      .max(2048)
      .optional(),
  });
}

export function entrySchema(folder: string): z.ZodType<LibraryEntry> {
  return entryFields(folder).refine(
    ({ file, url, embedUrl }) => [file, url, embedUrl].filter(Boolean).length === 1,
    'needs exactly one of file, url and embedUrl',
  );
}

/** The folder's good entries, in the file's order. The bad ones are named through `log`. */
export function readEntries(folder: string, log: (line: string) => void): Promise<LibraryEntry[]> {
  return readJsonList(
    libraryFile(folder),
    { what: 'video library', schema: entrySchema(folder), idField: 'videoId' },
    log,
  );
}
