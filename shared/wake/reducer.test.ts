import fc from 'fast-check';
import { seededChance } from '../../test/support/chance';
import { aLiveEvent, anAlarm, SEVEN } from '../../test/support/records';
import { answerTo, startMath } from '../challenges/math';
import { liveEventSchema } from '../model/wakeEvent';
import { MINUTE } from '../time/units';
import { reportOf, snoozesThatFit } from './event';
import { reduceEvent } from './reducer';

const { random } = seededChance(1);
const GET_UP = { type: 'getup', codeValue: '036000291452', codeName: 'Toothpaste' };
const QUESTION = { type: 'partner', questionId: 'q', question: '?', answerHash: 'a'.repeat(64) };

const answer =
  (offBy) =>
  ({ challenge }) => ({
    type: 'mathAnswered',
    serial: challenge.serial,
    answer: challenge.type === 'math' ? answerTo(challenge) + offBy : 0,
  });
const [right, wrong] = [answer(0), answer(1)];
const just = (type, details) => () => ({ type, ...details });
const [wait, open, giveUp] = [just('timePassed'), just('challengeOpened'), just('gaveUp')];
const snooze = just('snoozed', { paidCents: 99 });

/** Each step is the minutes since first ring, and what happens then. */
const replay = (patch, ...steps) =>
  steps.reduce(
    (event, [minutes, act]) =>
      reduceEvent(event, act(event), { now: SEVEN + minutes * MINUTE, random }),
    aLiveEvent(patch),
  );

test.each(Object.entries({ easy: 1, medium: 2, hard: 3 }))(
  '%s math takes %i in a row',
  (level, run) => {
    const after = (count) =>
      replay({ challenge: startMath(level, random) }, ...Array(count).fill([1, right]));
    expect(after(run - 1).status).toBe('ringing');
    expect(after(run)).toMatchObject({ status: 'awake', dismissedAt: SEVEN + MINUTE });
  },
);

test('a wrong answer resets the run', () => {
  const event = replay(
    { challenge: startMath('medium', random) },
    [0, right],
    [0, wrong],
    [0, right],
  );
  expect(event).toMatchObject({ status: 'ringing', challenge: { solved: 1, serial: 3 } });
});

test('an answer at 60 minutes comes too late', () => {
  expect(replay({}, [59.99, right]).status).toBe('awake');
  expect(replay({}, [60, right])).toMatchObject({ status: 'missed', dismissedAt: null });
});

test.each([
  [5, 5],
  [11, 5],
  [12, 4],
  [15, 3],
])('snoozes of %i minutes can be taken %i times', (snoozeMinutes, times) => {
  const steps = Array.from({ length: 6 }, (_, index) => [index * snoozeMinutes, snooze]);
  const event = replay({ alarm: anAlarm({ snoozeMinutes }) }, ...steps);
  expect(event).toMatchObject({ snoozeCount: times, paidAmountCents: 99 * times });
  expect(snoozesThatFit(snoozeMinutes)).toBe(times);
});

test('a snooze must end 2 minutes before the miss', () => {
  expect(replay({}, [53, snooze]).status).toBe('snoozing');
  expect(replay({}, [53.01, snooze]).status).toBe('ringing');
});

test('setting the clock back does not stretch a snooze', () => {
  expect(replay({}, [0, snooze], [-600, wait], [-595, wait]).status).toBe('ringing');
});

test('only the registered code ends a get-up challenge, in either barcode form', () => {
  const scan = (value) => replay({ challenge: GET_UP }, [1, just('codeScanned', { value })]).status;
  expect(['0036000291452', '036000291453', ''].map(scan)).toEqual(['awake', 'ringing', 'ringing']);
});

test.each([GET_UP, QUESTION])('$type gives way to hard math after 2 minutes', (challenge) => {
  expect(replay({ challenge }, [5, open], [6.9, giveUp]).challenge).toBe(challenge);
  expect(replay({ challenge }, [5, open], [7, giveUp]).challenge.difficulty).toBe('hard');
});

test('a strict alarm has no way out but a failed camera', () => {
  const strict = { challenge: GET_UP, challengeType: 'getup', alarm: anAlarm({ strict: true }) };
  expect(replay(strict, [0, open], [30, giveUp]).challengeType).toBe('getup');
  expect(replay(strict, [0, just('cameraFailed')]).challengeType).toBe('math');
});

test('nothing but a solution wakes an event, whatever the clock does', () => {
  const acts = fc.constantFrom(
    ...[wrong, wait, open, giveUp, snooze, just('challengeClosed'), just('cameraFailed')],
    just('codeScanned', { value: 'other' }),
    just('questionAnswered', { answerHash: 'b'.repeat(64) }),
  );
  const steps = fc.array(fc.tuple(fc.integer({ min: -5, max: 62 }), acts), { size: 'medium' });
  const challenges = fc.constantFrom(startMath('easy', random), GET_UP, QUESTION);
  const staysUnsolved = (challenge, story) => {
    const event = liveEventSchema.parse(replay({ challenge }, ...story));
    expect(event.status).not.toBe('awake');
    expect(event.paidAmountCents).toBe(99 * event.snoozeCount);
  };
  fc.assert(fc.property(challenges, steps, staysUnsolved), { seed: 1, numRuns: 300 });
});

test('an ended event never changes', () => {
  expect(replay({}, [1, right], [2, snooze], [90, wait])).toEqual(replay({}, [1, right]));
  expect(replay({}, [60, wait], [1, right]).status).toBe('missed');
});

test('a report carries no label, code or money, and dates a miss by when it happened', () => {
  const missed = replay({ label: 'Therapy', challenge: GET_UP }, [0, snooze], [600, wait]);
  const report = reportOf(missed, SEVEN + 600 * MINUTE);
  expect(JSON.stringify(report)).not.toMatch(/Therapy|036000291452|paid/);
  expect(report).toMatchObject({ observedAt: SEVEN + 60 * MINUTE, snoozeUntil: null });
});
