export const LOGIN_KEY = 'twinbell/login';

/** Everything of one account lives under this prefix, and nothing of another. */
export const accountPrefix = (userId: string): string => `twinbell/accounts/${userId}/`;
