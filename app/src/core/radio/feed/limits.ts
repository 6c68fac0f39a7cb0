/** The listener is never further behind the broadcast than this. */
export const MAX_BEHIND_SECONDS = 35;
/** Sound starts, or starts again, with this much audio in hand. */
export const CUSHION_SECONDS = 1.5;
