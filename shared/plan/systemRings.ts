import { sortedBy } from '../lists';
import type { SoundId } from '../sounds';
import { MINUTE, SECOND } from '../time/units';
import { dateOfDay, weekdayOfDay } from '../time/zone';
import { liveRings, titleOf, upcomingRings, type PlanInput, type Ring } from './rings';

export interface PlannedSystemRing {
  /** Made from the content, so an unchanged ring is never armed twice. */
  key: string;
  title: string;
  soundId: SoundId;
  vibrate: boolean;
  ringSeconds: number;
  at: number;
  time: string;
  /** With any, the ring repeats weekly. */
  weekdays: number[];
  /** With one, a single ring follows the phone's zone. */
  date: string | null;
}

/** Android allows an app 500 alarms, and the notifications count among them. */
const MAX_SYSTEM_RINGS = 100;
const BACKUP_MINUTES = [2, 4, 6, 8, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55];

function backupsOf(ring: Ring): Ring[] {
  return BACKUP_MINUTES.map((minutes) => ring.at + minutes * MINUTE)
    .filter((at) => at < ring.endsAt)
    .map((at) => ({ ...ring, at, day: null, weekly: false }));
}

interface Options {
  /** The system has a Stop button of its own, so more rings must be waiting behind each. */
  needsBackups: boolean;
  quietUntil: number;
}

export function planSystemRings(
  input: PlanInput,
  { needsBackups, quietUntil }: Options,
): PlannedSystemRing[] {
  const live = liveRings(input);
  const rings = [...live, ...upcomingRings(input)];
  const backups = (needsBackups ? rings.slice(0, live.length + 1) : [])
    .flatMap(backupsOf)
    .filter(({ at }) => at > quietUntil);

  const merged = new Map<string, PlannedSystemRing>();
  for (const ring of sortedBy([...rings, ...backups], ({ at }) => at)) {
    const { alarm, soundId, at, day, weekly } = ring;
    if (at <= input.now) continue;
    const title = titleOf(alarm);
    const date = day === null || weekly ? null : dateOfDay(day);
    const ringSeconds = Math.round((ring.endsAt - at) / SECOND);
    const { id, time, vibrate } = alarm;
    const key = [id, time, weekly || at, date, soundId, vibrate, ringSeconds, title].join(' ');
    const weekdays = weekly && day !== null ? [weekdayOfDay(day)] : [];
    const earlier = merged.get(key);
    if (earlier) earlier.weekdays = [...earlier.weekdays, ...weekdays].sort();
    else merged.set(key, { key, title, soundId, vibrate, ringSeconds, at, time, weekdays, date });
  }
  return [...merged.values()]
    .slice(0, MAX_SYSTEM_RINGS)
    .map((ring) => ({ ...ring, key: `${ring.weekdays.join('')} ${ring.key}` }));
}
