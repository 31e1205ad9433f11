import { challengesWith } from '../../server/data/queries';
import { db, matching, newCouple, outcome, question, tally } from './backend';
import { SEVEN } from './samples';

let ada, ravi, pairingId;

const write = (request = question(), now = SEVEN) => ravi.call('writeChallenge', request, { now });
const mark = (person, { id }, askedAt, answeredAt = null) =>
  person.call('markChallenge', { id, askedAt, answeredAt });
const queue = () => matching(challengesWith(db, ada.id));

beforeEach(async () => {
  ({ ada, ravi, pairingId } = await newCouple());
  await ravi.buy('pro.lifetime');
});

test('a question is tidied and stored once for the partner', async () => {
  const request = question('  Where did\nwe meet? ');
  const written = await write(request);
  expect(written).toMatchObject({
    question: 'Where did we meet?',
    authorId: ravi.id,
    targetUserId: ada.id,
  });
  expect(await write(request, SEVEN + 1)).toEqual(written);
  expect(await queue()).toEqual([{ ...written, memberIds: [ravi.id, ada.id] }]);
});

test("it needs Pro, some text and an id that is not someone else's", async () => {
  expect(await outcome(ada.call('writeChallenge', question()))).toBe('pro-required');
  expect(await outcome(write(question(' \n')))).toBe('bad-request');
  await ada.buy('pro.lifetime');
  expect(await outcome(ada.call('writeChallenge', await write()))).toBe('bad-request');
});

test('twenty may wait, and the oldest asked ones are pruned', async () => {
  const written = [];
  for (let count = 0; count < 19; count++) written.push(await write(question(), SEVEN + count));
  expect(await tally([write(), write()])).toEqual({ ok: 1, 'queue-full': 1 });
  for (const challenge of written.slice(0, 7)) await mark(ada, challenge, SEVEN);
  await write();
  const kept = (await queue()).map(({ id }) => id);
  expect(written.filter(({ id }) => !kept.includes(id))).toEqual(written.slice(0, 2));
});

test('only the sleeper marks a question, and only forward', async () => {
  const challenge = await write();
  await mark(ravi, challenge, 1, 2);
  await mark(ada, challenge, 3);
  await mark(ada, challenge, 4, 5);
  await mark(ada, challenge, null);
  expect(await queue()).toMatchObject([{ askedAt: 3, answeredAt: 5 }]);
});

test('only the author withdraws a question, and a late mark does not bring it back', async () => {
  const challenge = await write();
  await ada.call('withdrawChallenge', challenge);
  expect(await queue()).toHaveLength(1);
  await ravi.call('withdrawChallenge', challenge);
  await mark(ada, challenge, SEVEN);
  expect(await queue()).toEqual([]);
});

test("unpairing deletes both people's questions", async () => {
  await ada.buy('pro.monthly');
  await ada.call('writeChallenge', question());
  await write();
  await ada.call('unpair', { pairingId });
  expect(await queue()).toEqual([]);
  expect(await outcome(write())).toBe('not-paired');
});
