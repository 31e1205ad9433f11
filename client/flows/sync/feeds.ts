import type { HistoryRecord } from '@shared/history/month';
import type { Database, FeedName, Feeds } from '@/services/backend';
import type { AccountState } from '@/stores/accountStore';
import type { Session } from '../session';
import { keepListening } from './listener';
import { mergeAlarms, mergeCredits, mergeNudges, mergeWakeUps } from './merge';

interface Intake<Item> {
  waitsFor?: 'profileIsCurrent' | 'alarmsAreCurrent';
  records?(items: Item[], userId: string): HistoryRecord[];
  merge?(state: AccountState, items: Item[], now: number): AccountState;
}

const INTAKES: { [Name in FeedName]: Intake<Feeds[Name]> } = {
  // Judged by an old profile, alarms added under Pro would be switched off as over the limit.
  alarms: { waitsFor: 'profileIsCurrent', merge: mergeAlarms },
  wakeEvents: {
    // News of an alarm drops guessed misses, which must not take real ones with them.
    waitsFor: 'alarmsAreCurrent',
    records: (events) => events.map((value) => ({ kind: 'event', value })),
    merge: mergeWakeUps,
  },
  charges: { records: (charges) => charges.map((value) => ({ kind: 'charge', value })) },
  credits: { merge: mergeCredits },
  nudges: {
    records: (nudges, userId) =>
      nudges.filter((it) => it.toUserId === userId).map((value) => ({ kind: 'nudge', value })),
    merge: mergeNudges,
  },
};

function follow<Name extends FeedName>(session: Session, database: Database, name: Name) {
  const { userId } = session.login;
  const { waitsFor, records, merge }: Intake<Feeds[Name]> = INTAKES[name];
  const target = () => {
    const facts = session.runtime.getState();
    return waitsFor && !facts[waitsFor] ? null : `${userId} ${facts.damagedMonths}`;
  };
  return keepListening<{ items: Feeds[Name][]; cursor: number }>(session, {
    target,
    open(observer) {
      const cursor = session.store.getState().feedCursors[name] ?? 0;
      return database.watchFeed({ name, userId, cursor }, observer);
    },
    async onValue({ items, cursor }) {
      const heardAs = target();
      if (items.length > 0) {
        if (records) await session.history.file(records(items, userId));
        if (target() !== heardAs) return;
        await session.change((state, { now }) => ({
          ...(merge?.(state, items, now) ?? state),
          feedCursors: { ...state.feedCursors, [name]: cursor },
        }));
      }
      if (name === 'alarms' && target() === heardAs) {
        session.runtime.setState({ alarmsAreCurrent: true });
      }
    },
  });
}

/** Follows the account's backup from where this phone left off, so a launch reads only changes. */
export const followFeeds = (session: Session, database: Database) =>
  (Object.keys(INTAKES) as FeedName[]).map((name) => follow(session, database, name));
