import { Timestamp } from 'firebase-admin/firestore';
import { db, newPerson, outcome } from './backend';
import { EVENING_BEFORE, sharedAlarm } from './samples';

const getUp = { challengeType: 'getup', wakeCodeValue: '036000291452', wakeCodeName: 'Soap' };
const edited = (alarm, change) => ({ ...alarm, ...change, updatedAt: alarm.updatedAt + 1 });
let ada;

const refusedOf = async (...alarms) => (await ada.sync({ alarms })).refusedIds;
const alarmsAt = (...times) => times.map((time) => sharedAlarm(ada.id, { time }));
const publishedTimes = async () => (await ada.status()).schedule.map(({ time }) => time).sort();

beforeEach(async () => {
  ada = await newPerson();
});

test('the later edit wins, in whichever order two phones sync', async () => {
  const alarm = sharedAlarm(ada.id);
  const later = edited(alarm, { time: '08:15' });
  for (const version of [alarm, later, alarm]) expect(await refusedOf(version)).toEqual([]);
  expect(await ada.list('alarms')).toEqual([{ ...later, syncedAt: expect.any(Timestamp) }]);
  expect(await publishedTimes()).toEqual(['08:15']);
});

test('a deletion stays deleted, also when it arrives before its alarm', async () => {
  const alarms = alarmsAt('06:00', '07:00');
  await ada.sync({ alarms: [alarms[0]] });
  await ada.sync({ deletions: alarms.map(({ id }) => ({ id, deletedAt: EVENING_BEFORE })) });
  expect(await refusedOf(...alarms.map((alarm) => edited(alarm)))).toEqual([]);
  expect((await ada.list('alarms')).map((it) => Object.keys(it).sort())).toEqual(
    Array(2).fill(['deletedAt', 'id', 'syncedAt']),
  );
  expect(await publishedTimes()).toEqual([]);
});

test('a free account stores no third alarm, on or off, until it deletes one', async () => {
  const [first, second, third] = alarmsAt('06:00', '07:00', '08:00');
  expect(await refusedOf(first, { ...second, enabled: false }, third)).toEqual([third.id]);
  expect(await refusedOf({ ...third, enabled: false })).toEqual([third.id]);
  await ada.sync({ alarms: [third], deletions: [{ id: first.id, deletedAt: EVENING_BEFORE }] });
  expect(await publishedTimes()).toEqual(['08:00']);
});

test('simultaneous syncs cannot pass the free limit', async () => {
  const refused = await Promise.all(alarmsAt('06:00', '07:00', '08:00').map((it) => refusedOf(it)));
  expect(refused.flat()).toHaveLength(1);
  expect(await ada.list('alarms')).toHaveLength(2);
});

test.each([getUp, { challengeType: 'partner' }])(
  'a free account stores no $challengeType challenge, new or by an edit',
  async (challenge) => {
    const alarm = sharedAlarm(ada.id);
    expect(await refusedOf({ ...alarm, ...challenge })).toEqual([alarm.id]);
    expect(await refusedOf(alarm, edited(alarm, challenge))).toEqual([alarm.id]);
    expect(await ada.list('alarms')).toMatchObject([{ challengeType: 'math' }]);
  },
);

test("another account's alarm is refused", async () => {
  const alarm = sharedAlarm('stranger');
  expect(await refusedOf(alarm)).toEqual([alarm.id]);
});

test('after a lapse, alarms stay and can be edited or swapped, but nothing is added', async () => {
  const [six, seven, eight] = alarmsAt('06:00', '07:00', '08:00').map((it) => ({
    ...it,
    ...getUp,
  }));
  await ada.buy('pro.monthly');
  await ada.sync({ alarms: [eight, seven, six] });
  expect(await publishedTimes()).toEqual(['06:00', '07:00', '08:00']);

  await ada.tellStore('lapse');
  expect(await publishedTimes()).toEqual(['06:00', '07:00']);
  const eightOff = edited(eight, { enabled: false });
  const eightOn = edited(eightOff, { enabled: true });
  expect(await refusedOf(edited(six, { time: '06:30' }), eightOff)).toEqual([]);
  expect(await refusedOf(eightOn, edited(seven, { challengeType: 'partner' }))).toEqual([
    eight.id,
    seven.id,
  ]);
  expect(await refusedOf(eightOn, edited(seven, { enabled: false }))).toEqual([]);
  expect(await publishedTimes()).toEqual(['06:30', '08:00']);
});

test('only shared alarms are published, without label, code or price', async () => {
  await ada.buy('pro.lifetime');
  const hidden = sharedAlarm(ada.id, { time: '05:00', shareWithPartner: false });
  await ada.sync({ alarms: [sharedAlarm(ada.id, getUp), hidden] });
  expect(await publishedTimes()).toEqual(['07:00']);
  expect(JSON.stringify(await ada.status())).not.toMatch(/the pills|036000291452|"Soap"|"t099"/);
});

test('signing out withdraws the schedule until the next sync', async () => {
  await ada.sync({ alarms: alarmsAt('07:00') });
  await ada.sync({ signedOutAt: EVENING_BEFORE });
  await ada.buy('pro.lifetime');
  expect(await ada.status()).toMatchObject({ signedOut: true, isPro: true, schedule: [] });
  await ada.sync();
  expect(await publishedTimes()).toEqual(['07:00']);
});

test('an empty sync publishes the name, zone and mute, but nothing unusable', async () => {
  const profile = db.doc(`users/${ada.id}`);
  await profile.update({ displayName: ' Ada\n\u202eL ', nudgesMuted: true });
  await ada.sync({ timeZone: 'Asia/Kathmandu' });
  const published = {
    displayName: 'Ada L',
    timeZone: 'Asia/Kathmandu',
    utcOffsetMinutes: 345,
    nudgesMuted: true,
  };
  expect(await ada.status()).toMatchObject(published);
  expect((await ada.profile()).timeZone).toBe('Asia/Kathmandu');

  await profile.update({ displayName: ' ', timeZone: 'Mars/Base' });
  expect(await outcome(ada.sync({ timeZone: 'Mars/Base' }))).toBe('bad-request');
  await ada.buy('pro.lifetime');
  expect(await ada.status()).toMatchObject({ ...published, isPro: true });
});
