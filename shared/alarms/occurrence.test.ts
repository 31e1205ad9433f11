import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { nextOccurrence } from '..';
import { anAlarm, EVERY_DAY, SEVEN } from '../../test/support/records';
import { DAY, HOUR, local, passings, ZONES } from '../../test/support/wallClock';
import { isPending, nextPending, occurrenceAfter, wakeEventId } from './occurrence';

const CLOCK_CHANGES = ['03-14', '03-28', '04-04', '09-05', '09-26', '10-03', '10-31', '11-07'];
const questions = fc.record({
  time: fc.constantFrom('00:00', '00:30', '01:30', '02:00', '02:15', '03:00', '07:00', '23:30'),
  repeatDays: fc.oneof(fc.constant([]), fc.subarray(EVERY_DAY)),
  after: fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -300, max: 100 }), fc.nat(1))
    .map(([date, quarters, ms]) => Date.parse(`2027-${date}`) + (quarters * HOUR) / 4 - ms),
  zone: fc.constantFrom(...ZONES),
});
const byIntl = ({ time, repeatDays, after, zone }) =>
  passings(time, repeatDays, [after, after + 9 * DAY], zone)[0].at;

describe('nextOccurrence', () => {
  test.each([
    ['07:00', '2027-03-27T22:00Z', 'Europe/Berlin', '2027-03-28T05:00Z'],
    ['02:30', '2027-03-27T22:00Z', 'Europe/Berlin', '2027-03-28T01:30Z'],
    ['07:00', '2027-10-30T22:00Z', 'Europe/Berlin', '2027-10-31T06:00Z'],
    ['02:30', '2027-10-30T22:00Z', 'Europe/Berlin', '2027-10-31T00:30Z'],
    ['02:30', '2027-10-31T00:30Z', 'Europe/Berlin', '2027-11-01T01:30Z'],
    ['07:00', '2027-06-06T22:00Z', 'Europe/London', '2027-06-07T06:00Z'],
    ['23:30', '2027-03-28T01:10Z', 'America/Nuuk', '2027-03-28T01:30Z'],
  ])('puts %s after %s in %s at %s', (time, after, zone, expected) => {
    const at = nextOccurrence({ time, repeatDays: [] }, Date.parse(after), zone);
    expect(at).toBe(Date.parse(expected));
  });

  test('agrees with Intl around every kind of clock change', () => {
    const agrees = (it) => expect(nextOccurrence(it, it.after, it.zone)).toBe(byIntl(it));
    fc.assert(fc.property(questions, agrees), { seed: 1, numRuns: 3000 });
  });

  test('gives the same answers whatever zone the host is in', () => {
    const asked = fc.sample(questions, { seed: 2, numRuns: 1000 });
    const contents = `import { nextOccurrence } from './occurrence';
      const answers = ${JSON.stringify(asked)}.map((it) => nextOccurrence(it, it.after, it.zone));
      console.log(JSON.stringify(answers));`;
    const stdin = { contents, resolveDir: __dirname };
    const { outputFiles } = buildSync({ stdin, bundle: true, platform: 'node', write: false });
    for (const TZ of ['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Pacific/Apia']) {
      const output = execFileSync(process.execPath, { input: outputFiles[0].text, env: { TZ } });
      expect(JSON.parse(output)).toEqual(asked.map(byIntl));
    }
  });

  test('refuses repeat days that no week has', () => {
    expect(() => nextOccurrence({ time: '07:00', repeatDays: [7] }, 0, 'UTC')).toThrow(RangeError);
  });
});

describe('an occurrence', () => {
  const mondayIn = (zone) => occurrenceAfter(anAlarm(), local('2027-06-07 06:00', zone), zone);

  test('has one id in every zone, and does not ring again after a short move west', () => {
    const [berlin, newYork] = ['Europe/Berlin', 'America/New_York'].map(mondayIn);
    expect(wakeEventId(newYork, [])).toBe(wakeEventId(berlin, []));
    expect(isPending(anAlarm(), newYork, [berlin])).toBe(false);
  });

  test('is new, under a new id, each time that the date line repeats its day', () => {
    const laps = ['Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Honolulu'].map(mondayIn);
    expect(laps.every((lap, index) => isPending(anAlarm(), lap, laps.slice(0, index)))).toBe(true);
    expect(new Set(laps.map((lap, index) => wakeEventId(lap, laps.slice(0, index)))).size).toBe(3);
  });

  test('is passed over when skipped', () => {
    const alarm = anAlarm({ skippedDate: '2027-06-07' });
    expect(nextPending(alarm, SEVEN - 1, 'Europe/Berlin', []).scheduledAt).toBe(SEVEN + DAY);
  });
});
