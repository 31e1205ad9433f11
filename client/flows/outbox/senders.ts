import { paymentId } from '@shared/ids';
import { BATCH } from '@shared/limits';
import type { OutboxKind } from '@/stores/outboxEntry';
import { callServer, syncAlarms } from '../server';
import type { Session } from '../session';
import type { Sender } from './lane';

/** A miss may belong to an alarm that another phone has since changed, so it waits for that news. */
const isUncheckedMiss = (session: Session, { status }: { status: string }) =>
  status === 'missed' && !session.runtime.getState().alarmsAreCurrent;

const database = async ({ services }: Session) => (await services.backend()).database;

export const SENDERS: { [Kind in OutboxKind]: Sender<Kind> } = {
  status: {
    batchSize: BATCH.statuses,
    mustWait: (session, { report }) => isUncheckedMiss(session, report),
    async send(session, batch) {
      // A change of pairing empties this lane, so a batch never mixes two.
      const [{ pairingId }] = batch;
      await callServer(session, 'postStatus', { pairingId, reports: batch.map((it) => it.report) });
    },
  },
  alarm: {
    batchSize: BATCH.alarms,
    async send(session, batch) {
      const { alarms } = session.store.getState();
      const ids = batch.map(({ alarmId }) => alarmId);
      const { refusedIds } = await syncAlarms(session, {
        alarms: alarms.filter(({ id }) => ids.includes(id)),
        deletions: batch.flatMap(({ alarmId: id, deletedAt }) =>
          id !== null && deletedAt !== null ? [{ id, deletedAt }] : [],
        ),
      });
      session.store.setState(({ refusedAlarmIds }) => ({
        refusedAlarmIds: [...refusedAlarmIds.filter((id) => !ids.includes(id)), ...refusedIds],
      }));
    },
  },
  event: {
    batchSize: 20,
    mustWait: (session, { event }) => isUncheckedMiss(session, event),
    async send(session, batch) {
      const { saveWakeEvent } = await database(session);
      await Promise.all(batch.map(({ event }) => saveWakeEvent(event)));
    },
  },
  preferences: {
    batchSize: 1,
    async send(session, [{ patch }]) {
      await (await database(session)).savePreferences(session.login.userId, patch);
      if (!('displayName' in patch || 'nudgesMuted' in patch)) return;
      await syncAlarms(session);
    },
  },
  purchase: {
    batchSize: 1,
    async send(session, [{ claim }]) {
      const { recorded } = await callServer(session, 'verifyPurchase', claim);
      if (claim.snooze || recorded !== 'charge') return;
      // The store showed this phone a payment that had already bought a snooze on another.
      const id = paymentId(claim.receipt.transactionId);
      session.store.setState(({ credits }) => ({
        credits: credits.filter((credit) => credit.id !== id || credit.spentAt !== null),
      }));
    },
  },
  credit: {
    batchSize: 1,
    async send(session, [{ creditId, snooze }]) {
      await callServer(session, 'spendCredit', { creditId, snooze });
    },
  },
  question: {
    batchSize: 1,
    async send(session, [{ id }]) {
      const question = session.store.getState().questions.find((it) => it.id === id);
      if (!question) return;
      const { askedAt, answeredAt } = question;
      await callServer(session, 'markChallenge', { id, askedAt, answeredAt });
    },
  },
  nudge: {
    batchSize: BATCH.ids,
    async send(session, batch) {
      await callServer(session, 'confirmNudges', { ids: [...new Set(batch.map(({ id }) => id))] });
    },
  },
};
