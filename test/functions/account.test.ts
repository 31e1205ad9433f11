import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { userSchema } from '@shared/model/user';
import { createInboxPush } from '../../server/services/inboxPush';
import {
  auth,
  db,
  newCouple,
  newPerson,
  outcome,
  paidSnooze,
  question,
  replaceServices,
  servers,
} from './backend';
import { callerAt, postJson } from './caller';
import { ringingReport, SEVEN, sharedAlarm } from './samples';
import { wholeDatabase } from './wholeDatabase';

const erase = (person, appleAuthorizationCode = null) =>
  outcome(person.call('deleteAccount', { appleAuthorizationCode }));
const ensureProfile = ({ call }) => call('ensureProfile', { displayName: 'Eve', timeZone: 'UTC' });
const askAuth = (action, body) =>
  postJson(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=dev`,
    body,
  );

/** The collections, anywhere in the database, with a document whose path or fields hold `text`. */
async function collectionsNaming(text) {
  const found = (await wholeDatabase()).filter((document) => document.text.includes(text));
  return [...new Set(found.map(({ path }) => path.split('/').at(-2)))].sort();
}

async function nudge(sender, sleeper) {
  const alarm = sharedAlarm(sleeper.id);
  await sleeper.sync({ alarms: [alarm] });
  const request = { id: randomUUID(), wakeEventId: ringingReport(alarm).id, messageId: 'rise' };
  return sender.call('sendNudge', request, { now: SEVEN });
}

/** Ada has an ex-partner, a partner, and a document of every kind. */
async function livedIn() {
  const { ada, ravi: exPartner, pairingId } = await newCouple();
  await nudge(exPartner, ada);
  await ada.call('unpair', { pairingId });
  const ravi = await newPerson();
  await ada.invite();
  await outcome(ada.join('000000'));
  await ada.join(await ravi.invite());
  for (const [one, other] of [
    [ada, ravi],
    [ravi, ada],
  ]) {
    await one.buy('pro.monthly');
    await one.call('writeChallenge', question());
    await nudge(one, other);
  }
  await ada.buy('snooze.t099', paidSnooze());
  const receipt = await ada.pay('snooze.t199');
  await ada.verify(receipt);
  return { ada, ravi, receipt };
}

test('a profile is made once, with its status', async () => {
  const ada = await newPerson({ displayName: ' Ada\tL ', timeZone: 'Asia/Calcutta' });
  const profile = await ada.profile();
  expect(userSchema.parse(profile)).toMatchObject({
    id: ada.id,
    displayName: 'Ada L',
    proStatus: 'none',
  });
  expect(await ensureProfile(ada)).toEqual(profile);
  expect(await ada.status()).toMatchObject({ status: 'scheduled', utcOffsetMinutes: 330 });
});

test('a revoked token makes no profile, though it still passes the ordinary check', async () => {
  const ada = await newPerson();
  await auth.revokeRefreshTokens(ada.id);
  // Against the emulator the SDK always checks for revocation, which in production it does not.
  replaceServices({
    auth: {
      verifyIdToken: async () => ({ uid: ada.id, auth_time: 1 }),
      getUser: (id) => auth.getUser(id),
    },
  });
  expect(await outcome(ada.sync())).toBe('ok');
  expect(await outcome(ensureProfile(ada))).toBe('unauthenticated');
});

test('a deletion leaves no trace in the whole database, and the partner carries on', async () => {
  const { ada, ravi, receipt } = await livedIn();
  expect((await collectionsNaming(ada.id)).join(' ')).toBe(
    'alarms charges credits inbox nudges pairings partnerChallenges purchases rateLimits statuses users wakeEvents',
  );
  expect(await erase(ada)).toBe('ok');
  expect(await collectionsNaming(ada.id)).toEqual([]);
  expect(await ravi.status()).toMatchObject({ partnerId: null, schedule: [{ time: '07:00' }] });
  expect(await outcome(ravi.invite())).toBe('ok');
  expect(await outcome(ravi.verify(receipt))).toBe('receipt-foreign');
});

test('an interrupted deletion finishes when it is called again', async () => {
  const { ada } = await livedIn();
  const sweep = jest.spyOn(db, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
  expect(await erase(ada)).toBe('internal');
  sweep.mockRestore();
  expect(await ada.list('alarms')).toHaveLength(2);
  expect(await erase(ada)).toBe('ok');
  expect(await collectionsNaming(ada.id)).toEqual([]);
});

test.each(['ada', 'ravi'])(
  'a nudge in flight while %s is deleted leaves no trace',
  async (name) => {
    const couple = await newCouple();
    async function send(...message) {
      await erase(couple[name]);
      await createInboxPush(db, Date.now).send(...message);
    }
    replaceServices({ push: { send } });
    expect(await outcome(nudge(couple.ravi, couple.ada))).toBe('not-paired');
    expect(await collectionsNaming(couple[name].id)).toEqual([]);
  },
);

test('afterwards the same login brings nothing back, yet can delete itself', async () => {
  const ada = await newPerson();
  const { tokensValidAfterTime } = await auth.getUser(ada.id);
  await erase(ada);
  expect(await outcome(ensureProfile(ada))).toBe('unauthenticated');
  expect(await outcome(ada.sync({ alarms: [sharedAlarm(ada.id)] }))).toBe('no-profile');
  expect((await auth.getUser(ada.id)).tokensValidAfterTime).toBe(tokensValidAfterTime);
  expect((await askAuth('delete', { idToken: ada.idToken })).status).toBe(200);
  expect(await outcome(ensureProfile(ada))).toBe('unauthenticated');
});

test('if the login outlives its data, signing in again starts an empty account', async () => {
  const login = { email: `${randomUUID()}@twinbell.test`, password: randomUUID() };
  const ada = await newPerson({ login });
  await erase(ada);
  // Sign-in times are in whole seconds.
  await sleep(1100);
  const { idToken } = await (await askAuth('signInWithPassword', login)).json();
  const profile = await ensureProfile({ call: callerAt(servers.functions.url, idToken) });
  expect(profile).toMatchObject({ id: ada.id, displayName: 'Eve' });
});

test('an Apple sign-in is revoked first, so an outage there deletes nothing', async () => {
  const ada = await newPerson();
  const revoke = jest.fn().mockRejectedValueOnce(new Error('Apple is down'));
  replaceServices({ appleSignIn: { revoke } });
  expect(await erase(ada, 'first')).toBe('internal');
  expect(await outcome(ensureProfile(ada))).toBe('ok');
  expect(await erase(ada, 'second')).toBe('ok');
  expect(revoke.mock.calls).toEqual([['first'], ['second']]);
});
