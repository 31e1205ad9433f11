import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, SECOND } from '@shared/time/units';
import { nudgesWith } from '../../server/data/queries';
import {
  askHub,
  db,
  matching,
  newCouple,
  outcome,
  replaceServices,
  stored,
  tally,
  times,
} from './backend';
import { morningWithSnooze, ringingReport, SEVEN, sharedAlarm } from './samples';

let ada, ravi, pairingId, alarm, ringing;

const nudge = ({ id = randomUUID(), now = SEVEN, push } = {}) =>
  ravi.call('sendNudge', { id, wakeEventId: ringing.id, messageId: 'coffee' }, { now, push });
const report = (reports, now) => ada.call('postStatus', { pairingId, reports }, { now });
const recorded = () => matching(nudgesWith(db, ada.id));
const message = { title: 'Ravi', body: 'Your coffee is calling.', sentAt: SEVEN };

beforeEach(async () => {
  ({ ada, ravi, pairingId } = await newCouple());
  alarm = sharedAlarm(ada.id);
  ringing = ringingReport(alarm);
  await ada.sync({ alarms: [alarm] });
});

test('a sleeper whose phone has said nothing is nudged through the inbox', async () => {
  const sent = await nudge();
  expect(sent).toMatchObject({
    fromUserId: ravi.id,
    toUserId: ada.id,
    localDate: '2027-06-07',
    deliveredAt: null,
  });
  expect(await recorded()).toMatchObject([{ ...sent, memberIds: [ravi.id, ada.id] }]);
  expect(await ada.list('inbox')).toEqual([message]);
});

test('the fake push service records the message instead', async () => {
  await nudge({ push: 'fake' });
  expect(await askHub('/push/sent', { userId: ada.id })).toEqual([message]);
  expect(await ada.list('inbox')).toEqual([]);
});

test('only the recipient confirms a nudge, once, and old messages then leave the inbox', async () => {
  const { id } = await nudge();
  const confirm = (person, now) =>
    person.call('confirmNudges', { ids: [id, id, randomUUID()] }, { now });
  await confirm(ravi, SEVEN + 1);
  const before = await stored(`nudges/${id}`);
  await confirm(ada, SEVEN + 2);
  expect(await ada.list('inbox')).toHaveLength(1);
  await confirm(ada, SEVEN + HOUR);
  const after = await stored(`nudges/${id}`);
  expect(after.deliveredAt).toBe(SEVEN + 2);
  expect(after.syncedAt > before.syncedAt).toBe(true);
  expect(await ada.list('inbox')).toEqual([]);
});

test('one goes every two minutes, and the eleventh never', async () => {
  await nudge();
  const retryAt = SEVEN + 2 * MINUTE;
  await expect(nudge({ now: retryAt - 1 })).rejects.toMatchObject({
    code: 'nudge-cooldown',
    retryAt,
  });
  for (let count = 1; count < 10; count++) await nudge({ now: SEVEN + count * 2 * MINUTE });
  expect(await outcome(nudge({ now: SEVEN + 50 * MINUTE }))).toBe('nudge-limit');
  expect(await ada.list('inbox')).toHaveLength(10);
});

test('twenty simultaneous sends deliver one', async () => {
  expect(await tally(times(20, () => nudge()))).toEqual({ ok: 1, 'nudge-cooldown': 19 });
  expect(await ada.list('inbox')).toHaveLength(1);
  expect(await recorded()).toHaveLength(1);
});

test('two people who nudge each other at once both get through', async () => {
  await ravi.sync({ alarms: [{ ...alarm, userId: ravi.id }] });
  const back = { id: randomUUID(), wakeEventId: ringing.id, messageId: 'rise' };
  expect(await tally([nudge(), ada.call('sendNudge', back, { now: SEVEN })])).toEqual({ ok: 2 });
});

test('a retry counts once, also after the morning is over', async () => {
  const sent = await nudge();
  expect(await nudge({ id: sent.id })).toEqual(sent);
  expect(await nudge({ id: sent.id, now: SEVEN + 2 * HOUR })).toEqual(sent);
  expect(await ada.list('inbox')).toHaveLength(1);
});

test('while a push is under way nothing is recorded, and a retry does not push again', async () => {
  const id = randomUUID();
  const meanwhile = [];
  replaceServices({
    push: { send: async () => meanwhile.push(await recorded(), await outcome(nudge({ id }))) },
  });
  await nudge({ id });
  expect(meanwhile).toEqual([[], 'nudge-cooldown']);
});

test('a slot whose call died holds other nudges back, and its own retry takes it over', async () => {
  const slot = { id: randomUUID(), wakeEventId: ringing.id, sentAt: SEVEN };
  await db.doc(`pairings/${pairingId}`).update({ nudgeSlots: { [ravi.id]: [slot] } });
  const now = SEVEN + 10 * SECOND;
  expect(await outcome(nudge({ now }))).toBe('nudge-cooldown');
  expect(await outcome(nudge({ id: slot.id, now }))).toBe('ok');
});

test.each(['refuse', 'hang'])('a push told to %s is not counted', async (push) => {
  expect(await outcome(nudge({ push }))).toBe('push-failed');
  expect(await recorded()).toEqual([]);
  expect(await outcome(nudge())).toBe('ok');
});

test('a morning can be nudged only from its first ring until it ends', async () => {
  const [, snoozing, , awake] = morningWithSnooze(ringing);
  expect(await outcome(nudge({ now: SEVEN - 1 }))).toBe('not-ringing');
  expect(await outcome(nudge({ now: SEVEN + HOUR }))).toBe('not-ringing');
  await report([snoozing], snoozing.observedAt);
  expect(await outcome(nudge({ now: snoozing.observedAt }))).toBe('ok');
  await report([awake], awake.observedAt);
  expect(await outcome(nudge({ now: awake.observedAt }))).toBe('not-ringing');
});

test("a sleeper whose clock is half an hour fast is nudged on the server's time", async () => {
  const now = SEVEN - 30 * MINUTE;
  await report([ringing], now);
  expect((await nudge({ now })).sentAt).toBe(now);
  await expect(nudge({ now })).rejects.toMatchObject({ retryAt: now + 2 * MINUTE });
});

test('an unshared alarm cannot be nudged', async () => {
  await ada.sync({
    alarms: [{ ...alarm, shareWithPartner: false, updatedAt: alarm.updatedAt + 1 }],
  });
  expect(await outcome(nudge())).toBe('not-ringing');
});

test('an ex-partner cannot nudge', async () => {
  await ada.call('unpair', { pairingId });
  expect(await outcome(nudge())).toBe('not-paired');
});

test('the sender is told of a mute', async () => {
  await db.doc(`users/${ada.id}`).update({ nudgesMuted: true });
  await ada.sync();
  expect(await outcome(nudge())).toBe('nudges-muted');
});
