import { couple, inKolkata, twoPhones } from './support/couple';
import { APP_URL } from '../../dev/driver/phone';
import {
  setAlarm,
  createInvite,
  enterCode,
  NUDGE,
  signOut,
  SNOOZE,
  solve,
  wakeUp,
} from '../../dev/driver/steps';
import { expect, test } from './support/test';

test('acceptance 7: a code pairs two zones once, and only within its day', async ({ newPhone }) => {
  const [{ sleeper, watcher }, third] = await Promise.all([
    twoPhones(newPhone),
    newPhone({ name: 'Eve', time: inKolkata('06:50') }),
  ]);
  const code = await createInvite(sleeper);
  await enterCode(watcher, ` ${code.slice(0, 3).toLowerCase()}–${code.slice(3)} `);
  await expect(watcher.text('Ravi is 12 h 30 min ahead')).toBeVisible({ timeout: 5000 });
  await expect(sleeper.text('Ada is 12 h 30 min behind')).toBeVisible({ timeout: 5000 });

  const ownCode = await createInvite(third);
  await enterCode(third, code);
  await third.sees('That code has already been used');
  await third.fill('Invite code', ownCode);
  await third.tap('Pair');
  await third.sees("That's your own code");

  await watcher.tap('Unpair');
  await watcher.sees('Unpair from Ravi?');
  await watcher.tap('Unpair');
  await expect(sleeper.button('Create invite')).toBeVisible();
  expect((await sleeper.stored()).partnerStatus).toBeNull();

  await watcher.context.clock.setSystemTime(inKolkata('07:00', 1));
  await watcher.page.goto(`${APP_URL}/invite/${ownCode}`);
  await expect(watcher.role('textbox', 'Invite code')).toHaveValue(ownCode);
  await watcher.tap('Pair');
  await watcher.sees('That code has expired');
});

test('a partner follows a whole morning', async ({ newPhone }) => {
  const { sleeper, watcher, bothReach } = await couple(newPhone);
  await watcher.sees('Mon 07:00 their time · Sun 18:30 yours');
  await expect(watcher.button(NUDGE)).toBeDisabled();
  for (const [count, time] of ['07:00', '07:06'].entries()) {
    await bothReach(time);
    await watcher.sees(/^Ringing$/);
    await sleeper.tap(SNOOZE);
    await watcher.sees(`Snoozing ×${count + 1}`);
  }
  await bothReach('07:08');
  await sleeper.tap("I'm up");
  await solve(sleeper);
  await watcher.sees('Awake at 07:08');
  await watcher.sees('Mon 07:08 ×2');
  await watcher.sees(/^Sun\s18:38 yours$/);
  await sleeper.tap('Partner', 'tab');
  await sleeper.sees('Sun 18:38 theirs');

  await watcher.waitUntil(inKolkata('07:20'));
  await watcher.sees(/Last updated .* · stale/);
  await watcher.goOffline();
  await watcher.sees('offline — last updated 18:38');
  await watcher.sees('Awake at 07:08');
  await signOut(sleeper);
  await watcher.goOnline();
  await expect(watcher.text(/^Next alarm · in/)).toBeHidden();
});

test('a silent phone reads as ringing, then missed, until its late report', async ({
  newPhone,
}) => {
  const { sleeper, watcher } = await couple(newPhone);
  await sleeper.goOffline();
  await sleeper.waitUntil(inKolkata('07:04'));
  await wakeUp(sleeper);
  await sleeper.page.close();

  await watcher.waitUntil(inKolkata('07:01'));
  await watcher.sees(/^Ringing$/);
  await watcher.sees('their phone has not checked in');
  await expect(watcher.button(NUDGE)).toBeEnabled();
  await watcher.waitUntil(inKolkata('08:01'));
  await watcher.sees(/^Missed$/);

  await sleeper.goOnline();
  await sleeper.restart(inKolkata('08:02'));
  await watcher.sees('Awake at 07:04');
  await expect(watcher.text('their phone has not checked in')).toBeHidden();
});

test('a sign-out made offline takes back the misses that it caused', async ({ newPhone }) => {
  const { sleeper, watcher } = await couple(newPhone);
  await sleeper.goOffline();
  await signOut(sleeper);
  await sleeper.page.close();
  await watcher.waitUntil(inKolkata('08:01'));
  await watcher.sees(/^Missed$/);

  await sleeper.goOnline();
  await sleeper.restart(inKolkata('08:02'));
  await watcher.sees('No shared alarm');
  await expect(watcher.text('Missed')).toBeHidden();
  await expect(sleeper.button('Create an account')).toBeVisible();
  await expect
    .poll(() => sleeper.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('firebase:authUser');
});

test('travel moves the gap, and an unshared alarm shows nothing', async ({ newPhone }) => {
  const { sleeper, watcher } = await couple(newPhone);
  await sleeper.hasSynced();
  const storageState = await sleeper.context.storageState();
  await sleeper.page.close();
  const landed = await newPhone({ zone: 'Asia/Dubai', time: inKolkata('06:55'), storageState });
  await watcher.sees('Ravi was 12 h 30 min ahead and is now 11 h ahead');
  await watcher.sees('Mon 07:00 their time · Sun 20:00 yours');

  await landed.tap('07:00 alarm', 'switch');
  await setAlarm(landed, '08:00', () => landed.tap('Share with partner', 'switch'));
  await landed.hasSynced();
  await watcher.sees('No shared alarm');
});

test('an invite asked for offline gives one message and no retries', async ({ phone }) => {
  const requests = [];
  phone.page.on('request', (request) => requests.push(request.url()));
  await phone.goOffline();
  await phone.tap('Partner', 'tab');
  await phone.tap('Create invite');
  await phone.context.clock.fastForward('10:00');
  await expect(phone.text("You're offline")).toHaveCount(1);
  expect(requests.filter((url) => url.endsWith('/createInvite'))).toEqual([]);
});
