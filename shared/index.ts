export { nextOccurrence } from './alarms/occurrence';
export { normalizeAnswer, normalizeInviteCode, normalizeWakeCode } from './text';
