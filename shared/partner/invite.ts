export const INVITE_CODE_LENGTH = 6;

/** Leaves out 0, O, 1, I and L, which people confuse. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
