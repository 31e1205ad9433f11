export const TEST_LOGINS = [
  { email: 'ada@twinbell.test', password: 'sunrise-ada', displayName: 'Ada' },
  { email: 'ravi@twinbell.test', password: 'sunrise-ravi', displayName: 'Ravi' },
] as const;
