import { HOUR, MINUTE, SECOND } from './time/units';

export const FREE_ALARMS = 2;
export const MAX_SNOOZES = 5;
export const SNOOZE_MINUTES = { min: 5, max: 15 } as const;
/** Snoozes that a morning may take and still count towards the streak. */
export const STREAK_SNOOZES = 1;

export const MISSED_AFTER = 60 * MINUTE;
/** A snooze must leave this long to solve the challenge before the event is missed. */
export const SOLVING_MARGIN = 2 * MINUTE;
export const EARLY_WAKE_WINDOW = 2 * HOUR;
export const WAY_OUT_AFTER = 2 * MINUTE;
/** Two clocks this close are taken to agree. */
export const CLOCK_TOLERANCE = 5 * MINUTE;

export const PURCHASE_TIMEOUT = 30 * SECOND;

export const INVITE_LIFETIME = 24 * HOUR;
export const WRONG_CODES_PER_HOUR = 10;
export const STALE_AFTER = 10 * MINUTE;
export const NUDGE_COOLDOWN = 2 * MINUTE;
export const MAX_NUDGES = 10;
export const MAX_QUEUED_QUESTIONS = 20;
export const MAX_SAVED_CODES = 10;

export const MAX_BODY_BYTES = 256 * 1024;
export const BATCH = { statuses: 250, alarms: 40, ids: 100 } as const;

/** In Unicode code points. */
export const MAX_LENGTH = {
  displayName: 30,
  label: 40,
  question: 120,
  answer: 120,
  codeName: 40,
  codeValue: 1000,
} as const;
