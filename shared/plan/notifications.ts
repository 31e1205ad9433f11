import { sortedBy } from '../lists';
import type { SoundId } from '../sounds';
import { HOUR, MINUTE } from '../time/units';
import { minutesOf, timeOfMinutes, utcOffset, weekdayOfDay } from '../time/zone';
import { liveRings, titleOf, upcomingRings, type PlanInput, type Ring } from './rings';

export type Trigger =
  | { kind: 'daily'; time: string }
  | { kind: 'weekly'; weekday: number; time: string }
  | { kind: 'local'; day: number; time: string }
  | { kind: 'instant' };

export interface Reminder {
  at: number;
  title: string;
  body: string;
}

export interface PlannedNotification extends Reminder {
  /** Made from the content, so an unchanged notification is never armed twice. */
  id: string;
  trigger: Trigger;
  /** Null for a reminder, which is not an alarm. */
  sound: { id: SoundId; vibrate: boolean } | null;
}

interface Options {
  /** How many notifications the system keeps pending. */
  slots: number;
  /** The system alarm rings first, so notifications start a minute behind it. */
  isBackstop: boolean;
  /** Nothing fires up to here, because the alarm is already sounding. */
  quietUntil: number;
  reminders: readonly Reminder[];
}

export interface NotificationPlan {
  notifications: PlannedNotification[];
  /** When first rings overflow the slots: the first one that is not armed. */
  coveredUntil: number | null;
}

/** Left free by the optional rings, so that a reminder never competes with an alarm. */
const REMINDER_SLOTS = 3;
/** Extra rings come each minute for this long, and then each second minute. */
const INSISTENT_FOR = 10 * MINUTE;
const NEAR_CHANGE = 4 * HOUR;
const BODY = 'Open Twinbell and solve the challenge to stop the alarm.';

function triggerFor(ring: Ring, minutes: number, repeats: boolean, timeZone: string): Trigger {
  if (ring.day === null) return { kind: 'instant' };
  const minuteOfDay = minutesOf(ring.alarm.time) + minutes;
  const day = ring.day + Math.floor(minuteOfDay / 1440);
  const time = timeOfMinutes(minuteOfDay);
  if (repeats) return { kind: 'weekly', weekday: weekdayOfDay(day), time };
  // Around a clock change a wall time can be missing or doubled, and only the instant is safe.
  const at = ring.at + minutes * MINUTE;
  const isPlain = utcOffset(at - NEAR_CHANGE, timeZone) === utcOffset(at + NEAR_CHANGE, timeZone);
  return isPlain ? { kind: 'local', day, time } : { kind: 'instant' };
}

function notify(ring: Ring, at: number, trigger: Trigger, timeZone: string): PlannedNotification {
  const { alarm, soundId } = ring;
  const title = titleOf(alarm);
  const repeats = trigger.kind === 'weekly' || trigger.kind === 'daily';
  // Android fixes a repeating trigger to the zone it was armed in, so travel must change the id.
  const when = repeats
    ? `${Object.values(trigger).join(' ')} ${timeZone}`
    : `${trigger.kind} ${at}`;
  const id = `${alarm.id} ${when} ${soundId} ${alarm.vibrate} ${title}`;
  return { id, at, trigger, title, body: BODY, sound: { id: soundId, vibrate: alarm.vibrate } };
}

/** The alarm that a notification was armed for. Null for a reminder. */
export const alarmIdOf = (notificationId: string): string | null =>
  /^[\da-f-]{36}(?= )/i.exec(notificationId)?.[0] ?? null;

/** One daily trigger does the work of seven weekly ones that sound the same. */
function firstRings(rings: readonly Ring[], delayMinutes: number, timeZone: string) {
  const weeklyCount = new Map<Ring['alarm'], number>();
  for (const { alarm, weekly } of rings) {
    if (weekly && !alarm.surpriseSoundIds)
      weeklyCount.set(alarm, (weeklyCount.get(alarm) ?? 0) + 1);
  }
  const byId = new Map<string, PlannedNotification>();
  for (const ring of rings) {
    const own = triggerFor(ring, delayMinutes, ring.weekly, timeZone);
    const isDaily = own.kind === 'weekly' && weeklyCount.get(ring.alarm) === 7;
    const trigger: Trigger = isDaily ? { kind: 'daily', time: own.time } : own;
    const notification = notify(ring, ring.at + delayMinutes * MINUTE, trigger, timeZone);
    if (!byId.has(notification.id)) byId.set(notification.id, notification);
  }
  return sortedBy([...byId.values()], ({ at }) => at);
}

/** Spends the slots on first rings, the nearest repeats, its extra rings, then later repeats. */
export function planNotifications(input: PlanInput, options: Options): NotificationPlan {
  const { now, timeZone } = input;
  const earliest = Math.max(now, options.quietUntil);
  const delayMinutes = options.isBackstop ? 1 : 0;
  const live = liveRings(input);
  const rings = [...live, ...upcomingRings(input, delayMinutes * MINUTE)];

  const firsts = firstRings(rings, delayMinutes, timeZone).filter(
    ({ at, trigger }) => at > (trigger.kind === 'instant' ? earliest : now),
  );
  const planned = new Map(firsts.slice(0, options.slots).map((it) => [it.id, it]));

  type Choice = (ring: Ring, minute: number) => boolean;
  const follow = (followed: readonly Ring[], chosen: Choice, limit: number) => {
    for (const ring of followed) {
      for (let minute = 1; ring.at + minute * MINUTE < ring.endsAt; minute++) {
        if (planned.size >= limit) return;
        const at = ring.at + minute * MINUTE;
        if (at <= earliest || minute === delayMinutes || !chosen(ring, minute)) continue;
        const next = notify(ring, at, triggerFor(ring, minute, false, timeZone), timeZone);
        planned.set(next.id, next);
      }
    }
  };
  const isRepeat: Choice = (ring, minute) => minute % ring.alarm.snoozeMinutes === 0;
  const isExtra: Choice = (ring, minute) =>
    minute % 2 === 0 || ring.at + minute * MINUTE <= Math.max(now, ring.at) + INSISTENT_FOR;

  const nearest = rings.slice(0, Math.max(1, live.length));
  follow(nearest, isRepeat, options.slots);
  follow(nearest, isExtra, options.slots - REMINDER_SLOTS);
  follow(rings.slice(nearest.length), isRepeat, options.slots - REMINDER_SLOTS);

  const reminders = options.reminders
    .slice(0, options.slots - planned.size)
    .map((reminder): PlannedNotification => {
      const id = `reminder ${reminder.at} ${reminder.title} ${reminder.body}`;
      return { ...reminder, id, trigger: { kind: 'instant' }, sound: null };
    });
  return {
    notifications: [...planned.values(), ...reminders],
    coveredUntil: firsts[options.slots]?.at ?? null,
  };
}
