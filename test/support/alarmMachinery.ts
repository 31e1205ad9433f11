import type { PlannedSystemRing } from '@shared/plan/systemRings';
import type { SystemAlarmStatus, WakeActivity } from '@/services/ringing';
import { never } from './appProcess';
import { passings, SECOND, wallInstant } from './wallClock';

export type Engine = SystemAlarmStatus['engine'];

interface Firing {
  at: number;
  endsAt: number;
  soundId: string;
}

const PERMISSIONS = { android: 'exactAlarms', alarmKit: 'alarmKit' };

/** Android's alarm service or AlarmKit, as the native module describes them. */
export class AlarmMachinery {
  rings: readonly PlannedSystemRing[] = [];
  allowed = true;
  locked = false;
  fault: 'throws' | 'hangs' | null = null;
  private live: Firing | null = null;
  private comeback: Firing | null = null;

  constructor(
    readonly engine: Engine,
    private now: () => number,
  ) {}

  get sounding() {
    return this.live !== null && this.live.endsAt > this.now();
  }

  private async answer<Value>(work: () => Value): Promise<Value> {
    if (this.fault === 'throws') throw new Error('The native module failed.');
    return this.fault === 'hangs' ? never() : work();
  }

  readonly calls = {
    status: () =>
      this.answer((): SystemAlarmStatus => {
        const { engine, sounding, locked } = this;
        const checks = engine === 'none' ? {} : { [PERMISSIONS[engine]]: this.allowed };
        return { engine, checks, sounding, locked };
      }),
    resolveCheck: () => this.answer(() => void (this.allowed = true)),
    setSchedule: (rings: readonly PlannedSystemRing[]) =>
      this.answer(() => {
        this.rings = rings;
        return this.allowed;
      }),
    setActivity: (activity: WakeActivity) => this.answer(() => this.follow(activity)),
    requestUnlock: () => this.answer(() => !this.locked),
  };

  private follow({ state, asOf, endsAt, sound }: WakeActivity) {
    if (this.live && this.live.at > asOf && this.live.at <= this.now()) return;
    if (state !== 'ringing') this.live = this.comeback = null;
    else if (this.engine === 'android' && this.allowed) {
      this.live = { at: asOf, endsAt, soundId: sound };
    }
  }

  /** The earliest firing in `(from, until]`. */
  nextFiring(from: number, until: number, zone: string): Firing | undefined {
    if (!this.allowed) return undefined;
    let next = this.comeback && this.comeback.at <= until ? this.comeback : undefined;
    for (const { weekdays, date, time, ringSeconds, soundId, at: fixedAt } of this.rings) {
      let at = date === null ? fixedAt : wallInstant(Date.parse(date) / 86_400_000, time, zone);
      if (weekdays.length > 0) at = passings(time, weekdays, [from, until], zone)[0]?.at ?? 0;
      if (at <= from || at > (next?.at ?? until)) continue;
      const endsAt = Math.max(at + ringSeconds * SECOND, next?.at === at ? next.endsAt : 0);
      next = { at, endsAt, soundId };
    }
    return next;
  }

  fire(firing: Firing) {
    this.live = { ...firing, endsAt: Math.max(firing.endsAt, this.live?.endsAt ?? 0) };
    this.comeback = null;
  }

  /** Only AlarmKit has a Stop button. Android's notification just comes back. */
  pressStop() {
    if (this.engine !== 'alarmKit' || !this.live) return;
    const at = this.now() + 30 * SECOND;
    this.comeback = at < this.live.endsAt ? { ...this.live, at } : null;
    this.live = null;
  }

  /** An AlarmKit alert can also end without its Stop intent, and then nothing arms a comeback. */
  swipeAway() {
    if (this.engine === 'alarmKit') this.live = null;
  }
}
