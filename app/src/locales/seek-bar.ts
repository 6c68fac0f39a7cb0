import { defineText } from './language';

export const seekBarText = defineText(
  { spokenPosition: (position: string, duration: string) => `${position} of ${duration}` },
  { spokenPosition: (position, duration) => `${position} από ${duration}` },
);
