import { isDeepStrictEqual } from 'node:util';
import type { Credit, SnoozeCharge } from '@shared/model/money';
import type { Outcome, WakeEvent } from '@shared/model/wakeEvent';
import { historyOf } from '../support/sleeper';
import { dateOf } from '../support/wallClock';
import { check, type INVARIANTS, type Morning } from './oracle';
import type { Run } from './run';

const nameOf = (it: Outcome) => `${it.alarmId} ${it.localDate} ${it.time} ${it.scheduledAt}`;
const expectedName = ({ alarm, day, at }: Morning) =>
  `${alarm.id} ${dateOf(day)} ${alarm.time} ${at}`;

function checkSame(
  invariant: keyof typeof INVARIANTS,
  what: string,
  found: string[],
  expected: string[],
) {
  if (isDeepStrictEqual(found.sort(), expected.sort())) return;
  check(false, invariant, `${found.length} ${what} for ${expected.length} expected`, {
    missing: expected.filter((it) => !found.includes(it)),
    extra: found.filter((it) => !expected.includes(it)),
  });
}

interface Books {
  events: WakeEvent[];
  charges: SnoozeCharge[];
  credits: Credit[];
}

function auditBooks({ oracle, phone }: Run, where: string, { events, charges, credits }: Books) {
  const due = new Map(oracle.mornings.map((morning) => [expectedName(morning), morning]));
  for (const event of events) {
    const morning = due.get(nameOf(event));
    check(morning, 'rings', `an event ${where} that was never due`, event);
    check(event.status !== 'awake' || morning.solvedAt, 'challenge', `awake ${where}`, event);
  }
  checkSame(
    'records',
    `events ${where}`,
    events.map((it) => `${nameOf(it)} ${it.status} ${it.dismissedAt} ×${it.snoozeCount}`),
    [...due].map(
      ([name, it]) => `${name} ${it.solvedAt ? 'awake' : 'missed'} ${it.solvedAt} ×${it.snoozes}`,
    ),
  );
  checkSame(
    'money',
    `charges and credits ${where}`,
    [...charges, ...credits.filter((it) => it.spentAt === null)].map((it) => it.storeTransactionId),
    phone.appStore.confirmed.map(({ receipt }) => receipt.transactionId),
  );
  const byId = new Map(events.map((event) => [event.id, event]));
  checkSame(
    'money',
    `paid snoozes ${where}`,
    charges.map((it) => `${nameOf(byId.get(it.wakeEventId)!)} ${it.priceTier} ${it.snoozeNumber}`),
    [...due].flatMap(([name, { alarm, snoozes }]) => {
      const length = alarm.snoozeMode === 'paid' ? snoozes : 0;
      return Array.from({ length }, (_, index) => `${name} ${alarm.snoozePriceTier} ${index + 1}`);
    }),
  );
}

/** A ring is reported only if the app ran during it, which a snooze proves that it did. */
function statusPattern({ snoozes, solvedAt, ringsFrom, wokeEarly }: Morning): string[] {
  let before = '';
  for (let taken = 0; taken < snoozes; taken++) before += `ringing${taken} snoozing${taken + 1} `;
  const end = `${solvedAt ? 'awake' : 'missed'}${snoozes}`;
  const [quiet, rung] = [before + end, `${before}ringing${snoozes} ${end}`];
  if (!solvedAt) return [quiet, rung];
  return [wokeEarly || solvedAt < ringsFrom ? quiet : rung];
}

function auditStatuses({ oracle, phone }: Run) {
  // A batch whose reply was lost comes again, so only each status's first arrival counts.
  const arrivals = new Map<string, Set<string>>();
  let latest = 0;
  for (const report of phone.world.account().reports) {
    const name = nameOf(report);
    const seen = arrivals.get(name) ?? new Set();
    const status = report.status + report.snoozeCount;
    if (!seen.has(status) && report.status !== 'missed') {
      check(report.observedAt >= latest, 'records', 'a status overtook an earlier one', report);
      latest = report.observedAt;
    }
    arrivals.set(name, seen.add(status));
  }
  const shared = oracle.mornings.filter(({ alarm }) => alarm.shareWithPartner);
  check(arrivals.size === shared.length, 'records', 'statuses for other mornings', arrivals.size);
  for (const morning of shared) {
    const told = [...(arrivals.get(expectedName(morning)) ?? [])].join(' ');
    check(statusPattern(morning).includes(told), 'records', `the partner heard "${told}"`, morning);
  }
}

/** Holds what the phone has stored, and what the server was told, against the oracle. */
export async function audit(run: Run) {
  const { phone } = run;
  const { wakeEvents, charges, credits, alarms } = phone.world.account().feeds;
  auditBooks(run, 'on the phone', { ...(await historyOf(phone)), credits: phone.state.credits });
  auditBooks(run, 'in the backup', {
    events: wakeEvents.all().filter(({ withdrawn }) => !withdrawn),
    charges: charges.all(),
    credits: credits.all(),
  });
  auditStatuses(run);

  const { outbox, unfiled, damageNotice } = phone.state;
  const unsaved = phone.state.alarms.find((it) => !isDeepStrictEqual(it, alarms.byId.get(it.id)));
  const faults = phone.faults.map(String).filter((fault) => !fault.includes('The disk is full.'));
  check(!unsaved, 'records', 'an alarm differs from its backup', unsaved);
  check(outbox.length + unfiled.length === 0, 'records', 'still queued', { outbox, unfiled });
  check(!damageNotice && faults.length === 0, 'records', 'the app reported a fault', faults);
  check(phone.appStore.unfinished.length === 0, 'money', 'unfinished', phone.appStore.unfinished);
}
