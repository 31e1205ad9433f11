import { setDisplayName } from '@/flows/account/preferences';
import { EVERY_DAY, SEVEN } from '../support/records';
import { bedtime, openAt, resultsOf, ringing, solve, streakOf } from '../support/sleeper';
import { DAY, HOUR, MINUTE } from '../support/wallClock';

describe('travel', () => {
  test('07:00 set in Berlin rings at 07:00 in London', async () => {
    const { phone } = await bedtime();
    await phone.adjust({ zone: 'Europe/London' });
    await openAt(phone, '2027-06-07 07:00');
    expect(phone.heard[0].at).toBe(Date.parse('2027-06-07T06:00Z'));
  });

  test('a repeated Monday whose 07:00 passes on the second flight is no miss', async () => {
    const { world, phone } = await bedtime({ zone: 'Pacific/Auckland' });
    await openAt(phone, '2027-06-07 07:00');
    await solve(phone);
    await phone.adjust({ zone: 'Europe/Berlin' });
    phone.kill();
    await world.pass(19 * HOUR);
    await phone.adjust({ zone: 'America/New_York' });
    expect(await resultsOf(phone)).toEqual(['06-07 awake']);
  });

  test('a Monday that the date line repeats rings again', async () => {
    const { phone } = await bedtime({ zone: 'Pacific/Auckland' });
    for (const zone of ['Pacific/Auckland', 'Pacific/Honolulu']) {
      await phone.adjust({ zone });
      await openAt(phone, '2027-06-07 07:00');
      await solve(phone);
    }
    expect(await resultsOf(phone)).toEqual(['06-07 awake', '06-07 awake']);
  });

  test.each([
    ['Europe/Helsinki', true],
    ['Asia/Dubai', false],
  ])('a jump from 06:30 to %s rings at once: %s, and is no miss', async (zone, rings) => {
    const { phone } = await bedtime({ at: '2027-06-07 06:30' });
    await phone.adjust({ zone });
    expect([phone.isSounding, await resultsOf(phone)]).toEqual([rings, []]);
  });

  test.each([[[]], [EVERY_DAY]])(
    "tomorrow's alarm on days %j survives a flight west",
    async (repeatDays) => {
      const { world, phone } = await bedtime({ at: '2027-06-07 09:00', alarms: [{ repeatDays }] });
      phone.kill();
      await world.pass(9 * HOUR);
      await phone.adjust({ zone: 'America/New_York' });
      await openAt(phone, '2027-06-08 07:00');
      expect([phone.isSounding, await resultsOf(phone)]).toEqual([true, []]);
    },
  );
});

describe('a wrong clock', () => {
  test('three days ahead and back, those mornings ring and the streak is intact', async () => {
    const { world, phone } = await ringing();
    await solve(phone);
    await phone.adjust({ clockError: 3 * DAY + 5 * HOUR });
    expect(streakOf(phone)).toBe(0);
    await phone.adjust({ clockError: 0 });
    expect(
      world
        .account()
        .feeds.wakeEvents.all()
        .filter((it) => !it.withdrawn),
    ).toHaveLength(1);
    for (const days of [1, 2, 3]) {
      await openAt(phone, SEVEN + days * DAY);
      await solve(phone);
    }
    expect(streakOf(phone)).toBe(4);
  });

  test.each([[[]], [EVERY_DAY]])(
    'is no way out of a ringing alarm on days %j',
    async (repeatDays) => {
      const { phone } = await ringing({ alarms: [{ repeatDays }] });
      await phone.adjust({ clockError: 2 * HOUR });
      await phone.adjust({ clockError: 0 });
      expect([phone.isSounding, await resultsOf(phone)]).toEqual([true, []]);
    },
  );

  test.each([[[]], [EVERY_DAY]])(
    'a ring that it starts on days %j does not use up the morning',
    async (repeatDays) => {
      const { phone } = await bedtime({ alarms: [{ repeatDays }] });
      await phone.adjust({ clockError: 9 * HOUR + MINUTE });
      await phone.adjust({ clockError: 0 });
      await openAt(phone, '2027-06-06 23:30');
      expect(await resultsOf(phone)).toEqual([]);
      await openAt(phone, SEVEN);
      expect(phone.isSounding).toBe(true);
    },
  );

  test('does not make the app forget a morning that is already solved', async () => {
    const { phone } = await ringing();
    await solve(phone);
    await phone.adjust({ clockError: 7 * DAY + 5 * HOUR });
    await phone.adjust({ clockError: 0 });
    await phone.adjust({ zone: 'America/New_York' });
    await openAt(phone, '2027-06-07 07:00');
    expect(phone.isSounding).toBe(false);
  });

  test('reset into the past, it neither drops a real miss nor invents one', async () => {
    const { phone } = await bedtime();
    await openAt(phone, '2027-06-07 12:00');
    setDisplayName(phone.session, 'Ada');
    await phone.adjust({ clockError: -9000 * DAY });
    await phone.adjust({ clockError: 0 });
    expect(await resultsOf(phone)).toEqual(['06-07 missed']);
  });

  test('years ahead and back, it leaves no miss behind', async () => {
    const { phone } = await bedtime({
      alarms: [{}, { time: '09:00', repeatDays: [] }, { time: '10:00' }],
      profile: { proStatus: 'lifetime' },
    });
    await phone.setOnline(false);
    await phone.adjust({ clockError: 3650 * DAY });
    await phone.adjust({ clockError: 0 });
    expect(await resultsOf(phone)).toEqual([]);
    expect(phone.state.alarms.map(({ enabled }) => enabled)).toEqual([true, true, true]);
  });
});
