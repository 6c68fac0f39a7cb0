/** For what lies over a video or its thumbnail, and so is the same in both schemes. */
export const ON_PICTURE = {
  stage: '#000000',
  rank: '#A5452A',
  scrim: 'rgba(6, 20, 43, 0.76)',
  text: '#FFFFFF',
} as const;

export const VIDEO_ASPECT = 16 / 9;
