import { defineText } from './language';

export const radioBreakText = defineText(
  { paused: (station: string) => `${station} is paused`, resume: 'Resume radio' },
  { paused: (station) => `Σε παύση: ${station}`, resume: 'Συνέχεια ακρόασης' },
);
