import type { Findings } from '@greek-radio/api/videos/import/findings';

const CONVERT =
  'ffmpeg -i CLIP -c:v libx264 -pix_fmt yuv420p -c:a aac -movflags +faststart NEW.mp4';

/** A file's name or a cell must not steer the terminal. */
const asItem = (line: string): string => `  ${line.replace(/\p{Cc}/gu, '\ufffd')}`;

/** A log for a list's reader. A skipped entry is a problem, and an ignored field only a note. */
export function sortInto({ problems, notes }: Findings): (line: string) => void {
  return (line) => (line.includes(': skipped ') ? problems : notes).push(line);
}

/** Paragraphs, each with an empty line after it. */
export function findingsReport({ problems, notes }: Findings): string[] {
  const section = (heading: string, lines: string[]): string[] =>
    lines.length > 0 ? [`${heading} (${lines.length}):`, ...lines.map(asItem), ''] : [];
  const needsConverting = problems.some((line) => line.includes("phones can't play"));
  return [
    ...section('Notes', notes),
    ...section('Problems', problems),
    ...(needsConverting ? ['This makes a clip that every phone plays:', asItem(CONVERT), ''] : []),
  ];
}
