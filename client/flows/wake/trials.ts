import { wakeEventId } from '@shared/alarms/occurrence';
import { challengeFor } from '@shared/challenges/choose';
import { EARLY_WAKE_WINDOW } from '@shared/limits';
import type { Alarm } from '@shared/model/alarm';
import { hasPro } from '@shared/model/user';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { SECOND } from '@shared/time/units';
import { localDate, localTime } from '@shared/time/zone';
import { openEvent } from '@shared/wake/event';
import type { AccountState } from '@/stores/accountStore';
import { nextAlarm } from '../alarms/upcoming';
import type { Moment, Session } from '../session';
import { hashAnswer } from './challenge';
import { applyHappening, drawChallenge, knownEvents } from './transitions';

export const LOCK_TEST_DELAY = 30 * SECOND;

/** A rehearsal must not give away what the partner really wrote. */
const SAMPLE = { question: 'A sample question: which day comes after Monday?', answer: 'Tuesday' };

const startSolving = (state: AccountState, trial: LiveEvent, moment: Moment) =>
  applyHappening({ ...state, trial }, trial.id, { type: 'challengeOpened' }, moment);

async function rehearse(session: Session, alarm: Alarm, mode: 'test' | 'practice', delay = 0) {
  const id = session.services.chance.uuid();
  const isAsked = alarm.challengeType === 'partner';
  const answerHash = isAsked ? await hashAnswer(session, SAMPLE.answer) : '';
  await session.change((state, moment) => {
    const { now, timeZone } = moment;
    const at = now + delay;
    const access = {
      isPro: mode === 'practice' || hasPro(state.profile),
      question: { id, question: SAMPLE.question, answerHash },
    };
    const challenge = challengeFor(alarm, access, moment.random);
    const occurrence = {
      alarmId: alarm.id,
      localDate: localDate(at, timeZone),
      time: localTime(at, timeZone),
      scheduledAt: at,
    };
    const event = openEvent(alarm, occurrence, { id, mode, firstRangAt: now, timeZone, challenge });
    if (mode === 'practice') return startSolving(state, event, moment);
    return { ...state, trial: delay ? { ...event, status: 'snoozing', snoozeUntil: at } : event };
  });
}

/** With a delay it goes through the phone's own schedule, as a real alarm does. */
export const startTestRing = (session: Session, alarm: Alarm, delay = 0): Promise<void> =>
  rehearse(session, alarm, 'test', delay);

export const startPractice = (session: Session, alarm: Alarm): Promise<void> =>
  rehearse(session, alarm, 'practice');

/** "I'm already up": the next alarm's own challenge, in silence. */
export const startEarlyWake = (session: Session): Promise<void> =>
  session.change((state, moment) => {
    const next = nextAlarm(state, moment.now, moment.timeZone);
    if (!next || next.occurrence.scheduledAt - moment.now > EARLY_WAKE_WINDOW) return state;
    const event = openEvent(next.alarm, next.occurrence, {
      id: wakeEventId(next.occurrence, knownEvents(state)),
      mode: 'early',
      firstRangAt: moment.now,
      timeZone: moment.timeZone,
      challenge: drawChallenge(state, next.alarm, moment),
    });
    return startSolving(state, event, moment);
  });

export const endTrial = (session: Session): Promise<void> =>
  session.change((state) => ({ ...state, trial: null }));
