import { couple, inKolkata } from './support/couple';
import { NUDGE, SNOOZE, solve, wakeUp } from '../../dev/driver/steps';
import { expect, test } from './support/test';

for (const push of ['inbox', 'fake']) {
  test(`acceptance 8: a nudge arrives by the ${push} push, and a second must wait`, async ({
    newPhone,
  }) => {
    const { sleeper, watcher, bothReach } = await couple(newPhone, { push });
    await bothReach('07:00');
    await sleeper.tap(SNOOZE);
    await watcher.sees('Snoozing ×1');
    await watcher.tap(NUDGE);
    await sleeper.hears('nudge');
    await sleeper.sees('Ada nudged you');
    expect((await sleeper.tray()).shown).toMatchObject([
      { content: { title: 'Ada', sound: 'nudge.wav' } },
    ]);
    await watcher.sees('Delivered');
    await watcher.tap(NUDGE);
    await watcher.sees('One nudge every 2 minutes');
    await sleeper.sees(/Rings in [345]:/);

    await bothReach('07:03');
    await sleeper.tap("I'm up");
    await solve(sleeper);
    await watcher.sees(/Up [34] min later/);
    await sleeper.goOffline();
    await sleeper.tap('Activity', 'tab');
    await expect(sleeper.text('From Ada at 07:00')).toHaveCount(1);
  });
}

test('a refused push is not counted, and a good one leaves the challenge as it was', async ({
  newPhone,
}) => {
  const { sleeper, watcher, bothReach } = await couple(newPhone);
  await bothReach('07:00');
  await sleeper.tap('Dismiss');
  await sleeper.tap('4');
  await watcher.tap('Alarms', 'tab');
  await watcher.standIns({ push: 'refuse' });
  await watcher.tap(NUDGE);
  await watcher.sees("it doesn't count");
  await watcher.standIns({ push: 'inbox' });
  await watcher.tap('Nudge 10 left');
  await sleeper.sees('Ada nudged you');
  await sleeper.sees('= 4');
  expect(await sleeper.sounds()).toContain('twin_bell');
});

test('a nudge to a closed app reads Sent, and Delivered once it opens', async ({ newPhone }) => {
  const { sleeper, watcher } = await couple(newPhone);
  await sleeper.page.close();
  await watcher.waitUntil(inKolkata('07:02'));
  await watcher.tap(NUDGE);
  await watcher.sees(/^Sent$/);
  await sleeper.restart(inKolkata('07:03'));
  await sleeper.sees('Ada nudged you');
  await watcher.sees('Delivered');

  await sleeper.tap(SNOOZE);
  await sleeper.tap('Partner', 'tab');
  await sleeper.tap('Mute nudges', 'switch');
  await expect(watcher.button('Nudge Ravi has muted nudges')).toBeDisabled();
});

test('a check-in reminder is armed ahead, and withdrawn when the partner is up', async ({
  newPhone,
}) => {
  const { sleeper, watcher, bothReach } = await couple(newPhone, { notifications: 'granted' });
  const reminders = async () =>
    Object.values((await watcher.tray()).pending).map((it) => it.trigger.date);
  expect(await reminders()).toEqual([]);
  await watcher.tap(/^Check-in reminder/);
  await watcher.tap(/^Tell me if Ravi/, 'switch');
  await expect.poll(reminders).toContain(inKolkata('07:15'));
  await bothReach('07:01');
  await wakeUp(sleeper);
  await expect.poll(reminders).not.toContain(inKolkata('07:15'));
  expect(await reminders()).toContain(inKolkata('07:15', 1));
});
