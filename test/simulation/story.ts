import fc from 'fast-check';
import { EVERY_DAY, WEEKDAYS } from '../support/records';
import { ZONES } from '../support/wallClock';

const between = (min: number, max: number) => fc.integer({ min, max });
const usually = (butOneIn: number) => between(1, butOneIn).map((draw) => draw < butOneIn);
const weighted = <Value>(weight: number, arbitrary: fc.Arbitrary<Value>) => ({ weight, arbitrary });
const step = <const Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) =>
  weighted(
    weight,
    fc.record(fields).map((drawn) => ({ kind, ...(drawn as Fields) })),
  );

/** What goes wrong during one action: a kill after some calls, or a disk that fills up. */
const mishap = fc.oneof(
  weighted(30, fc.constant(null)),
  step(3, 'killed', { afterCalls: fc.oneof(between(0, 12), between(0, 120)) }),
  step(1, 'diskFull', { afterWrites: between(0, 4), thenKilled: fc.boolean() }),
);

const storeAnswer = fc.oneof(
  fc.constant('purchased' as const),
  fc.constantFrom('purchased', 'cancelled', 'refused', 'offline', 'pending', 'slow'),
);

const act = fc.oneof(
  step(8, 'snooze', { storeAnswer, mishap, sleepsOn: fc.boolean() }),
  step(3, 'wrongAnswer', {}),
  step(1, 'tamper', {}),
  step(2, 'doze', { seconds: between(1, 900) }),
  step(1, 'reboot', {}),
  step(1, 'replayReceipts', { mishap }),
  step(1, 'network', { online: usually(3) }),
);

const pad = (value: number) => String(value).padStart(2, '0');
const time = fc.oneof(
  fc.constantFrom('07:00', '07:01', '07:30', '00:00', '00:30', '01:30', '02:30', '23:30', '23:58'),
  fc.tuple(between(0, 23), between(0, 11)).map(([hour, five]) => `${pad(hour)}:${pad(five * 5)}`),
);

const settings = fc.record({
  time,
  repeatDays: fc.oneof(fc.constantFrom<number[]>(EVERY_DAY, WEEKDAYS, []), fc.subarray(EVERY_DAY)),
  challengeType: fc.constantFrom('math', 'getup', 'partner'),
  difficulty: fc.constantFrom('easy', 'medium', 'hard'),
  snoozeMode: fc.constantFrom('free', 'paid', 'paid', 'off'),
  snoozePriceTier: fc.constantFrom('t099', 't199', 't299'),
  snoozeMinutes: between(5, 15),
  shareWithPartner: usually(4),
});

/** A place in the list of alarms. Saving to an empty one adds an alarm. */
const slot = between(0, 2);
const zone = fc.constantFrom(...ZONES);

const dayStep = fc.oneof(
  step(60, 'morning', {
    app: fc.constantFrom('open', 'suspended', 'suspended', 'killed'),
    acts: fc.oneof(
      weighted(9, fc.array(act, { maxLength: 1 })),
      weighted(1, fc.array(act, { maxLength: 9 })),
    ),
    getsUp: usually(12),
    mishap,
  }),
  step(5, 'save', { slot, settings, mishap }),
  step(2, 'switch', { slot, enabled: fc.boolean(), mishap }),
  step(1, 'delete', { slot, mishap }),
  step(2, 'skip', { slot, mishap }),
  step(2, 'wakeEarly', { minutes: between(1, 120), mishap }),
  step(2, 'away', { minutes: fc.oneof(between(1, 600), between(1, 7000)) }),
  step(3, 'network', { online: usually(6) }),
  step(2, 'travel', { zone, flightMinutes: between(0, 900) }),
  step(1, 'wrongClock', { hours: between(-96, 96) }),
  step(1, 'reboot', {}),
);

export const stories = fc.record({
  engine: fc.constantFrom('none', 'android', 'alarmKit'),
  zone,
  /** From the start of 2027. */
  startHour: between(0, 365 * 24),
  firstAlarm: settings,
  steps: fc.array(dayStep, { maxLength: 150, size: 'max' }),
});

type Drawn<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Story = Drawn<typeof stories>;
export type Settings = Drawn<typeof settings>;
export type Mishap = Drawn<typeof mishap>;
export type Step = Drawn<typeof dayStep> | Drawn<typeof act>;
export type StepOf<Kind extends Step['kind']> = Extract<Step, { kind: Kind }>;
