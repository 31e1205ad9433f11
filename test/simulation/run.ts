import type { Phone } from '../support/phone';
import { settle } from '../support/world';
import { check, Oracle, type Due } from './oracle';
import type { Mishap } from './story';

export type Tally = Record<string, number>;

const isEventOf = (due: Due) => (event: { alarmId: string; scheduledAt: number; time: string }) =>
  event.scheduledAt === due.at && event.alarmId === due.alarm.id && event.time === due.alarm.time;

/** A phone and the oracle, kept in step and compared at every turn. */
export class Run {
  readonly oracle: Oracle;

  constructor(
    readonly phone: Phone,
    private tally: Tally,
  ) {
    this.oracle = new Oracle(phone.zone);
  }

  get now() {
    return this.phone.world.now;
  }

  count(what: string, times = 1) {
    this.tally[what] = (this.tally[what] ?? 0) + times;
  }

  liveEvent = (due: Due) => this.phone.state.live.find(isEventOf(due));

  async passUntil(end: number) {
    const { phone, oracle } = this;
    while (this.now < end) {
      await phone.world.passUntil(oracle.nextChange(this.now, end));
      const { now } = this;
      const startsSound = phone.heard.some(({ at }) => at === now);
      this.checkSounds(now - 1);
      oracle.reach(now);
      const starting = oracle.open.find(({ ringsFrom }) => ringsFrom === now);
      check(!starting || startsSound || phone.isSounding, 'rings', 'silent when due', starting);
      this.compare();
    }
  }

  private checkSounds(until: number) {
    const { phone, oracle } = this;
    const stray = phone.heard.find(({ at }) => at <= until && !oracle.ringsAt(at));
    check(!stray, 'rings', 'a sound with nothing due', stray);
    phone.heard = phone.heard.filter(({ at }) => at > until);
  }

  compare() {
    const { phone, oracle, now } = this;
    this.checkSounds(now);
    if (!phone.process.alive || !phone.inForeground) return;
    const { live, ended } = phone.state;
    for (const morning of oracle.open) {
      const event = this.liveEvent(morning) ?? ended.find(isEventOf(morning));
      check(event?.status !== 'awake', 'challenge', 'awake while unsolved', event);
      const status = morning.ringsFrom > now ? 'snoozing' : 'ringing';
      check(event?.status === status, 'rings', `not ${status}`, morning);
    }
    check(live.length === oracle.open.length, 'rings', 'an event with nothing due', live);
    check(phone.isSounding === oracle.ringsAt(now), 'rings', 'the sound does not match', live);
  }

  /**
   * Does something through a mishap, and leaves the app open and healthy. Resolves to whether the
   * app died meanwhile, in which case the action may have happened wholly or not at all.
   */
  async through(mishap: Mishap, action: () => unknown): Promise<boolean> {
    const { phone } = this;
    await phone.open();
    if (mishap?.kind === 'killed') phone.process.interrupt(mishap.afterCalls);
    if (mishap?.kind === 'diskFull') phone.disk.writesLeft = mishap.afterWrites;
    await action();
    await settle();
    if (!mishap) return false;

    if (phone.disk.writesLeft < 0) this.count('actions with failed writes');
    if (mishap.kind === 'diskFull' && mishap.thenKilled) phone.kill();
    phone.process.interrupt(Infinity);
    phone.disk.writesLeft = Infinity;
    const died = !phone.process.alive;
    if (died) this.count('kills in mid-action');
    await phone.putAway();
    await phone.open();
    return died;
  }
}
