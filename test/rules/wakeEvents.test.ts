import { randomUUID } from 'node:crypto';
import { MAX_LENGTH, MAX_SNOOZES } from '@shared/limits';
import { deleteField, doc, getDoc, setDoc, Timestamp, writeBatch } from 'firebase/firestore';
import { endedEvent, isAllowed, profileOf, rulesProject } from './fixtures';

const { as, seed } = rulesProject();
const missed = { status: 'missed', dismissedAt: null };
let ref;

const mayBackUp = (change = {}) =>
  isAllowed(setDoc(ref, endedEvent({ id: ref.id, ...change }), { merge: true }));

beforeAll(() => seed({ 'users/owner': profileOf('owner') }));
beforeEach(() => {
  ref = doc(as('owner'), 'users/owner/wakeEvents', randomUUID());
});

test('an event at its limits is backed up, and again on a retry', async () => {
  const fullest = { label: '😴'.repeat(MAX_LENGTH.label), snoozeCount: MAX_SNOOZES };
  expect(await mayBackUp(fullest)).toBe(true);
  expect(await mayBackUp(fullest)).toBe(true);
});

test('a miss can be withdrawn or turn into awake, but awake is final', async () => {
  expect(await mayBackUp({ ...missed, label: '' })).toBe(true);
  expect(await mayBackUp({ ...missed, withdrawn: true })).toBe(true);
  expect(await mayBackUp()).toBe(true);
  expect(await mayBackUp(missed)).toBe(false);
  expect(await mayBackUp({ withdrawn: true })).toBe(false);
});

test('a paid amount that arrived first survives the backup, and cannot be removed', async () => {
  const event = endedEvent({ id: ref.id });
  await seed({ [ref.path]: { paidAmountCents: 198 } });
  expect(await mayBackUp()).toBe(true);
  expect(await mayBackUp({ paidAmountCents: 0 })).toBe(false);
  expect(await mayBackUp({ paidAmountCents: deleteField() })).toBe(false);
  expect(await isAllowed(setDoc(ref, event))).toBe(false);
  expect(await isAllowed(writeBatch(as('owner')).delete(ref).set(ref, event).commit())).toBe(false);
  expect((await getDoc(ref)).data()).toMatchObject({ status: 'awake', paidAmountCents: 198 });
});

test('nothing is backed up without a profile', async () => {
  ref = doc(as('deleted'), 'users/deleted/wakeEvents', randomUUID());
  expect(await mayBackUp({ userId: 'deleted' })).toBe(false);
});

test.each([
  ['paidAmountCents', 0],
  ['status', 'ringing'],
  ['id', '9d2f6a52-8c1e-4b57-9d43-2b7a51c0e9a4'],
  ['userId', 'stranger'],
  ['alarmId', 'alarm'],
  ['localDate', '2027-13-01'],
  ['time', '24:00'],
  ['timeZone', ''],
  ['label', 'x'.repeat(MAX_LENGTH.label + 1)],
  ['scheduledAt', '07:00'],
  ['firstRangAt', deleteField()],
  ['dismissedAt', -1],
  ['snoozeCount', MAX_SNOOZES + 1],
  ['challengeType', 'none'],
  ['withdrawn', null],
  ['syncedAt', Timestamp.fromMillis(9e12)],
  ['more', 1],
])('%s cannot be %j', async (field, value) => {
  expect(await mayBackUp({ [field]: value })).toBe(false);
});
