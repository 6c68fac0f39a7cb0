export type Language = 'el' | 'en';

/** What one thing is called in each language. */
export interface Names extends Record<Language, string> {
  /** Other words that find it in a search. They are never shown. */
  also?: string;
}
