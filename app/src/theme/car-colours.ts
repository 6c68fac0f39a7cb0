/** Car mode is the same by day and by night, with every pair above 10:1. */
export const CAR_COLOURS = {
  page: '#000000',
  text: '#FFFFFF',
  mutedText: '#D5DBE6',
  trouble: '#FFD54A',
  button: '#FFFFFF',
  mainButton: '#FFD54A',
  onButton: '#000000',
} as const;
