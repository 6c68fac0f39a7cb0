import { stripVTControlCharacters } from 'node:util';
import type { z } from 'zod';

export type ParsedEntry<T> =
  | {
      ok: true;
      value: T;
      /** The optional fields that could not be read, each with its cause. */
      ignored: string[];
    }
  | { ok: false; problem: string };

type Issue = z.core.$ZodIssue;
type Fields = Record<PropertyKey, unknown>;

/** Our formats nest no deeper than this, so anything below it is left for the schema to refuse. */
const MAX_DEPTH = 3;
const MAX_ISSUES_NAMED = 3;

/** Marks a schema's own issue with a field that the entry can do without. */
export const COSTS_ONLY_ITS_FIELD = { code: 'custom', params: { isSpare: true } } as const;

/**
 * Checks one entry of an operator's list, forgiving what spreadsheets and people do to JSON:
 * null or blank for "none", stray spaces and control codes, and numbers typed as text or text
 * typed as numbers. An optional number that is no number, such as "n/a", costs only its field.
 */
export function parseEntry<T>(schema: z.ZodType<T>, entry: unknown): ParsedEntry<T> {
  const tidied = tidy(entry, MAX_DEPTH);
  const parse = (): z.ZodSafeParseResult<T> => schema.safeParse(tidied, { reportInput: true });
  let result = parse();
  if (result.error) {
    for (const issue of result.error.issues) retype(tidied, issue);
    result = parse();
  }
  const ignored: string[] = [];
  for (const costsOnlyItsField of [isAboutNumber, isMarkedSpare]) {
    const issues = result.error?.issues.filter(costsOnlyItsField) ?? [];
    for (const issue of issues) setField(tidied, issue, undefined);
    if (issues.length > 0) result = parse();
    ignored.push(...issues.map(describe));
  }
  if (result.success) return { ok: true, value: result.data, ignored };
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

function retype(entry: unknown, issue: Issue): void {
  if (issue.code !== 'invalid_type') return;
  const { expected, input } = issue;
  // Plain digits only: "1.234" is a thousand in Greek and a fraction in English.
  if (expected === 'number' && typeof input === 'string' && /^\d+$/.test(input)) {
    setField(entry, issue, Number(input));
  } else if (expected === 'boolean' && typeof input === 'string' && /^(true|false)$/i.test(input)) {
    setField(entry, issue, input.toLowerCase() === 'true');
  } else if (expected === 'string' && Number.isSafeInteger(input)) {
    setField(entry, issue, String(input));
  }
}

function isAboutNumber(issue: Issue): boolean {
  const type = 'expected' in issue ? issue.expected : 'origin' in issue && issue.origin;
  return type === 'number' || type === 'int';
}

const isMarkedSpare = (issue: Issue): boolean => issue.code === 'custom' && !!issue.params?.isSpare;

function setField(entry: unknown, { path }: Issue, value: unknown): void {
  const field = path.at(-1);
  const owner = path.slice(0, -1).reduce((at, key) => at[key] as Fields, entry as Fields);
  if (field === undefined) return;
  if (value === undefined) delete owner[field];
  else owner[field] = value;
}

function describe(issue: Issue): string {
  const field = issue.path.join('.');
  if (field === '') return issue.message;
  if (issue.input === undefined) return `${field} is missing`;
  const shown = typeof issue.input === 'object' ? '' : ` ${JSON.stringify(issue.input)}`;
  return `${field}${shown.slice(0, 60)}: ${issue.message}`;
}
