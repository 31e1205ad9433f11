import { writeQuestion } from '@/flows/partner/questions';
import { tell } from '@/flows/wake/challenge';
import { frontEvent } from '@/flows/wake/transitions';
import { endTrial, startEarlyWake, startPractice, startTestRing } from '@/flows/wake/trials';
import { numberedId } from '../support/chance';
import { anAlarm, aQuestion, PAIRED, SEVEN } from '../support/records';
import { attempt, bedtime, historyOf, openAt, resultsOf, ringing, solve } from '../support/sleeper';
import { DAY, MINUTE } from '../support/wallClock';

const profile = { ...PAIRED, proStatus: 'lifetime' };
const GET_UP = { challengeType: 'getup', wakeCodeValue: 'toothpaste' };

async function withQuestions(at) {
  const { world, phone } = await bedtime({ at, profile, alarms: [{ challengeType: 'partner' }] });
  const second = aQuestion({ id: numberedId(401), question: 'And then?', createdAt: 2 });
  world.account().questions = [second, aQuestion()];
  await world.publish();
  return phone;
}

test('offline, partner questions come oldest first, and then the latest again', async () => {
  const phone = await withQuestions();
  await phone.setOnline(false);
  const asked = [];
  for (const days of [0, 1, 2]) {
    await openAt(phone, SEVEN + days * DAY);
    const { id, challenge } = frontEvent(phone.state);
    await tell(phone.session, id, { type: 'challengeOpened' });
    expect([await attempt(phone, false), phone.isSounding]).toEqual(['wrong', true]);
    await solve(phone);
    asked.push(challenge.question);
  }
  expect(asked).toEqual(['Where did we meet?', 'And then?', 'And then?']);
});

test('a question seen through an abandoned early wake is not the one that rings', async () => {
  const phone = await withQuestions('2027-06-07 06:00');
  await startEarlyWake(phone.session);
  await endTrial(phone.session);
  await openAt(phone, SEVEN);
  expect(frontEvent(phone.state).challenge.question).toBe('And then?');
});

test('without a question, a partner alarm asks hard math', async () => {
  const { phone } = await ringing({ profile, alarms: [{ challengeType: 'partner' }] });
  expect(frontEvent(phone.state)).toMatchObject({
    challengeType: 'math',
    challenge: { difficulty: 'hard' },
  });
});

test('a failed camera leads to hard math under the same sound, logged as math', async () => {
  const { phone } = await ringing({ profile, alarms: [GET_UP] });
  await tell(phone.session, frontEvent(phone.state).id, { type: 'cameraFailed' });
  expect(phone.isSounding).toBe(true);
  await solve(phone);
  expect((await historyOf(phone)).events).toMatchObject([{ challengeType: 'math' }]);
});

test('only the hash of a written answer leaves the phone', async () => {
  const { world, phone } = await bedtime({ profile });
  const { id, question, answerHash } = aQuestion();
  world.overrides.writeChallenge = () => aQuestion();
  expect(await writeQuestion(phone.session, { id, question, answer: ' Lisbon' })).toBeNull();
  expect(world.calls.at(-1).request).toEqual({ id, question, answerHash });
});

test('an early wake is silent, counts as awake, and leaves later weeks armed', async () => {
  const { phone } = await bedtime({ at: '2027-06-07 04:59', alarms: [{ repeatDays: [1] }] });
  await startEarlyWake(phone.session);
  expect(phone.state.trial).toBeNull();
  await openAt(phone, '2027-06-07 05:00');
  await startEarlyWake(phone.session);
  await solve(phone);
  await openAt(phone, SEVEN + 7 * DAY);
  expect(phone.heard[0]).toMatchObject({ at: SEVEN + 7 * DAY, source: 'notification' });
  expect(await resultsOf(phone)).toEqual(['06-07 awake']);
});

test.each([
  ['test ring', startTestRing, true],
  ['practice', startPractice, false],
])('a %s records and tells nothing', async (_, start, sounds) => {
  const { world, phone } = await bedtime({ profile });
  await start(phone.session, anAlarm(GET_UP));
  expect(phone.isSounding).toBe(sounds);
  await solve(phone);
  expect([phone.isSounding, await resultsOf(phone), world.account().reports]).toEqual([
    false,
    [],
    [],
  ]);
});

test('a real alarm takes over from a test ring', async () => {
  const { world, phone } = await bedtime({ at: '2027-06-07 06:59' });
  await startTestRing(phone.session, anAlarm());
  await world.pass(MINUTE);
  await endTrial(phone.session);
  expect([frontEvent(phone.state).mode, phone.isSounding]).toEqual(['real', true]);
});
