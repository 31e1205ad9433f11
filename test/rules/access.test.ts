import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { endedEvent, EVENT_ID, isAllowed, profileOf, rulesProject } from './fixtures';

const { as, seed } = rulesProject();

const PEOPLE = ['owner', 'partner', 'ex-partner', 'stranger', 'signed-out'];
const READ = ['get', 'list'];
const couple = { memberIds: ['owner', 'partner'] };
const memberIs = (userId) => where('memberIds', 'array-contains', userId);
const changedLately = where('syncedAt', '>', Timestamp.fromMillis(0));

const CASES = [
  {
    path: 'users/owner',
    data: { ...profileOf('owner'), partnerId: 'partner' },
    edit: { displayName: 'Ada L' },
    allowed: { owner: ['get', 'update'] },
  },
  {
    path: 'users/owner/alarms/a',
    data: { challengeType: 'math' },
    edit: { challengeType: 'getup' },
    allowed: { owner: READ },
  },
  {
    path: `users/owner/wakeEvents/${EVENT_ID}`,
    data: endedEvent(),
    edit: endedEvent({ label: 'Gym' }),
    allowed: { owner: [...READ, 'create', 'update'] },
  },
  { path: 'users/owner/charges/a', data: { amountCents: 99 }, allowed: { owner: READ } },
  { path: 'users/owner/credits/a', data: { spentAt: null }, allowed: { owner: READ } },
  { path: 'users/owner/inbox/a', data: { title: 'Ravi' }, allowed: { owner: READ } },
  {
    path: 'statuses/owner',
    data: { partnerId: 'partner' },
    allowed: { owner: ['get'], partner: ['get'] },
  },
  {
    path: 'pairings/a',
    data: { ...couple, inviteCode: 'ABC234' },
    allowed: { owner: ['get'], partner: ['get'] },
  },
  { path: 'nudges/a', data: couple, allowed: { owner: READ, partner: READ } },
  { path: 'partnerChallenges/a', data: couple, allowed: { owner: READ, partner: READ } },
  { path: 'purchases/a', data: { userId: 'owner' }, allowed: {} },
  { path: 'rateLimits/owner', data: { wrongCodes: [] }, allowed: {} },
  { path: 'unlisted/owner', data: { userId: 'owner' }, allowed: {} },
  { path: 'users/owner/unlisted/a', data: { userId: 'owner' }, allowed: {} },
];

describe.each(CASES)('$path', ({ path, data, edit = data, allowed }) => {
  beforeAll(() => seed({ 'users/owner': profileOf('owner'), [path]: data }));

  test.each(PEOPLE)('gives the %s exactly the listed access', async (person) => {
    const ref = doc(as(person), path);
    const id = randomUUID();
    const member = couple.memberIds.includes(person) ? person : 'owner';
    const attempts = {
      get: () => getDoc(ref),
      list: () => getDocs(data.memberIds ? query(ref.parent, memberIs(member)) : ref.parent),
      create: () => setDoc(doc(ref.parent, id), { ...data, id }),
      update: () => updateDoc(ref, edit),
      delete: () => deleteDoc(ref),
      'delete-then-create': () =>
        writeBatch(as(person))
          .delete(ref)
          .set(ref, { ...data, paidAmountCents: 0 })
          .commit(),
    };
    const passed = [];
    for (const [name, attempt] of Object.entries(attempts)) {
      if (await isAllowed(attempt())) passed.push(name);
    }
    expect(passed).toEqual(allowed[person] ?? []);
  });
});

const mayList = (person, path, ...filters) =>
  isAllowed(getDocs(query(collection(as(person), path), ...filters)));

test('the phone may ask for what changed since it last looked', async () => {
  for (const name of ['alarms', 'wakeEvents', 'charges', 'credits']) {
    expect(await mayList('owner', `users/owner/${name}`, changedLately)).toBe(true);
  }
  expect(await mayList('owner', 'nudges', memberIs('owner'), changedLately)).toBe(true);
});

test('nobody finds a pairing by its code, or lists across accounts', async () => {
  expect(await mayList('stranger', 'pairings', where('inviteCode', '==', 'ABC234'))).toBe(false);
  for (const name of ['alarms', 'wakeEvents', 'nudges', 'partnerChallenges']) {
    expect(await isAllowed(getDocs(collectionGroup(as('owner'), name)))).toBe(false);
  }
});

test('unpairing ends the reading of a status at once', async () => {
  const mayRead = () => isAllowed(getDoc(doc(as('ex-partner'), 'statuses/leaver')));
  await seed({ 'statuses/leaver': { partnerId: 'ex-partner' } });
  expect(await mayRead()).toBe(true);
  await seed({ 'statuses/leaver': { partnerId: null } });
  expect(await mayRead()).toBe(false);
});

test('a new login may watch for its profile and status, but not make them', async () => {
  for (const path of ['users/newcomer', 'statuses/newcomer']) {
    const ref = doc(as('newcomer'), path);
    expect(await isAllowed(getDoc(ref))).toBe(true);
    expect(await isAllowed(setDoc(ref, profileOf('newcomer')))).toBe(false);
  }
});
