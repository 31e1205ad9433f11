import { createStore, type StoreApi } from 'zustand/vanilla';
import { fileRecords, type HistoryRecord, type MonthRecords } from '@shared/history/month';
import { monthSummarySchema, summarizeMonth, type MonthSummary } from '@shared/history/summary';
import { upsert } from '@shared/lists';
import { snoozeChargeSchema } from '@shared/model/money';
import { nudgeSchema } from '@shared/model/partner';
import { wakeEventSchema } from '@shared/model/wakeEvent';
import { monthOfDate } from '@shared/time/zone';
import type { KeyValueStorage } from '@/services/device';
import { accountPrefix } from './keys';
import { many } from './recordFile';
import { openStoredState, type StoredState } from './storedState';

const monthLayout = {
  events: many(wakeEventSchema),
  charges: many(snoozeChargeSchema),
  nudges: many(nudgeSchema),
};

/** One stored value for each month, so that ten years cost no more to open or add to than one. */
export interface HistoryStore {
  /** A summary for every month that has records, oldest first. */
  index: StoreApi<{ summaries: MonthSummary[] }>;
  /** The months opened so far, by `YYYY-MM`. */
  months: StoreApi<Record<string, MonthRecords>>;
  openMonth(month: string): Promise<unknown>;
  file(records: readonly HistoryRecord[]): Promise<void>;
  /** Rebuilds the summaries from the months, if they could not be read. */
  repair(): Promise<void>;
}

export async function openHistoryStore(
  storage: KeyValueStorage,
  userId: string,
  onDamage: () => void,
): Promise<HistoryStore> {
  const prefix = `${accountPrefix(userId)}history/`;
  const index = await openStoredState(storage, `${prefix}index`, {
    summaries: many(monthSummarySchema),
  });
  const months = createStore<Record<string, MonthRecords>>(() => ({}));
  const opened = new Map<string, StoredState<MonthRecords>>();
  let indexIsWhole = !index.wasDamaged;

  async function openMonth(month: string) {
    const stored =
      opened.get(month) ?? (await openStoredState(storage, prefix + month, monthLayout));
    const openedMeanwhile = opened.get(month);
    if (openedMeanwhile) return openedMeanwhile;
    opened.set(month, stored);
    months.setState({ [month]: stored.getState() });
    if (stored.wasDamaged) onDamage();
    return stored;
  }

  async function storedMonths(): Promise<string[]> {
    return (await storage.getAllKeys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .filter((name) => /^\d{4}-\d\d$/.test(name));
  }

  async function file(arrived: readonly HistoryRecord[]) {
    // A damaged index is written only once it covers every month again.
    const unsummarized = indexIsWhole ? [] : await storedMonths();
    const byMonth = new Map(unsummarized.map((month): [string, HistoryRecord[]] => [month, []]));
    for (const record of arrived) {
      const month = monthOfDate(record.value.localDate);
      byMonth.set(month, [...(byMonth.get(month) ?? []), record]);
    }
    for (const [month, records] of byMonth) {
      const stored = await openMonth(month);
      stored.setState(fileRecords(stored.getState(), records));
      months.setState({ [month]: stored.getState() });
      const summary = summarizeMonth(month, stored.getState());
      const summaries = upsert(index.getState().summaries, [summary]);
      index.setState({ summaries: summaries.sort((a, b) => (a.id < b.id ? -1 : 1)) });
      await stored.save();
    }
    await index.save();
    indexIsWhole = true;
  }

  const repair = async () => (indexIsWhole ? undefined : file([]));

  return { index, months, openMonth, file, repair };
}
