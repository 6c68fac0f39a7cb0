/** What a command has to tell the operator, a line for each file or row. */
export interface Findings {
  /** Each of these cost a video or a correction. */
  problems: string[];
  notes: string[];
}
