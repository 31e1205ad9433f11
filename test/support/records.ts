import type { Alarm } from '@shared/model/alarm';
import type { SnoozeCharge } from '@shared/model/money';
import type {
  Morning,
  Nudge,
  PartnerChallenge,
  SharedAlarm,
  StatusSnapshot,
} from '@shared/model/partner';
import { newUser, type User } from '@shared/model/user';
import { outcomeSchema, type LiveEvent, type WakeEvent } from '@shared/model/wakeEvent';
import { freshSnapshot } from '@shared/partner/publish';
import type { PlanInput } from '@shared/plan/rings';
import { numberedId } from './chance';
import { local, MINUTE } from './wallClock';

/** 07:00 in Berlin on a Monday. */
export const SEVEN = local('2027-06-07 07:00');
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];
export const PAIRED = { pairingId: numberedId(800), partnerId: 'ben' };

const builder =
  <Value>(usual: Value) =>
  (patch: Partial<Value> = {}): Value => ({ ...usual, ...patch });

export const aUser = builder<User>(
  newUser({
    id: 'ada',
    displayName: 'Ada',
    timeZone: 'Europe/Berlin',
    accountToken: numberedId(900),
    createdAt: 0,
  }),
);

export const anAlarm = builder<Alarm>({
  id: numberedId(1),
  userId: 'ada',
  enabled: true,
  label: '',
  time: '07:00',
  repeatDays: EVERY_DAY,
  skippedDate: null,
  shareWithPartner: true,
  snoozeMode: 'free',
  snoozeMinutes: 5,
  snoozePriceTier: 't099',
  challengeType: 'math',
  difficulty: 'easy',
  strict: false,
  wakeCodeName: null,
  wakeCodeValue: null,
  vibrate: true,
  soundId: 'twin_bell',
  surpriseSoundIds: null,
  updatedAt: 0,
});

export const anEvent = builder<WakeEvent>({
  id: numberedId(100),
  alarmId: numberedId(1),
  userId: 'ada',
  localDate: '2027-06-07',
  time: '07:00',
  timeZone: 'Europe/Berlin',
  label: '',
  scheduledAt: SEVEN,
  firstRangAt: SEVEN,
  dismissedAt: SEVEN + MINUTE,
  status: 'awake',
  snoozeCount: 0,
  paidAmountCents: 0,
  challengeType: 'math',
  withdrawn: false,
});

export const aLiveEvent = builder<LiveEvent>({
  ...anEvent({ status: 'ringing', dismissedAt: null }),
  mode: 'real',
  alarm: anAlarm(),
  snoozeUntil: null,
  challenge: { type: 'math', difficulty: 'easy', operands: [12, 34, 0], solved: 0, serial: 0 },
  solving: false,
  solvingSince: null,
});

export const aCharge = builder<SnoozeCharge>({
  id: numberedId(200),
  amountCents: 99,
  currency: 'USD',
  priceTier: 't099',
  storeTransactionId: 'transaction-1',
  refundedAt: null,
  wakeEventId: numberedId(100),
  snoozeNumber: 1,
  localDate: '2027-06-07',
  chargedAt: SEVEN,
});

export const aNudge = builder<Nudge>({
  id: numberedId(300),
  fromUserId: 'ben',
  fromName: 'Ben',
  toUserId: 'ada',
  wakeEventId: numberedId(100),
  message: 'Your coffee is calling.',
  localDate: '2027-06-07',
  sentAt: SEVEN + MINUTE,
  deliveredAt: null,
});

/** Its answer is "lisbon". */
export const aQuestion = builder<PartnerChallenge>({
  id: numberedId(400),
  authorId: 'ben',
  targetUserId: 'ada',
  question: 'Where did we meet?',
  answerHash: '2c146785580233f3c4e19fd78e568959883e0cc4b1a5d284682045522f89d8f8',
  createdAt: 1,
  askedAt: null,
  answeredAt: null,
});

/** Ben's, as Ada reads it. */
export const aSnapshot = builder<StatusSnapshot>(
  freshSnapshot(
    aUser({ ...PAIRED, id: 'ben', displayName: 'Ben', partnerId: 'ada' }),
    local('2027-06-06 22:00'),
  ),
);

export const aPlanInput = builder<PlanInput>({
  alarms: [anAlarm()],
  live: [],
  known: [],
  now: local('2027-06-06 22:00'),
  timeZone: 'Europe/Berlin',
});

export const aSharedAlarm = builder<SharedAlarm>({
  id: numberedId(1),
  time: '07:00',
  repeatDays: EVERY_DAY,
  skippedDate: null,
  since: local('2027-06-06 22:00'),
});

export const aMorning = builder<Morning>({
  ...outcomeSchema.parse(anEvent()),
  snoozeUntil: null,
  observedAt: SEVEN + MINUTE,
  reported: true,
});
