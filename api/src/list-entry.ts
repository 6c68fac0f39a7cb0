import { stripVTControlCharacters } from 'node:util';
import type { z } from 'zod';

export type ParsedEntry<T> = { ok: true; value: T } | { ok: false; problem: string };

/** Our formats nest no deeper than this, so anything below it is left for the schema to refuse. */
const MAX_DEPTH = 3;
const MAX_ISSUES_NAMED = 3;

/**
 * Checks one entry of an operator's list, forgiving what spreadsheets and people do to JSON:
 * null or blank for "none", stray spaces and control codes, and numbers typed as text or text
 * typed as numbers.
 */
export function parseEntry<T>(schema: z.ZodType<T>, entry: unknown): ParsedEntry<T> {
  const tidied = tidy(entry, MAX_DEPTH);
  let result = schema.safeParse(tidied, { reportInput: true });
  if (result.error) {
    for (const issue of result.error.issues) retype(tidied, issue);
    result = schema.safeParse(tidied, { reportInput: true });
  }
  if (result.success) return { ok: true, value: result.data };
  const issues = result.error.issues.slice(0, MAX_ISSUES_NAMED);
  return { ok: false, problem: issues.map(describe).join('; ') };
}

const isBlank = (value: unknown): boolean => value === null || value === '';

function tidy(value: unknown, depth: number): unknown {
  if (typeof value === 'string') {
    return stripVTControlCharacters(value)
      .replace(/\p{Cc}+/gu, ' ')
      .trim()
      .normalize();
  }
  if (typeof value !== 'object' || value === null || depth === 0) return value;
  if (Array.isArray(value)) {
    return value.map((item) => tidy(item, depth - 1)).filter((item) => !isBlank(item));
  }
  return Object.fromEntries(
    Object.entries(value)
      .map(([name, field]) => [name, tidy(field, depth - 1)])
      .filter(([, field]) => !isBlank(field)),
  );
}

function retype(entry: unknown, issue: z.core.$ZodIssue): void {
  const field = issue.path.at(-1);
  if (issue.code !== 'invalid_type' || field === undefined) return;
  type Fields = Record<PropertyKey, unknown>;
  const owner = issue.path.slice(0, -1).reduce((at, key) => at[key] as Fields, entry as Fields);
  const value = owner[field];

  // Plain digits only: "1.234" is a thousand in Greek and a fraction in English.
  if (issue.expected === 'number' && typeof value === 'string' && /^\d+$/.test(value)) {
    owner[field] = Number(value);
  } else if (issue.expected === 'string' && Number.isSafeInteger(value)) {
    owner[field] = String(value);
  }
}

function describe(issue: z.core.$ZodIssue): string {
  const field = issue.path.join('.');
  if (field === '') return issue.message;
  if (issue.input === undefined) return `${field} is missing`;
  const shown = typeof issue.input === 'object' ? '' : ` ${JSON.stringify(issue.input)}`;
  return `${field}${shown.slice(0, 60)}: ${issue.message}`;
}
