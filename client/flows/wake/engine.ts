import { nextOccurrence } from '@shared/alarms/occurrence';
import { soundOnWeekday } from '@shared/alarms/sound';
import { oneAtATime } from '@shared/oneAtATime';
import { SECOND } from '@shared/time/units';
import { localDay, weekdayOfDay } from '@shared/time/zone';
import { isSounding, missedAt } from '@shared/wake/event';
import type { AccountState } from '@/stores/accountStore';
import type { Engine, Moment, SessionParts, Transition } from '../session';
import { within } from '../timing';
import { advance } from './advance';
import { armPhone, ringsAlike } from './arm';
import { activeEvents, findEvent } from './transitions';

/** Timers do not notice a changed clock or zone, so the engine looks at least this often. */
const HEARTBEAT = 20 * SECOND;
/** A stuck system call must not keep the alarm sounding for someone who is awake. */
const LONGEST_HANDOVER = 2 * SECOND;
const DISARMED = { alarms: [], live: [], trial: null, partnerStatus: null, damageNotice: false };

export interface EngineControls extends Engine {
  /** The quick half of a reconcile, which is all that the first screen waits for. */
  tick(): void;
  /** Disarms the phone and ends the engine. The stored state stays. */
  stop(): Promise<void>;
}

export function createEngine(parts: SessionParts): EngineControls {
  const { services, store, history, runtime } = parts;
  const { clock, speaker, notifier } = services;
  let cancelTimer = () => {};
  let stopped = false;
  let wasSounding = false;
  let armed = Promise.resolve();

  function setTimer(state: AccountState, { now, timeZone }: Moment) {
    const events = activeEvents(state);
    const ahead = events.flatMap((event) => [missedAt(event), event.snoozeUntil ?? 0]);
    let wakeAt = Math.min(now + HEARTBEAT, ...ahead.filter((at) => at > now));
    for (const alarm of state.alarms) {
      const at = alarm.enabled ? nextOccurrence(alarm, now, timeZone) : Infinity;
      if (at > wakeAt) continue;
      wakeAt = at;
      speaker.prepare(soundOnWeekday(alarm, weekdayOfDay(localDay(at, timeZone))));
    }
    cancelTimer();
    cancelTimer = clock.after(wakeAt - now, () => {
      const before = store.getState();
      const { systemFailed, armingFailed, savingFailed } = runtime.getState();
      tick();
      const isIdle = store.getState() === before && events.length === 0;
      if (!isIdle || systemFailed || armingFailed || savingFailed) void catchUp();
    });
  }

  /** The event that the app itself must be heard playing, if any. */
  const ownRing = () =>
    stopped || runtime.getState().system.sounding
      ? undefined
      : activeEvents(store.getState()).find(isSounding);

  function tick(transition?: Transition): number {
    const settings = clock.settings();
    const moment = {
      now: clock.now(),
      timeZone: settings.timeZone,
      random: services.chance.random,
    };
    if (stopped) return moment.now;
    const before = store.getState();
    const advanced = advance(before, moment);
    const state = transition ? advance(transition(advanced, moment), moment) : advanced;
    store.setState(state, true);
    const isSameMorning = before.live.some(({ id }) => findEvent(state, id));
    runtime.setState(isSameMorning ? settings : { ...settings, nudge: null });
    setTimer(state, moment);
    const ringing = ownRing();
    if (ringing) speaker.ring(ringing.alarm);
    return moment.now;
  }

  const persist = oneAtATime(async () => {
    try {
      const { unfiled } = store.getState();
      await store.save();
      if (unfiled.length > 0) {
        await history.file(unfiled);
        store.setState((state) => ({ unfiled: state.unfiled.slice(unfiled.length) }));
        await store.save();
      }
      runtime.setState({ savingFailed: false });
    } catch (error) {
      // The state lives on in memory, so a full disk neither silences the alarm nor traps anyone.
      if (!runtime.getState().savingFailed) parts.report(error);
      runtime.setState({ savingFailed: true });
    }
  });

  const arm = oneAtATime(async () => {
    const now = tick();
    const state = store.getState();
    await armPhone(parts, stopped ? { ...state, ...DISARMED } : state, now);
  });

  function matchSound() {
    const ringing = ownRing();
    if (ringing) speaker.ring(ringing.alarm);
    else speaker.silence();
    const sounding = activeEvents(store.getState()).some(isSounding);
    if (wasSounding && !sounding) notifier.clearDelivered().catch(parts.report);
    wasSounding = sounding;
  }

  /** The next ring is stored and armed before the sound stops. */
  async function catchUp(mustArm = true) {
    const filed = persist();
    if (mustArm) armed = store.save().then(arm, arm);
    await within(clock, LONGEST_HANDOVER, armed);
    matchSound();
    await within(clock, LONGEST_HANDOVER, filed);
  }

  async function change(transition?: Transition) {
    if (stopped) return;
    const before = store.getState();
    tick(transition);
    await catchUp(!transition || !ringsAlike(before, store.getState()));
  }

  async function stop() {
    stopped = true;
    cancelTimer();
    await catchUp();
  }

  return { change, reconcile: () => change(), tick: () => void tick(), stop };
}
