import { TEST_LOGINS } from '../../dev/logins';
import { couple } from './support/couple';
import { at } from '../../dev/driver/phone';
import { countOnServer } from './support/server';
import {
  setAlarm,
  createInvite,
  PASSWORD,
  signIn,
  signOut,
  signUp,
  wakeUp,
} from '../../dev/driver/steps';
import { expect, test } from './support/test';

test('sign-in shows each problem inline, and takes an email as it is typed', async ({
  newPhone,
}) => {
  const [{ email, password }] = TEST_LOGINS;
  const phone = await newPhone();
  await phone.tap('Sign in');
  await phone.sees('Enter an email address');
  await phone.fill('Email', email);
  await phone.fill('Password', 'not it');
  await phone.tap('Sign in');
  await phone.sees("That email and password don't match");
  await phone.goOffline();
  await phone.tap('Sign in');
  await phone.sees("Twinbell can't be reached");
  await phone.goOnline();

  await phone.tap('Forgot password?');
  await phone.tap('Send reset link');
  await phone.sees('Check your inbox');
  await phone.tap('Back to sign-in');
  await signIn(phone, ` ${email.toUpperCase()}\u00A0`, password);
  await phone.sees('No alarms yet');
});

test('Google and Apple sign in, and a cancel or failure stays on Sign-in', async ({ newPhone }) => {
  const phone = await newPhone({ standIns: { signIn: 'fail' } });
  await phone.tap('Continue with Google');
  await phone.sees("Signing in didn't work");
  await phone.standIns({ signIn: 'cancel' });
  await phone.tap('Continue with Google');
  await expect(phone.role('alert')).toHaveCount(0);
  await phone.standIns({ signIn: 'succeed' });
  await phone.tap('Continue with Google');
  await signOut(phone);
  await phone.tap('Continue with Apple');
  await phone.tap('Settings');
  await phone.sees('@apple.test');
});

test('a new phone shows the same alarms, history and streak, with no invented miss', async ({
  phone,
  newPhone,
}) => {
  await setAlarm(phone);
  await phone.waitUntil(at('07:00'));
  await wakeUp(phone);
  await phone.tap('Settings');
  await phone.tap(/^Display name/);
  await phone.fill('Display name', ' Ada  Lovelace ');
  await phone.tap('Save name');
  await phone.hasSynced();
  await phone.page.close();

  const second = await newPhone({ time: at('12:00', 3) });
  await signIn(second, phone.email);
  await expect(second.role('switch', '07:00 alarm')).toBeChecked();
  await expect(second.button('Stats, streak of 1 day')).toBeVisible();
  await second.tap('Activity', 'tab');
  await expect(second.role('article')).toHaveText([/Awake/]);
  await second.tap('Settings');
  await second.sees('Ada Lovelace');
});

test("solving on one of an account's phones stops the other", async ({ phone, newPhone }) => {
  const second = await newPhone();
  await signIn(second, phone.email);
  await setAlarm(phone);
  await expect(second.role('switch')).toHaveCount(1);
  await Promise.all([phone, second].map((it) => it.waitUntil(at('07:01'))));
  await second.hears('twin_bell');
  await wakeUp(phone);
  await second.isSilent();
  expect(await countOnServer(phone, 'wakeEvents')).toBe(1);
});

test('a second account on the phone sees and hears nothing of the first', async ({ phone }) => {
  const first = phone.email;
  await setAlarm(phone);
  await phone.waitUntil(at('07:00'));
  await wakeUp(phone);
  await signOut(phone);
  expect((await phone.tray()).pending).toEqual({});
  await signUp(phone, 'Eve');
  await phone.waitUntil(at('07:05', 1));
  await phone.tap('Activity', 'tab');
  await phone.sees('Your wake-ups will appear here');
  await phone.isSilent();

  await signOut(phone);
  await phone.waitUntil(at('12:00', 2));
  await signIn(phone, first);
  await expect(phone.button('Stats, streak of 1 day')).toBeVisible();
});

test('a lost login asks for a new sign-in and disarms nothing', async ({ phone }) => {
  await setAlarm(phone);
  await phone.page.evaluate(() => localStorage.removeItem('firebase:authUser:emulator:[DEFAULT]'));
  await phone.restart(at('07:01'));
  await wakeUp(phone);
  await phone.tap('Sign in again');
  await phone.fill('Password', PASSWORD);
  await phone.tap('Sign in');
  await expect.poll(() => countOnServer(phone, 'wakeEvents')).toBe(1);
});

test('a deleted account leaves nothing on its phone, and the ex-partner carries on', async ({
  newPhone,
}) => {
  const { sleeper, watcher } = await couple(newPhone);
  const userId = (await sleeper.stored()).profile.id;
  await sleeper.tap('Settings');
  await sleeper.tap('Delete account');
  await sleeper.fill('Password', 'not it');
  await sleeper.tap('Delete account');
  await sleeper.sees("don't match");
  await sleeper.fill('Password', PASSWORD);
  await sleeper.tap('Delete account');
  await sleeper.sees('Your account has been deleted');
  expect(await sleeper.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
  expect((await sleeper.tray()).pending).toEqual({});
  expect(await createInvite(watcher)).toHaveLength(6);
});
