import { BATCH } from '@shared/limits';
import { statusSnapshotSchema } from '@shared/model/partner';
import { DAY, HOUR } from '@shared/time/units';
import { newCouple, times } from './backend';
import { EVENING_BEFORE, morningWithSnooze, ringingReport, SEVEN, sharedAlarm } from './samples';

let ada, alarm, post;

beforeEach(async () => {
  const couple = await newCouple();
  ada = couple.ada;
  alarm = sharedAlarm(ada.id);
  await ada.sync({ alarms: [alarm] });
  post = (reports) =>
    ada.call('postStatus', { pairingId: couple.pairingId, reports }, { now: SEVEN + HOUR });
});

test('each step of a morning is published with the time at which it was observed', async () => {
  for (const report of morningWithSnooze(ringingReport(alarm))) {
    const { id, status, snoozeCount, observedAt } = report;
    await post([{ ...report, label: 'private' }]);
    const snapshot = await ada.status();
    expect(snapshot).toMatchObject({ wakeEventId: id, status, snoozeCount, updatedAt: observedAt });
    expect(statusSnapshotSchema.parse(snapshot)).toEqual(snapshot);
  }
});

test('a replay never overwrites a newer status', async () => {
  const reports = morningWithSnooze(ringingReport(alarm));
  await post(reports);
  const awake = await ada.status();
  await post(reports.slice(0, 2));
  expect(await ada.status()).toEqual(awake);
});

test('simultaneous posts from several phones are all kept', async () => {
  await Promise.all(times(5, () => post([ringingReport(sharedAlarm(ada.id))])));
  expect((await ada.status()).mornings.filter(({ reported }) => reported)).toHaveLength(5);
});

test('a backlog of 1,000 statuses ends on the newest, in a document that stays small', async () => {
  const backlog = times(250, (day) => ringingReport(alarm, EVENING_BEFORE - day * DAY))
    .reverse()
    .flatMap(morningWithSnooze);
  const newest = backlog.at(-1);
  while (backlog.length > 0) await post(backlog.splice(0, BATCH.statuses));
  expect(await ada.status()).toMatchObject({
    wakeEventId: newest.id,
    mornings: Array(8).fill({ status: 'awake' }),
  });
});
