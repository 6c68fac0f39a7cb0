import { z } from 'zod';

const MAILBOX_PART = /[\p{L}\p{M}\p{N}_'+-]+/u.source;
const DOMAIN_LABEL = /[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?/u.source;
const TOP_LEVEL_DOMAIN = /(?:\p{L}{2,}|xn--[a-z\d]+)/u.source;

/** Zod's own pattern is for ASCII, and would refuse info@ράδιο.ελ and its xn-- form alike. */
const pattern = new RegExp(
  `^${MAILBOX_PART}(?:\\.${MAILBOX_PART})*@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`,
  'u',
);

export const emailAddressSchema = z.email({ pattern }).max(254);
