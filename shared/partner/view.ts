import type { Occurrence } from '../alarms/occurrence';
import { formatSpan, type ClockFormat } from '../format/clock';
import { STALE_AFTER } from '../limits';
import type { Morning, StatusSnapshot } from '../model/partner';
import { isLive } from '../model/wakeEvent';
import { localDate, utcOffset } from '../time/zone';
import { missedAt } from '../wake/event';
import { deriveMornings, MORNINGS_SHOWN, upcomingShared, zoneOf } from './mornings';

/** One person's day as the other sees it. */
export interface StatusView {
  name: string;
  timeZone: string;
  status: StatusSnapshot['status'] | 'none';
  /** The live event, or else the last result of the sleeper's own day. */
  morning: Morning | undefined;
  next: Occurrence | undefined;
  /** Ended mornings, newest first. */
  past: Morning[];
  updatedAt: number;
  isStale: boolean;
}

export function viewStatus(snapshot: StatusSnapshot, now: number): StatusView {
  const timeZone = zoneOf(snapshot);
  const today = localDate(now, timeZone);
  const mornings = deriveMornings(snapshot, now);
  const past = mornings.filter((it) => !isLive(it)).reverse();
  const isOfToday = (it: Morning) =>
    it.localDate >= today || localDate(it.dismissedAt ?? missedAt(it), timeZone) >= today;
  const morning =
    mornings.find((it) => it.status === 'ringing') ?? mornings.find(isLive) ?? past.find(isOfToday);
  const [next] = upcomingShared(snapshot, now);
  return {
    name: snapshot.displayName,
    timeZone,
    status: morning?.status ?? (next ? 'scheduled' : 'none'),
    morning,
    next,
    past: past.slice(0, MORNINGS_SHOWN),
    updatedAt: snapshot.updatedAt,
    isStale: now - snapshot.updatedAt > STALE_AFTER,
  };
}

export function statusHeadline(view: StatusView, format: ClockFormat): string {
  switch (view.status) {
    case 'none':
      return 'No shared alarm';
    case 'scheduled':
      return 'Scheduled';
    case 'ringing':
      return 'Ringing';
    case 'snoozing':
      return `Snoozing ×${view.morning?.snoozeCount}`;
    case 'awake':
      return `Awake at ${format.instant(view.morning?.dismissedAt ?? view.updatedAt, view.timeZone)}`;
    case 'missed':
      return 'Missed';
  }
}

/** How far the partner's clock is ahead of ours, in milliseconds. */
export const clockGap = (at: number, theirZone: string, ourZone: string): number =>
  utcOffset(at, theirZone) - utcOffset(at, ourZone);

export const describeGap = (gap: number): string =>
  gap === 0 ? 'on the same time' : `${formatSpan(Math.abs(gap))} ${gap > 0 ? 'ahead' : 'behind'}`;

export function inBothZones(at: number, theirZone: string, format: ClockFormat): string {
  const ours = format.dayAndTime(at);
  if (clockGap(at, theirZone, format.timeZone) === 0) return ours;
  return `${format.dayAndTime(at, theirZone)} their time · ${ours} yours`;
}
