import { randomUUID } from 'node:crypto';
import { chooseChallenge } from './support/challenges';
import { at } from '../../dev/driver/phone';
import { countOnServer, onServer } from './support/server';
import { setAlarm, buyPro, signIn, SNOOZE, wakeUp } from '../../dev/driver/steps';
import { expect, test } from './support/test';

async function ringWithPaidSnooze(phone) {
  await setAlarm(phone, '07:00', async () => {
    await phone.tap('Paid', 'radio');
    await phone.sees(/A morning can cost at most (US)?\$4\.95/);
  });
  await phone.waitUntil(at('07:00'));
  await phone.hears('twin_bell');
}

test('acceptance 5: a paid snooze is silent for its length and is charged once', async ({
  phone,
}) => {
  await ringWithPaidSnooze(phone);
  await phone.button('Snooze 5 min · $0.99 · 5 left').evaluate((it) => [it.click(), it.click()]);
  await phone.hears('twin_bell');
  await phone.tap('Confirm purchase');
  await phone.isSilent();
  await phone.restart(at('07:04'));
  await phone.sees(/Rings in [01]:/);
  await phone.isSilent();
  await phone.waitUntil(at('07:06'));
  await phone.hears('twin_bell');
  await wakeUp(phone);
  await phone.tap('Activity', 'tab');
  await phone.sees(/1 snooze · (US)?\$0\.99 paid/);
  await phone.hasSynced();
  expect(await countOnServer(phone, 'charges')).toBe(1);
  const [event] = (await onServer(phone, '/wakeEvents')).documents;
  expect(event.fields.paidAmountCents).toEqual({ integerValue: '99' });

  await phone.tap('Stand-ins');
  await phone.tap('Refund last purchase');
  await phone.sees(/0\.99, refunded/);
});

test('acceptance 6: a cancelled, refused or offline purchase leaves it ringing, uncharged', async ({
  phone,
}) => {
  await ringWithPaidSnooze(phone);
  await phone.tap(SNOOZE);
  await phone.tap('Cancel purchase');
  await phone.sees('Purchase cancelled');
  for (const [store, message] of [
    ['refuse', 'The store refused'],
    ['unavailable', "The store isn't available"],
  ]) {
    await phone.standIns({ store });
    await phone.tap(SNOOZE);
    await phone.sees(message);
  }
  await phone.hasSynced();
  await phone.goOffline();
  await phone.tap(SNOOZE);
  await phone.sees('Paid snooze needs a connection');
  await phone.hears('twin_bell');
  expect((await phone.stored()).live).toMatchObject([{ snoozeCount: 0, paidAmountCents: 0 }]);
  expect(await countOnServer(phone, 'charges')).toBe(0);
});

test('acceptance 10: a lifetime purchase is restored on a second phone', async ({ newPhone }) => {
  const standIns = { owner: randomUUID() };
  const [first, second, stranger] = await Promise.all([
    newPhone({ name: 'Ada', standIns }),
    newPhone({ standIns }),
    newPhone({ name: 'Eve', standIns }),
  ]);
  await buyPro(first);
  await signIn(second, first.email);
  await second.tap('Settings');
  await second.tap('Restore purchases');
  await second.sees('Pro is restored');
  expect((await onServer(second)).fields.proStatus).toEqual({ stringValue: 'lifetime' });
  await second.tap('Back');
  await second.tap('Add alarm');
  await chooseChallenge(second, /^Get-up/);
  await expect(second.role('radio', /^Get-up/)).toBeChecked();

  await stranger.tap('Settings');
  await stranger.tap('Restore purchases');
  await stranger.sees('belongs to another Twinbell account');
});

test('a payment that lands after the timeout pays for the next snooze', async ({ phone }) => {
  await ringWithPaidSnooze(phone);
  await phone.tap(SNOOZE);
  await expect(phone.button('Confirm purchase')).toBeVisible();
  await phone.context.clock.fastForward(31_000);
  await phone.sees('The store took too long');
  await phone.tap('Confirm purchase');
  await phone.sees('paid by your credit');
  await phone.hears('twin_bell');
  await phone.tap(SNOOZE);
  await phone.isSilent();
  await phone.hasSynced();
  expect(await countOnServer(phone, 'charges')).toBe(1);
  await phone.waitUntil(at('07:08'));
  await phone.sees('$0.99 · 4 left');
});

test('the monthly cap hides paid Snooze, and cannot be raised mid-alarm', async ({ phone }) => {
  await phone.standIns({ store: 'succeed' });
  await ringWithPaidSnooze(phone);
  await phone.tap(SNOOZE);
  await phone.tap('Settings');
  await phone.tap(/^Monthly snooze cap/);
  await phone.tap(/\$1\.00/, 'radio');
  await phone.tap('No cap', 'radio');
  await phone.sees("The cap can't be raised");
  await phone.waitUntil(at('07:07'));
  await phone.sees("this month's spending cap");
  await expect(phone.button(SNOOZE)).toBeHidden();
});

test('a lapse keeps the two earliest alarms, rings them as math, and allows a swap', async ({
  phone,
}) => {
  await buyPro(phone, 'Monthly');
  await setAlarm(phone, '09:00');
  await setAlarm(phone, '08:00');
  await setAlarm(phone, '07:00', async () => {
    await chooseChallenge(phone, /^Partner/);
    await phone.tap('Back');
  });
  await phone.hasSynced();
  await phone.tap('Stand-ins');
  await phone.tap('Lapse Pro');
  await phone.tap('Stand-ins');
  await phone.sees('Switched off: 09:00');
  await phone.tap('09:00 alarm', 'switch');
  await phone.tap(/^Switch off 08:00/);
  await expect(phone.role('switch', '09:00 alarm')).toBeChecked();
  await expect(phone.role('switch', '08:00 alarm')).not.toBeChecked();
  await phone.waitUntil(at('07:00'));
  await phone.hears('twin_bell');
  await wakeUp(phone);
  const { alarms, ended } = await phone.stored();
  expect(ended).toMatchObject([{ challengeType: 'math' }]);
  expect(alarms.map((alarm) => alarm.challengeType)).toContain('partner');
});
