import { deleteAccount, signOut } from '@/flows/account/leave';
import { confirmLogin, signIn, signUp } from '@/flows/account/signIn';
import { never } from '../support/appProcess';
import { PASSWORD } from '../support/backend';
import { Phone } from '../support/phone';
import { SEVEN } from '../support/records';
import { bedtime, openAt, resultsOf, ringing, solve, tapSnooze } from '../support/sleeper';
import { DAY, MINUTE, SECOND } from '../support/wallClock';
import { settle, World } from '../support/world';

const leave = (phone) => signOut(phone.app, phone.session);
const erase = (phone, password = PASSWORD) => deleteAccount(phone.app, phone.session, password);

test('a failed sign-in says why beside its field, and opens nothing', async () => {
  const phone = new Phone(new World(SEVEN));
  await phone.open();
  const form = { name: ' ', email: 'ada@example.com', password: 'short' };
  expect(Object.keys(await signUp(phone.app, { ...form, email: 'ada' }))).toEqual([
    'name',
    'email',
    'password',
  ]);
  expect(await signIn(phone.app, form)).toEqual({ password: expect.stringMatching(/don't match/) });
  await phone.setOnline(false);
  expect(await signIn(phone.app, form)).toEqual({ form: expect.stringMatching(/connection/) });
  expect(phone.session).toBeNull();
});

test.each([
  ['Sign out', leave],
  ['Delete account', erase],
])('%s leads to a live challenge first', async (_, action) => {
  const { phone } = await ringing();
  await tapSnooze(phone);
  await action(phone);
  expect(phone.state.live).toMatchObject([{ solving: true }]);
});

test('signing out disarms the phone, withdraws the schedule and lets go of everything', async () => {
  const { world, phone } = await bedtime({ engine: 'alarmKit' });
  await leave(phone);
  await settle();
  expect(world.calls.at(-1).request).toMatchObject({ signedOutAt: world.now });
  expect(phone.firebaseUser).toBeNull();
  expect(phone.process.heldCount).toBe(0);
  await openAt(phone, SEVEN + 8 * DAY);
  expect([phone.session, phone.heard]).toEqual([null, []]);
});

test('a second account sees and hears nothing of the first, which returns to its unsent records', async () => {
  const { world, phone } = await ringing();
  await phone.setOnline(false);
  await solve(phone);
  await leave(phone);
  await phone.setOnline(true);
  await phone.signIn('cy');
  phone.heard = [];
  await openAt(phone, SEVEN + 3 * DAY + MINUTE);
  expect([phone.state.alarms, await resultsOf(phone), phone.heard]).toEqual([[], [], []]);

  await leave(phone);
  await phone.signIn('ada');
  expect([phone.isSounding, await resultsOf(phone)]).toEqual([false, ['06-07 awake']]);
  expect(['ada', 'cy'].map((id) => world.account(id).feeds.wakeEvents.all().length)).toEqual([
    1, 0,
  ]);
});

test('travel while signed out rings nothing for a moment before the return', async () => {
  const { phone } = await bedtime({ at: '2027-06-07 06:30' });
  await leave(phone);
  await phone.adjust({ zone: 'Europe/Helsinki' });
  expect((await phone.signIn()).isSounding).toBe(false);
});

test('deleting needs the password, and then leaves nothing of the account on the phone', async () => {
  const { phone } = await ringing();
  await solve(phone);
  expect(await erase(phone, 'guess')).toHaveProperty('password');
  expect(await erase(phone)).toEqual({});
  await settle();
  expect([...phone.disk.files].join()).not.toContain('ada');
  expect([phone.session, phone.notifications.pending.size]).toEqual([null, 0]);
});

test('a lost login disarms nothing, and signing in again sends what waited', async () => {
  const { world, phone } = await bedtime();
  phone.setFirebaseUser(null);
  await openAt(phone, SEVEN);
  expect([phone.session.runtime.getState().login, phone.isSounding]).toEqual(['lost', true]);
  await solve(phone);
  await confirmLogin(phone.session, PASSWORD);
  await settle();
  expect(world.account().feeds.wakeEvents.all()).toHaveLength(1);
});

const fail = () => {
  throw new Error('Broken');
};

test.each([
  ['Firebase is down', { server: 'down' }],
  ['Firebase hangs', { server: 'hanging' }],
  ['Firebase never loads', { services: { backend: never } }],
  ['Firebase fails to load', { services: { backend: async () => fail() } }],
  [
    'the crash reporter throws too',
    { services: { backend: async () => fail(), crashReporter: { record: fail, setUser: fail } } },
  ],
  [
    'the crash reporter rejects too',
    {
      services: {
        backend: async () => fail(),
        crashReporter: { record: async () => fail(), setUser() {} },
      },
    },
  ],
])('a whole morning and a sign-out work when %s', async (_, { server = 'up', services = {} }) => {
  const { world, phone } = await bedtime();
  world.server = server;
  phone.replacedServices = services;
  await openAt(phone, SEVEN);
  await tapSnooze(phone);
  await world.pass(5 * MINUTE);
  expect(phone.isSounding).toBe(true);
  await solve(phone);
  expect([phone.isSounding, await resultsOf(phone)]).toEqual([false, ['06-07 awake']]);
  void leave(phone);
  await settle();
  await world.pass(15 * SECOND);
  expect(phone.session).toBeNull();
});
