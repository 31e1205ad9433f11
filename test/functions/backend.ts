import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { devEndpoints } from '../../dev/functions/devEndpoints';
import { devServices } from '../../dev/functions/devServices';
import { hostInProcess } from '../../dev/functions/hostInProcess';
import { createHub } from '../../dev/hub/createHub';
import { DEV_NOW_HEADER } from '../../dev/hub/devClock';
import { listen } from '../../dev/hub/listen';
import { PROJECT_ID } from '../../dev/ports';
import { signUp } from '../../dev/stack/authEmulator';
import { readMatches } from '../../server/data/read';
import { callerAt, postJson } from './caller';
import { EVENING_BEFORE, SEVEN } from './samples';

// Importing this serves the real functions to a suite, over the Auth and Firestore emulators.

if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Run this through dev/stack/run.ts.');

const app = initializeApp({ projectId: PROJECT_ID }, 'suite');
export const db = getFirestore(app);
export const auth = getAuth(app);
export const logError = jest.fn();
export const servers = {};
let replaced = {};

/** Hands the functions other services until the test ends. */
export const replaceServices = (services) => (replaced = services);

const servicesFor = (request) => ({
  ...devServices({ db, auth, logError, hubUrl: servers.hub.url }, request),
  ...replaced,
});

beforeAll(async () => {
  servers.hub = await listen(createHub());
  servers.functions = await listen(hostInProcess(devEndpoints(servicesFor)));
});
afterEach(() => {
  replaceServices({});
  logError.mockClear();
});
afterAll(() => Promise.all([servers.hub.stop(), servers.functions.stop(), deleteApp(app)]));

export const stored = async (path) => (await db.doc(path).get()).data();
export const matching = readMatches;

/** 'ok', or the code of the refusal. */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

export async function tally(calls) {
  const counts = {};
  for (const code of await Promise.all(calls.map(outcome))) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export const times = (length, make) => Array.from({ length }, (_, index) => make(index));

export const askHub = async (path, body) =>
  (await postJson(servers.hub.url + path, body, { [DEV_NOW_HEADER]: EVENING_BEFORE })).json();

export async function newLogin(login) {
  const { localId: id, idToken } = await signUp(process.env.FIREBASE_AUTH_EMULATOR_HOST, login);
  return { id, idToken, call: callerAt(servers.functions.url, idToken) };
}

export async function newPerson({ displayName = 'Ada', timeZone = 'UTC', now, login } = {}) {
  const { id, idToken, call } = await newLogin(login);
  const { accountToken } = await call('ensureProfile', { displayName, timeZone }, { now });
  const person = {
    id,
    idToken,
    call,
    accountToken,
    profile: () => stored(`users/${id}`),
    status: () => stored(`statuses/${id}`),
    list: (name) => matching(db.collection(`users/${id}/${name}`)),
    sync: (change = {}, options = { now }) =>
      call(
        'syncAlarms',
        { alarms: [], deletions: [], timeZone, signedOutAt: null, ...change },
        options,
      ),
    invite: async (options = { now }) => (await call('createInvite', {}, options)).code,
    join: (code, options = { now }) =>
      call('joinInvite', { code, requestId: randomUUID() }, options),
    async pay(product) {
      const productId = `twinbell.${product}`;
      const { transactionId } = await askHub('/store/buy', {
        storeAccount: id,
        productId,
        accountToken,
      });
      await askHub('/store/finish', { transactionId });
      return { store: 'apple', productId, transactionId };
    },
    verify: (receipt, snooze = null, price = null) =>
      call('verifyPurchase', { receipt, snooze, price }),
    buy: async (product, snooze) => person.verify(await person.pay(product), snooze),
    recheck: (at = SEVEN) => call('devRecheck', { userId: id }, { now: at }),
    async tellStore(command) {
      await askHub(`/store/${command}`, { storeAccount: id });
      await person.recheck();
    },
  };
  return person;
}

export async function newCouple(options = {}) {
  const [ada, ravi] = await Promise.all([
    newPerson(options),
    newPerson({ displayName: 'Ravi', now: options.now }),
  ]);
  const { pairingId } = await ravi.join(await ada.invite());
  return { ada, ravi, pairingId };
}

export const paidSnooze = (change = {}) => ({
  wakeEventId: randomUUID(),
  snoozeNumber: 1,
  localDate: '2027-06-07',
  chargedAt: SEVEN,
  ...change,
});

export const question = (text = 'Where did we meet?') => ({
  id: randomUUID(),
  question: text,
  answerHash: 'a'.repeat(64),
});
