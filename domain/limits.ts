/** Lengths are Unicode code points, counted after trimming. */
export const MAX_LENGTH = {
  displayName: 60,
  place: 60,
  search: 254,
  caption: 200,
  meetingPoint: 200,
  included: 500,
  note: 500,
  review: 500,
  reason: 500,
  bio: 2000,
  message: 2000,
} as const;

export const CODE_LIFE_MIN = 10;

export const MAX_JSON_BYTES = 100_000;
export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const MAX_RATE_CENTS = 200_000;
export const MIN_BIO_LENGTH = 40;
export const MIN_PORTFOLIO_ITEMS = 3;
export const MAX_PORTFOLIO_ITEMS = 30;
export const MAX_DELIVERED_ITEMS = 300;

export const STEP_MIN = 30;
export const DURATIONS_MIN = [60, 90, 120, 150, 180, 210, 240] as const;
export const SHORTEST_SESSION_MIN = 60;
export const DAYS_AHEAD = 60;
export const MAX_SLOT_DAYS = 62;
export const MAX_LESSONS = 10;
export const HOLD_MIN = 10;
export const MAX_NOTICE_MIN = 14 * 24 * 60;
export const MAX_BUFFER_MIN = 240;
