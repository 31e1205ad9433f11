import {
  collection,
  doc,
  FirestoreError,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import * as z from 'zod/mini';
import { Refusal } from '@shared/api/refusals';
import { alarmSchema, deletedAlarmSchema } from '@shared/model/alarm';
import { creditSchema, snoozeChargeSchema } from '@shared/model/money';
import { nudgeSchema, partnerChallengeSchema, statusSnapshotSchema } from '@shared/model/partner';
import { userSchema } from '@shared/model/user';
import { wakeEventSchema } from '@shared/model/wakeEvent';
import type { Database, FeedName, Feeds, Observer } from '../../backend';

const FEED_SCHEMAS: { [Name in FeedName]: z.ZodMiniType<Feeds[Name]> } = {
  alarms: z.union([deletedAlarmSchema, alarmSchema]),
  wakeEvents: wakeEventSchema,
  charges: snoozeChargeSchema,
  credits: creditSchema,
  nudges: nudgeSchema,
};

/** Without this, a snapshot that the server merely confirms would never be heard. */
const WITH_METADATA = { includeMetadataChanges: true };

/** A wake event has a paid amount only once the server has set one. */
const UNPAID = { paidAmountCents: 0 };

export const readable = <Value>(schema: z.ZodMiniType<Value>, docs: DocumentSnapshot[]): Value[] =>
  docs.flatMap((it) => schema.safeParse({ ...UNPAID, ...it.data() }).data ?? []);

const isDenied = (error: unknown) => (error as FirestoreError).code === 'permission-denied';

export function createDatabase(firestore: Firestore): Database {
  const sharedWith = (userId: string, name: string) =>
    query(collection(firestore, name), where('memberIds', 'array-contains', userId));

  const watch = (path: string, next: (snapshot: DocumentSnapshot) => void, error: () => void) =>
    onSnapshot(doc(firestore, path), WITH_METADATA, next, error);

  function watchDocument<Value>(
    path: string,
    schema: z.ZodMiniType<Value>,
    observer: Observer<Value | null>,
  ) {
    const next = (snapshot: DocumentSnapshot) => {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      if (snapshot.exists()) readable(schema, [snapshot]).forEach((value) => observer.next(value));
      else observer.next(null);
    };
    return watch(path, next, observer.error);
  }

  return {
    watchProfile: (userId, observer) => watchDocument(`users/${userId}`, userSchema, observer),
    watchStatus: (userId, observer) =>
      watchDocument(`statuses/${userId}`, statusSnapshotSchema, observer),
    watchContact: (userId, { next, error }) =>
      watch(`users/${userId}`, ({ metadata }) => next(!metadata.fromCache), error),
    watchQuestions: (userId, { next, error }) =>
      onSnapshot(sharedWith(userId, 'partnerChallenges'), WITH_METADATA, {
        next: ({ metadata, docs }) =>
          metadata.fromCache || next(readable(partnerChallengeSchema, docs)),
        error,
      }),

    watchFeed({ name, userId, cursor: start }, { next, error }) {
      const source =
        name === 'nudges' ? sharedWith(userId, name) : collection(firestore, 'users', userId, name);
      const changed = new Map<string, DocumentSnapshot>();
      let cursor = start;
      const since = where('syncedAt', '>', Timestamp.fromMillis(start));
      return onSnapshot(query(source, since), WITH_METADATA, {
        next(snapshot) {
          for (const { type, doc: it } of snapshot.docChanges(WITH_METADATA)) {
            if (type !== 'removed' && !it.metadata.hasPendingWrites) changed.set(it.id, it);
          }
          if (snapshot.metadata.fromCache) return;
          const docs = [...changed.values()];
          changed.clear();
          for (const it of docs) {
            cursor = Math.max(cursor, Math.ceil((it.get('syncedAt') as Timestamp).toMillis()));
          }
          next({ items: readable(FEED_SCHEMAS[name], docs), cursor });
        },
        error,
      });
    },

    savePreferences: (userId, patch) =>
      updateDoc(doc(firestore, 'users', userId), patch).catch((error: unknown) => {
        throw new Refusal(isDenied(error) ? 'bad-request' : 'unreachable');
      }),

    async saveWakeEvent({ paidAmountCents: _setByServer, ...event }) {
      const path = doc(firestore, 'users', event.userId, 'wakeEvents', event.id);
      try {
        await setDoc(path, { ...event, syncedAt: serverTimestamp() }, { merge: true });
      } catch (error) {
        // The rules turn away a miss for a morning that another phone has recorded as awake.
        if (isDenied(error) && event.status === 'missed') return;
        throw new Refusal(isDenied(error) ? 'bad-request' : 'unreachable');
      }
    },
  };
}
