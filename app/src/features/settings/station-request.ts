import { emailAddressSchema } from '@greek-radio/domain/models/email-address';
import { stationSchema, webAddressSchema } from '@greek-radio/domain/models/station';
import { z } from 'zod';
import type { MailDraft } from '@/core/platform/mail/mail-draft';
import type { StationRequestText } from '@/locales/station-request';

export const REQUEST_TYPES = ['add', 'remove'] as const;

/**
 * One scheme, a host with a dot or in brackets, and no space. A URL parser forgives too much: to it,
 * "https://https://…" is an address on the host "https".
 */
const WHOLE_ADDRESS =
  /^https?:\/\/([^\s/@]+@)?([^\s/?#:.]+(\.[^\s/?#:.]+)+|\[[\da-f:]+\])(:\d+)?([/?#]\S*)?$/i;

/** The name and the address must be ones that the catalogue would accept. */
export const stationRequestSchema = z.object({
  stationName: stationSchema.shape.name,
  streamUrl: z.string().trim().regex(WHOLE_ADDRESS).pipe(webAddressSchema),
  requestType: z.enum(REQUEST_TYPES),
  contactEmail: z.string().trim().pipe(emailAddressSchema),
});
export type StationRequest = z.infer<typeof stationRequestSchema>;

export function teamAddress(): string | undefined {
  return process.env.EXPO_PUBLIC_TEAM_EMAIL || undefined;
}

export function requestDraft(request: StationRequest, text: StationRequestText): MailDraft {
  const values = {
    ...request,
    // Pasted text can hold a line break, which has no place in a subject.
    stationName: request.stationName.replace(/\s+/g, ' '),
    requestType: text.requestTypes[request.requestType],
  };
  const fields = stationRequestSchema.keyof().options;
  return {
    to: teamAddress(),
    subject: `${values.requestType}: ${values.stationName}`,
    body: fields.map((field) => `${text.labels[field]}: ${values[field]}`).join('\n'),
  };
}
