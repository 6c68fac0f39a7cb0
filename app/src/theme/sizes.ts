export const TOUCH_TARGET = 48;
export const SCREEN_MARGIN = 16;
/** Below this window height, as in landscape, bars take their compact form. */
export const SHORT_SCREEN = 500;
/** Text and forms stop growing here on a tablet. */
export const READING_WIDTH = 640;
export const READING_COLUMN = {
  width: '100%',
  maxWidth: READING_WIDTH,
  alignSelf: 'center',
} as const;
