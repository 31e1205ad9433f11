import { APP_URL, at } from '../../dev/driver/phone';
import { inspect } from './support/inspect';
import { countOnServer } from './support/server';
import {
  setAlarm,
  answer,
  problemOn,
  SNOOZE,
  solve,
  typeAnswer,
  wakeUp,
  workOut,
} from '../../dev/driver/steps';
import { expect, test } from './support/test';

test('acceptance 2: an alarm a minute ahead rings offline with its own sound', async ({
  phone,
}) => {
  await phone.goOffline();
  await setAlarm(phone, '07:00', async () => {
    await phone.tap(/^Sound/);
    await phone.tap(/^Storm Siren/, 'radio');
    await phone.tap('Back');
    await phone.waitUntil(at('06:59'));
  });
  await phone.isSilent();
  await phone.waitUntil(at('07:00') - 1000);
  await phone.hears('storm_siren');
  await phone.sees('07:00');
  await wakeUp(phone);
  await phone.isSilent();

  await phone.goOnline();
  await expect.poll(() => countOnServer(phone, 'wakeEvents')).toBe(1);
});

test('acceptance 3: a wrong answer resets the run, and two right in a row stop it', async ({
  phone,
}) => {
  await setAlarm(phone);
  await phone.waitUntil(at('07:00'));
  await phone.tap('Dismiss');
  await answer(phone);
  const problem = await problemOn(phone);
  await answer(phone, 1);
  await phone.sees('Not quite');
  expect(await problemOn(phone)).not.toBe(problem);

  await typeAnswer(phone);
  await phone.button('Check answer').click({ clickCount: 3 });
  await phone.sees('Right. 1 more to go.');
  await phone.hears('twin_bell');
  await answer(phone);
  await phone.isSilent();
  expect((await phone.stored()).ended).toMatchObject([{ status: 'awake', challengeType: 'math' }]);
  await phone.tap('Activity', 'tab');
  await phone.sees('Set for 07:00 · up at 07:00');
});

test('acceptance 9: a miss resets the streak and keeps the longest', async ({ phone }) => {
  await setAlarm(phone);
  for (const day of [0, 1, 2]) {
    await phone.waitUntil(at('07:00', day));
    await wakeUp(phone);
  }
  await phone.sees('Your streak is 3 days');
  await phone.waitUntil(at('07:00', 3));
  await phone.tap(SNOOZE);
  await phone.waitUntil(at('07:10', 3));
  await phone.sees('This snooze ends your 3-day streak');
  await inspect(phone, 'ringing-warning');
  await phone.waitUntil(at('07:59', 3));
  await phone.hears('twin_bell');
  await phone.waitUntil(at('08:00', 3));
  await phone.isSilent();
  await phone.tap(/^Stats/);
  await expect(phone.role('group', 'Current streak: 0 days')).toBeVisible();
  await expect(phone.role('group', 'Longest streak: 3 days')).toBeVisible();
});

test('a snooze comes back five times, and then is no longer offered', async ({ phone }) => {
  await setAlarm(phone);
  for (const time of ['07:00', '07:06', '07:12', '07:18', '07:24']) {
    await phone.waitUntil(at(time));
    await phone.hears('twin_bell');
    await phone.tap(SNOOZE);
    await phone.isSilent();
  }
  await phone.waitUntil(at('07:30'));
  await phone.sees('No snoozes are left');
  await expect(phone.button(SNOOZE)).toBeHidden();
});

test('overlapping alarms share one sound and each need their challenge', async ({ phone }) => {
  await setAlarm(phone);
  await setAlarm(phone, '07:01', () => phone.tap('Off', 'radio'));
  await phone.waitUntil(at('07:00'));
  await phone.sees('Another alarm rings at 07:01');
  await phone.waitUntil(at('07:02'));
  await phone.sees('1 more alarm after this');
  await phone.tap('Dismiss');
  await solve(phone);
  await expect(phone.button('Dismiss')).toBeVisible();
  await expect(phone.button(SNOOZE)).toBeHidden();
  await phone.hears('twin_bell');
  await wakeUp(phone);
  await phone.isSilent();
});

test('it opens and rings while Firebase is down, hanging or answering 503', async ({ phone }) => {
  await setAlarm(phone);
  const faults = [
    (route) => route.abort(),
    () => {},
    (route) => route.fulfill({ status: 503, json: { error: { message: 'UNAVAILABLE' } } }),
  ];
  for (const [day, fault] of faults.entries()) {
    await phone.context.route((url) => url.origin !== APP_URL, fault);
    await phone.restart(at('07:10', day));
    await phone.hears('twin_bell');
    await wakeUp(phone);
  }
  await phone.sees('Your streak is 3 days');
});

test('damaged storage is reported and set aside, and the good alarm rings', async ({ phone }) => {
  await setAlarm(phone);
  await setAlarm(phone, '09:00');
  await phone.hasSynced();
  await phone.page.goto(`${APP_URL}/metadata.json`);
  const damaged = await phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/state'));
    localStorage[key] = localStorage[key].slice(0, localStorage[key].indexOf('09:00'));
    return localStorage[key];
  });
  await phone.restart(at('07:05'));
  await wakeUp(phone);
  await phone.sees("Some saved data couldn't be read");
  await inspect(phone, 'damage');
  await expect(phone.role('switch', '09:00 alarm')).toBeChecked();
  expect(await phone.page.evaluate(() => Object.values(localStorage))).toContain(damaged);
});

test('a screen that crashes while ringing keeps the sound and still offers the challenge', async ({
  phone,
}) => {
  await setAlarm(phone);
  await phone.waitUntil(at('07:00'));
  await phone.hears('twin_bell');
  const report = phone.page.waitForRequest(
    (it) => it.url().endsWith('/reportCrash') && it.method() === 'POST',
  );
  await phone.page.evaluate(() => {
    window.session().history.index.setState({ summaries: [null] });
  });
  await phone.sees('The alarm screen ran into a problem');
  await inspect(phone, 'rescue');
  expect(Object.keys((await report).postDataJSON()).sort()).toEqual([
    'appVersion',
    'frames',
    'name',
    'platform',
  ]);
  for (let solved = 0; solved < 2; solved++) {
    await phone.hears('twin_bell');
    await phone.fill('Answer', String(workOut(await phone.role('heading').innerText())));
    await phone.tap('Check answer');
  }
  await phone.isSilent();
  await phone.sees('Your alarms are safe');
  await inspect(phone, 'crash');
});
