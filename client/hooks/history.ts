import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { feedOf } from '@shared/history/feed';
import { averageMinutesLate, lastSevenDays, LATENESS_DAYS } from '@shared/history/recent';
import { streaksOf, totalsOf } from '@shared/history/summary';
import { dateOfDay, monthOfDate } from '@shared/time/zone';
import { useSession } from './session';

export const useSummaries = () => useStore(useSession().history.index, (index) => index.summaries);

export const useStreaks = () => streaksOf(useSummaries());

/** Opens the months that a screen asks for, and no others. */
function useMonths(wanted: string[]) {
  const { history } = useSession();
  const [failed, setFailed] = useState(false);
  const months = useStore(
    history.months,
    useShallow((opened) => wanted.flatMap((month) => opened[month] ?? [])),
  );
  const missing = useStore(history.months, (opened) => wanted.find((month) => !opened[month]));
  useEffect(() => {
    if (missing && !failed) history.openMonth(missing).catch(() => setFailed(true));
  }, [history, missing, failed]);
  return {
    months,
    loading: missing !== undefined && !failed,
    failed,
    retry: () => setFailed(false),
  };
}

export function useFeed() {
  const newestFirst = useSummaries()
    .map(({ id }) => id)
    .reverse();
  const [count, setCount] = useState(1);
  const { months, ...status } = useMonths(newestFirst.slice(0, count));
  const rows = useMemo(() => months.flatMap(feedOf), [months]);
  const canLoadMore = months.length === count && count < newestFirst.length;
  // A list that has not grown never reaches its end again, so an emptied month is passed over.
  const isLastEmpty = months.slice(-1).every((it) => it.events.length + it.nudges.length === 0);
  if (canLoadMore && isLastEmpty) setCount(count + 1);
  return { rows, ...status, loadMore: () => canLoadMore && setCount(count + 1) };
}

export function useStats(today: number) {
  const summaries = useSummaries();
  const firstMonth = monthOfDate(dateOfDay(today - LATENESS_DAYS + 1));
  const { months, ...status } = useMonths(
    summaries.map(({ id }) => id).filter((id) => id >= firstMonth),
  );
  const events = months.flatMap((month) => month.events);
  return {
    ...status,
    streaks: streaksOf(summaries),
    totals: totalsOf(summaries),
    minutesLate: averageMinutesLate(events, today),
    week: lastSevenDays(events, today),
  };
}
