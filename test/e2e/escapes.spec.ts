import { APP_URL, at } from '../../dev/driver/phone';
import { setAlarm, answer, problemOn, SNOOZE, solve } from '../../dev/driver/steps';
import { expect, test } from './support/test';

/** Preloading makes idle audio elements too, before or after the one that rings. */
const playerOf = ({ page }) =>
  page.evaluateHandle(() => window.audioElements.find((it) => !it.paused));

const WHILE_RINGING = {
  reloading: (phone) => phone.page.reload(),
  'killing the app and opening it later': (phone) => phone.restart(at('07:10')),
  'going back and forward': async (phone) => {
    await phone.page.goBack();
    await phone.page.goForward();
  },
  'following a deep link': (phone) => phone.page.goto(`${APP_URL}/invite/ABC234`),
  'pressing Escape and swiping from the edge': async ({ page }) => {
    await page.keyboard.press('Escape');
    await page.mouse.move(2, 400);
    await page.mouse.down();
    await page.mouse.move(380, 400, { steps: 5 });
    await page.mouse.up();
  },
  'the media pause button': async (phone) => (await playerOf(phone)).evaluate((it) => it.pause()),
  'muting the player and turning it down': async (phone) =>
    (await playerOf(phone)).evaluate((it) => Object.assign(it, { muted: true, volume: 0 })),
  'waiting for the sound to end': async (phone) => {
    const player = await playerOf(phone);
    const nearTheEnd = await player.evaluate((it) => {
      it.currentTime = it.duration - 0.2;
      return it.currentTime;
    });
    expect(nearTheEnd).toBeGreaterThan(20);
    await expect.poll(() => player.evaluate((it) => it.currentTime)).toBeLessThan(20);
  },
  'going offline': (phone) => phone.goOffline(),
  'setting the clock back': (phone) => phone.restart(at('05:00')),
  'revoking notifications': async (phone) => {
    await phone.standIns({ notifications: 'denied' });
    await phone.restart();
  },
  'clearing the Firebase login': async (phone) => {
    await phone.page.evaluate(() =>
      localStorage.removeItem('firebase:authUser:emulator:[DEFAULT]'),
    );
    await phone.restart();
  },
  'opening the challenge, checking nothing and backing out': async (phone) => {
    await phone.tap('Dismiss');
    await phone.tap('Check answer');
    await phone.hears('twin_bell');
    await phone.tap('Back');
  },
};

test.beforeEach(async ({ phone }) => {
  await setAlarm(phone);
  await phone.waitUntil(at('07:00'));
  await phone.hears('twin_bell');
});

for (const [name, attempt] of Object.entries(WHILE_RINGING)) {
  test(`escape: ${name}`, async ({ phone }) => {
    await attempt(phone);
    await expect(phone.button('Dismiss')).toBeVisible();
    await phone.hears('twin_bell');
    await expect(phone.role('tab')).toHaveCount(0);
  });
}

test('escape: restarting for an easier problem', async ({ phone }) => {
  await phone.tap('Dismiss');
  await answer(phone);
  const problem = await problemOn(phone);
  await phone.restart();
  expect(await problemOn(phone)).toBe(problem);
  await phone.sees('1 more to go');
  await phone.hears('twin_bell');
});

test('escape: switching off, editing or skipping the alarm during a snooze', async ({ phone }) => {
  await phone.tap(SNOOZE);
  const { alarms } = await phone.stored();
  await phone.tap('07:00 alarm', 'switch');
  await phone.sees('This alarm is under way');
  await phone.tap(/^Edit 07:00/);
  await phone.tap(/^More for/);
  await phone.tap(/^Skip next/);
  expect((await phone.stored()).alarms).toEqual(alarms);
  await phone.waitUntil(at('07:06'));
  await phone.hears('twin_bell');
});

test('escape: signing out or deleting the account during a snooze', async ({ phone }) => {
  await phone.tap(SNOOZE);
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await expect(phone.role('math')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Delete account');
  await solve(phone);
  await phone.sees(/You're up at 07:00/);
  await phone.waitUntil(at('07:06'));
  await phone.sees('in 23 h 54 min');
  await phone.isSilent();
});
