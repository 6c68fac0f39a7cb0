export type Language = 'el' | 'en';

/** What one thing is called in each language. */
export type Names = Record<Language, string>;
