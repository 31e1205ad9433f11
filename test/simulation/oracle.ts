import { dateOf, DAY, HOUR, MINUTE, passings, wallInstant } from '../support/wallClock';
import type { Settings } from './story';

// What ought to happen, worked out from the person's actions. It imports nothing from the app.

export interface ExpectedAlarm extends Settings {
  id: string;
  enabled: boolean;
  skippedDate: string | null;
}

export interface Due {
  alarm: ExpectedAlarm;
  day: number;
  at: number;
}

export interface Morning extends Due {
  /** When its latest ring begins, which a snooze moves. */
  ringsFrom: number;
  endsAt: number;
  snoozes: number;
  solvedAt: number | null;
  wokeEarly: boolean;
}

export const INVARIANTS = {
  rings: 'every due alarm rings exactly once',
  challenge: 'nothing becomes awake without a solved challenge',
  money: 'every payment is one snooze or one credit',
  records: 'statuses leave in order, and no record is lost',
};

export function check(
  holds: unknown,
  invariant: keyof typeof INVARIANTS,
  problem: string,
  evidence?: unknown,
): asserts holds {
  if (holds) return;
  throw new Error(`Violated "${INVARIANTS[invariant]}": ${problem} ${JSON.stringify(evidence)}`);
}

export class Oracle {
  alarms = new Map<string, ExpectedAlarm>();
  mornings: Morning[] = [];
  /** The mornings that are neither solved nor missed. */
  open: Morning[] = [];

  constructor(public zone: string) {}

  private hasHappened({ alarm, day, at }: Due): boolean {
    const isSame = (it: Morning) =>
      it.day === day && it.alarm.id === alarm.id && it.alarm.time === alarm.time;
    return this.mornings.some((it) => isSame(it) && at - it.at < 12 * HOUR);
  }

  /** Every passing of the alarms' times, whether or not it should ring. */
  passingsIn(from: number, until: number, alarms = [...this.alarms.values()]): Due[] {
    const found: Due[] = [];
    for (const alarm of alarms.filter(({ enabled }) => enabled)) {
      const times = passings(alarm.time, alarm.repeatDays, [from, until], this.zone);
      for (const { day, at } of times) found.push({ alarm, day, at });
    }
    return found.sort((a, b) => a.at - b.at);
  }

  dueIn(from: number, until: number, alarms?: ExpectedAlarm[]): Due[] {
    const isSkipped = ({ alarm, day }: Due) =>
      alarm.skippedDate && alarm.skippedDate === dateOf(day);
    return this.passingsIn(from, until, alarms).filter(
      (it) => !isSkipped(it) && !this.hasHappened(it),
    );
  }

  nextDue(now: number, alarms?: ExpectedAlarm[]): Due | undefined {
    return this.dueIn(now, now + DAY, alarms)[0] ?? this.dueIn(now, now + 23 * DAY, alarms)[0];
  }

  /** The next moment, up to `limit`, at which a ring should start or be given up. */
  nextChange(now: number, limit: number): number {
    const edges = this.open.map((it) => (it.ringsFrom > now ? it.ringsFrom : it.endsAt));
    return Math.min(this.dueIn(now, limit)[0]?.at ?? limit, ...edges);
  }

  begin({ alarm, day, at }: Due, now: number): Morning {
    const endsAt = now + HOUR;
    const morning: Morning = {
      alarm,
      day,
      at,
      ringsFrom: now,
      endsAt,
      snoozes: 0,
      solvedAt: null,
      wokeEarly: now < at,
    };
    this.mornings.push(morning);
    this.open.push(morning);
    if (alarm.repeatDays.length === 0) this.alarms.set(alarm.id, { ...alarm, enabled: false });
    return morning;
  }

  reach(now: number) {
    this.open = this.open.filter(({ endsAt }) => endsAt > now);
    this.dueIn(now - 1, now).forEach((due) => this.begin(due, now));
  }

  solve(morning: Morning, now: number) {
    morning.solvedAt = now;
    this.open = this.open.filter((it) => it !== morning);
  }

  ringsAt = (at: number) => this.open.some((it) => it.ringsFrom <= at && at < it.endsAt);

  maySnooze({ alarm, snoozes, ringsFrom, endsAt }: Morning, now: number): boolean {
    const fits = now + (alarm.snoozeMinutes + 2) * MINUTE <= endsAt;
    return alarm.snoozeMode !== 'off' && ringsFrom <= now && snoozes < 5 && fits;
  }

  /**
   * Rings what the move jumped over by less than an hour. It returns the repeating times that came
   * in the new zone within that hour: a phone that cannot tell when it moved may ring for those.
   */
  travel(zone: string, now: number): Due[] {
    const formerZone = this.zone;
    this.zone = zone;
    const wasJumped = ({ day, alarm }: Due) => wallInstant(day, alarm.time, formerZone) > now;
    const recent = this.dueIn(now - HOUR, now);
    recent.filter(wasJumped).forEach((due) => this.begin(due, now));
    return recent.filter((due) => !wasJumped(due) && due.alarm.repeatDays.length > 0);
  }
}
