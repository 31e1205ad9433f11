import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@shared/time/units';
import { Firestore } from 'firebase-admin/firestore';
import { ledger } from '../../server/data/collections';
import { purchasesDue } from '../../server/data/queries';
import { recheckPurchases } from '../../server/functions/recheckPurchases';
import { withNextCheck } from '../../server/purchases/recheckTimes';
import { logError, matching, times } from './backend';
import { SEVEN } from './samples';

const bought = { kind: 'snooze', userId: 'ada', recordedAt: 0, active: true, expiresAt: null };

test('a run asks about every purchase that is due and no other, whichever of them fails', async () => {
  // A run covers the whole ledger, so this one has a project of its own.
  const db = new Firestore({ projectId: `demo-recheck-${randomUUID().slice(0, 8)}` });
  const add = (transactionId, recheckAt) =>
    ledger(db).add({ ...bought, receipt: { store: 'apple', transactionId }, recheckAt });
  const due = times(60, (index) => `due-${index}`);
  await Promise.all([
    ...due.map((id) => add(id, SEVEN)),
    add('failing', SEVEN - 1),
    add('later', SEVEN + DAY),
    add('settled', null),
  ]);
  const asked = [];
  async function lookUp({ transactionId }) {
    asked.push(transactionId);
    if (transactionId === 'failing') throw new Error('The store is down');
    return { active: true };
  }

  await recheckPurchases({ db, now: () => SEVEN, stores: { apple: { lookUp } }, logError });
  expect(asked.sort()).toEqual([...due, 'failing'].sort());
  expect(await matching(purchasesDue(db, SEVEN + HOUR))).toMatchObject([
    { receipt: { transactionId: 'failing' }, recheckAt: SEVEN + HOUR },
  ]);
  await db.terminate();
});

test('a snooze is watched for a refund less and less often, and then no more', () => {
  const days = [];
  for (let at = withNextCheck(bought, 0).recheckAt; at; at = withNextCheck(bought, at).recheckAt)
    days.push(at / DAY);
  expect(days).toEqual([1, 2, 4, 8, 16, 32, 62, 92, 122]);
});

test.each([
  ['daily while it runs', true, 0, DAY],
  ['at its expiry', true, 29.5 * DAY, 30 * DAY],
  ['hourly while its renewal is overdue', true, 30 * DAY, 30 * DAY + HOUR],
  ['daily while the store may revive it', false, 31 * DAY, 32 * DAY],
  ['no more after that', false, 90 * DAY, null],
])('a subscription is checked %s', (_, active, now, recheckAt) => {
  const subscription = { ...bought, kind: 'pro', active, expiresAt: 30 * DAY };
  expect(withNextCheck(subscription, now).recheckAt).toBe(recheckAt);
});
