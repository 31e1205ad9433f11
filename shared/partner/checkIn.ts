import type { StatusSnapshot } from '../model/partner';
import type { CheckIn } from '../model/user';
import { isLive } from '../model/wakeEvent';
import type { Reminder } from '../plan/notifications';
import { MINUTE } from '../time/units';
import { hourAndMinute, localTime } from '../time/zone';
import { deriveMornings, upcomingShared } from './mornings';

/** The hours may run over midnight. Equal hours mean all day. */
function isWithinHours(at: number, timeZone: string, { fromHour, untilHour }: CheckIn): boolean {
  const { hour } = hourAndMinute(localTime(at, timeZone));
  return (hour - fromHour + 24) % 24 < ((untilHour - fromHour + 24) % 24 || 24);
}

/** Reminders for the partner's mornings that are not known to have ended, nearest first. */
export function planCheckIns(
  partner: StatusSnapshot,
  checkIn: CheckIn,
  now: number,
  timeZone: string,
): Reminder[] {
  const open = [...deriveMornings(partner, now).filter(isLive), ...upcomingShared(partner, now)];
  const times = open.map(({ scheduledAt }) => scheduledAt + checkIn.afterMinutes * MINUTE);
  return [...new Set(times)]
    .filter((at) => at > now && isWithinHours(at, timeZone, checkIn))
    .map((at) => ({
      at,
      // It is written in advance and may fire with the app closed, so it asks and does not tell.
      title: `Is ${partner.displayName} up?`,
      body: `Their alarm was set for ${checkIn.afterMinutes} minutes ago. Open Twinbell to see.`,
    }));
}
