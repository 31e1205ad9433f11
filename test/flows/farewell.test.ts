import { Refusal } from '@shared/api/refusals';
import { signOut } from '@/flows/account/leave';
import { bedtime } from '../support/sleeper';
import { DAY, HOUR, MINUTE } from '../support/wallClock';
import { settle } from '../support/world';

async function signedOutOffline() {
  const { world, phone } = await bedtime();
  const farewells = [];
  world.overrides.syncAlarms = ({ signedOutAt }) => {
    if (signedOutAt !== null) farewells.push([phone.firebaseUser, signedOutAt]);
    return { refusedIds: [] };
  };
  await phone.setOnline(false);
  await signOut(phone.app, phone.session);
  return { world, phone, farewells, signedOutAt: world.now };
}

test.each([
  ['on reconnection', (phone) => phone.setOnline(true)],
  [
    'at the next launch',
    async (phone) => {
      phone.kill();
      await phone.setOnline(true);
      await phone.open();
    },
  ],
  [
    'when the server is back',
    async (phone) => {
      phone.world.server = 'down';
      await phone.setOnline(true);
      phone.world.server = 'up';
      await phone.world.pass(10 * MINUTE);
    },
  ],
])('a sign-out made offline is sent %s, once, and the login then goes', async (_, recover) => {
  const { world, phone, farewells, signedOutAt } = await signedOutOffline();
  await world.pass(HOUR);
  await recover(phone);
  await settle();
  expect([phone.session, phone.firebaseUser, phone.process.heldCount]).toEqual([null, null, 0]);
  expect(phone.disk.files.get('twinbell/login')).not.toContain('ada');
  await phone.restartApp();
  expect(farewells).toEqual([['ada', signedOutAt]]);
});

test.each(['ada', 'cy'])('it is sent before %s signs in, whose login then stays', async (name) => {
  const { world, phone, farewells, signedOutAt } = await signedOutOffline();
  phone.online = true;
  await phone.signIn(name);
  await world.pass(HOUR);
  await phone.restartApp();
  expect(farewells).toEqual([['ada', signedOutAt]]);
  expect([phone.session.login.userId, phone.firebaseUser]).toEqual([name, name]);
});

test('a slow reply does not sign out someone who has come back meanwhile', async () => {
  const { world, phone } = await signedOutOffline();
  let reply;
  const slowly = new Promise((resolve) => (reply = resolve));
  world.overrides.syncAlarms = () => slowly;
  await phone.setOnline(true);
  const signingIn = phone.signIn('ada');
  await settle();
  await world.pass(MINUTE);
  await signingIn;
  reply({ refusedIds: [] });
  await settle();
  await phone.restartApp();
  expect([phone.session.login.userId, phone.firebaseUser]).toEqual(['ada', 'ada']);
});

test("it is never sent under another account's login", async () => {
  const { phone, farewells } = await signedOutOffline();
  phone.setFirebaseUser('cy');
  await phone.setOnline(true);
  expect([farewells, phone.firebaseUser]).toEqual([[], 'cy']);
});

test('it is given up when the account is gone', async () => {
  const { world, phone } = await signedOutOffline();
  world.overrides.syncAlarms = () => Promise.reject(new Refusal('no-profile'));
  world.calls = [];
  await phone.setOnline(true);
  await world.pass(DAY);
  expect([world.calls.length, phone.firebaseUser]).toEqual([1, null]);
});
