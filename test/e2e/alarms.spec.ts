import { at } from '../../dev/driver/phone';
import { setAlarm, solve, wakeUp } from '../../dev/driver/steps';
import { expect, test } from './support/test';

const weeklyTriggers = async (phone) =>
  Object.values((await phone.tray()).pending)
    .filter(({ trigger }) => trigger.type === 'weekly')
    .map(({ trigger }) => `${trigger.weekday} ${trigger.hour}:${trigger.minute}`)
    .sort();

test('acceptance 1: a third alarm on the free plan opens the upsell', async ({ phone }) => {
  await setAlarm(phone);
  await setAlarm(phone, '08:00');
  await phone.tap('Add alarm');
  await phone.sees('The free plan holds 2 alarms');
  await phone.tap('Close');
  await expect(phone.role('switch')).toHaveCount(2);

  await phone.tap('07:00 alarm', 'switch');
  await phone.tap('08:00 alarm', 'switch');
  await phone.sees('Nothing is set to ring');
  await expect(phone.role('switch')).toHaveCount(2);
  await phone.tap('Add alarm');
  await phone.sees('The free plan holds 2 alarms');
});

test('acceptance 11: denied notifications show a banner that links to settings', async ({
  newPhone,
}) => {
  const phone = await newPhone({ name: 'Ada', standIns: { notifications: 'denied' } });
  await phone.sees("Your alarms can't ring");
  await phone.tap('Open settings', 'link');
  expect((await phone.tray()).settingsVisits).toBe(1);
  await setAlarm(phone);
  await phone.sees(/^Can't ring$/);
});

test('the editor takes noon, midnight and typed digits, and arms just what is saved', async ({
  newPhone,
}) => {
  const phone = await newPhone({ name: 'Ada', locale: 'en-US' });
  await setAlarm(phone, '12:30', async () => {
    for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Friday'])
      await phone.tap(day, 'checkbox');
    await phone.fill('Label', '  <b>Gym</b>\u00A0 day ');
  });
  await phone.sees('<b>Gym</b> day');
  await expect.poll(() => weeklyTriggers(phone)).toEqual(['5 0:30']);

  await phone.tap(/^Edit 12:30\sAM/);
  await phone.tap('PM', 'radio');
  await phone.fill('Minute', '75');
  await phone.tap('Save');
  await phone.sees('That is not a time');
  await phone.fill('Minute', '４５');
  await phone.tap('Minute later');
  await phone.tap('Save');
  await expect.poll(() => weeklyTriggers(phone)).toEqual(['5 12:46']);

  await phone.tap(/^Edit 12:46\sPM/);
  await phone.tap('Delete alarm');
  await phone.tap('Delete');
  await phone.sees('No alarms yet');
  await expect.poll(async () => (await phone.tray()).pending).toEqual({});
});

test('unsaved work survives an alarm, and is discarded only after a question', async ({
  phone,
}) => {
  await setAlarm(phone);
  await phone.tap('Add alarm');
  await phone.fill('Label', 'Half typed');
  const { x, y } = await phone.button('Minute earlier').boundingBox();
  await phone.page.mouse.move(x + 20, y + 20);
  await phone.page.mouse.down();
  await phone.page.mouse.move(x + 20, y - 80, { steps: 10 });
  await phone.page.mouse.up();
  await expect(phone.role('textbox', 'Minute')).toHaveValue(/0[1-8]/);

  await phone.waitUntil(at('07:00'));
  await phone.tap('Dismiss');
  await solve(phone);
  await expect(phone.role('textbox', 'Label')).toHaveValue('Half typed');
  await phone.tap('Cancel');
  await phone.tap('Keep editing');
  await phone.tap('Cancel');
  await phone.tap('Discard');
  await expect(phone.role('switch')).toHaveCount(1);
});

test('skipping and waking early each pass over one morning only', async ({ phone }) => {
  await setAlarm(phone);
  await phone.tap('Skip next');
  await phone.tap('Undo skip');
  await phone.tap("I'm already up");
  await phone.isSilent();
  await solve(phone);
  await phone.sees('Your streak is 1 day');
  await phone.tap('Skip next');
  await phone.sees('Skipping: Tomorrow');

  await phone.waitUntil(at('07:01', 1));
  await phone.sees('in 23 h 59 min');
  await phone.isSilent();
  await phone.waitUntil(at('07:00', 2));
  await wakeUp(phone);
  await phone.sees('Your streak is 2 days');
});

test('test rings and practice record nothing, and a real alarm takes over', async ({ phone }) => {
  await setAlarm(phone, '07:30', async () => {
    await phone.tap(/^Challenge/);
    await phone.tap(/^Get-up/, 'radio');
    await phone.sees('Get-up and partner challenges come with Pro');
    await phone.tap('Close');
    await phone.tap(/^Easy/, 'radio');
    await phone.tap('Try it');
    await solve(phone, 1);
    await phone.tap('Back');
  });
  await phone.tap(/^Will it ring/);
  await phone.tap(/^Test in 30 seconds/);
  await phone.sees('Lock your phone now');
  await phone.waitUntil(at('07:01'));
  await phone.hears('twin_bell');
  await expect(phone.button('End test')).toBeVisible();
  expect((await phone.stored()).ended).toEqual([]);

  await phone.waitUntil(at('07:30'));
  await expect(phone.button('End test')).toBeHidden();
  await phone.hears('twin_bell');
});

test('sounds preview one at a time, and a surprise rings as its notification does', async ({
  phone,
}) => {
  await setAlarm(phone, '07:00', async () => {
    await phone.tap(/^Sound/);
    await phone.tap('Preview Music Box');
    await phone.hears('music_box');
    await phone.tap('Preview Dawn Chorus');
    await phone.hears('dawn_chorus');
    await phone.tap(/^Surprise me/, 'radio');
    await phone.tap('Back');
    await phone.isSilent();
  });
  await expect.poll(() => weeklyTriggers(phone)).toHaveLength(5);
  const weekly = Object.values((await phone.tray()).pending).filter((it) => it.trigger.weekday);
  expect(new Set(weekly.map(({ content }) => content.sound)).size).toBe(5);
  await phone.waitUntil(at('07:00'));
  await phone.hears(
    weekly.find((it) => it.trigger.weekday === 2).content.sound.replace('.wav', ''),
  );
});

test('a new alarm takes the default sound from Settings', async ({ phone }) => {
  await phone.tap('Settings');
  await phone.tap(/^Default sound/);
  await phone.tap(/^Heavy Sleeper/, 'radio');
  await phone.tap('Back');
  await phone.tap('Back');
  await setAlarm(phone);
  await phone.tap(/^More for/);
  await phone.tap(/^Test ring/);
  await phone.hears('heavy_sleeper');
  await phone.tap('End test');
  await phone.isSilent();
});

test('months away fill in as misses, and Activity scrolls back through them all', async ({
  phone,
}) => {
  await setAlarm(phone);
  await phone.restart(at('12:00', 95));
  await phone.tap('Activity', 'tab');
  await phone.text('never stopped').first().hover();
  expect(await phone.role('article').count()).toBeLessThan(30);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.role('heading', 'Mon 7 Jun')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100], timeout: 60_000 });
});
