import { randomUUID } from 'node:crypto';
import { requestSchemas } from '@shared/api/requests';
import { MAX_BODY_BYTES } from '@shared/limits';
import { HOUR } from '@shared/time/units';
import { decodeJwt, UnsecuredJWT } from 'jose';
import {
  logError,
  newLogin,
  newPerson,
  outcome,
  paidSnooze,
  question,
  replaceServices,
  servers,
  stored,
} from './backend';
import { callerAt } from './caller';
import { SEVEN } from './samples';

const id = randomUUID();
const profile = { displayName: 'Ada', timeZone: 'UTC' };
const crash = { name: 'TypeError', frames: ['at ring'], platform: 'ios', appVersion: '1.0.0' };
const NEEDING_A_PROFILE = {
  reportCrash: crash,
  syncAlarms: { alarms: [], deletions: [], timeZone: 'UTC', signedOutAt: null },
  createInvite: {},
  joinInvite: { code: 'ABC234', requestId: id },
  unpair: { pairingId: id },
  postStatus: { pairingId: id, reports: [] },
  sendNudge: { id, wakeEventId: id, messageId: 'rise' },
  confirmNudges: { ids: [] },
  writeChallenge: question(),
  withdrawChallenge: { id },
  markChallenge: { id, askedAt: 1, answeredAt: null },
  verifyPurchase: {
    receipt: { store: 'apple', productId: 'any', transactionId: '1' },
    price: null,
    snooze: null,
  },
  holdCredit: { creditId: id, phoneId: id },
  spendCredit: { creditId: id, snooze: paidSnooze() },
};
const NAMES = Object.keys(requestSchemas);

const send = (name, request) =>
  fetch(`${servers.functions.url}/${name}`, { method: 'POST', redirect: 'manual', ...request });

test.each(NAMES)('%s refuses a call without a token', async (name) => {
  const response = await send(name, { headers: { 'x-dev-now': SEVEN } });
  expect(response.status).toBe(401);
  expect(await response.json()).toEqual({ error: { code: 'unauthenticated' }, serverTime: SEVEN });
});

test.each(NAMES.filter((name) => !['ensureProfile', 'deleteAccount'].includes(name)))(
  '%s refuses a login without a profile',
  async (name) => {
    const { call } = await newLogin();
    expect(await outcome(call(name, NEEDING_A_PROFILE[name]))).toBe('no-profile');
  },
);

test("a garbled token, an expired one and another project's are refused", async () => {
  const claims = decodeJwt((await newLogin()).idToken);
  const tokenWith = (change) => new UnsecuredJWT({ ...claims, ...change }).encode();
  const tryToken = (token) =>
    outcome(callerAt(servers.functions.url, token)('ensureProfile', profile));
  for (const token of ['garbled', tokenWith({ exp: 1 }), tokenWith({ aud: 'demo-other' })]) {
    expect(await tryToken(token)).toBe('unauthenticated');
  }
  expect(await tryToken(tokenWith({}))).toBe('ok');
});

test.each([
  ['no body', undefined, 400, 'bad-request'],
  ['cut-off JSON', '{"displayName":', 400, 'bad-request'],
  ['a list', '[]', 400, 'bad-request'],
  ['a wrong type', JSON.stringify({ ...profile, displayName: 7 }), 400, 'bad-request'],
  ['a blank name', JSON.stringify({ ...profile, displayName: ' \u200b' }), 400, 'bad-request'],
  ['an unknown zone', JSON.stringify({ ...profile, timeZone: 'Mars/Base' }), 400, 'bad-request'],
  ['a huge body', JSON.stringify(profile).padEnd(MAX_BODY_BYTES + 1), 413, 'too-large'],
])('%s is refused and changes nothing', async (_, body, status, code) => {
  const login = await newLogin();
  const response = await send('ensureProfile', {
    body,
    headers: { Authorization: `Bearer ${login.idToken}` },
  });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  expect(await stored(`users/${login.id}`)).toBeUndefined();
});

test('an outage of Auth is logged and reads as internal, not as a lost login', async () => {
  const { call } = await newLogin();
  replaceServices({ auth: { verifyIdToken: () => Promise.reject(new Error('Auth is down')) } });
  expect(await outcome(call('ensureProfile', profile))).toBe('internal');
  expect(logError.mock.calls).toEqual([
    ['ensureProfile failed', { stack: expect.stringContaining('Auth is down') }],
  ]);
});

test('ten crash reports an hour reach the log, without the user id', async () => {
  const { call, accountToken } = await newPerson();
  const report = (now) => call('reportCrash', { ...crash, label: 'private' }, { now });
  for (let count = 0; count < 10; count++) await report(SEVEN);
  await expect(report(SEVEN + 1)).rejects.toMatchObject({
    code: 'rate-limited',
    retryAt: SEVEN + HOUR,
  });
  expect(logError.mock.calls).toEqual(
    Array(10).fill(['The app crashed', { ...crash, accountToken }]),
  );
  expect(await outcome(report(SEVEN + HOUR))).toBe('ok');
});

test("appleRelay passes on Apple's fields, and only to the app", async () => {
  const form = { state: 'a&b=c', code: 'c1', id_token: 'x.y.z', user: '{"name":"Zoë A"}' };
  const response = await send('appleRelay', {
    body: new URLSearchParams({ ...form, redirect_uri: 'other://app' }),
  });
  const [address, query] = response.headers.get('Location').split('?');
  expect([response.status, address]).toEqual([303, 'twinbell://apple-sign-in']);
  expect(Object.fromEntries(new URLSearchParams(query))).toEqual(form);
  expect((await send('appleRelay', { method: 'GET' })).status).toBe(405);
});
