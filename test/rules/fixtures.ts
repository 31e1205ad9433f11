import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { sampleUser } from '../functions/samples';

export const EVENT_ID = '0b1f6a52-8c1e-4b57-9d43-2b7a51c0e9a4';

export const profileOf = (id) => sampleUser('UTC', id);

export const endedEvent = (change = {}) => ({
  id: EVENT_ID,
  alarmId: '7c2f6a52-8c1e-4b57-9d43-2b7a51c0e9a4',
  userId: 'owner',
  localDate: '2027-06-07',
  time: '07:00',
  timeZone: 'Europe/Berlin',
  label: 'Work',
  scheduledAt: 1_812_344_400_000,
  firstRangAt: 1_812_344_400_000,
  dismissedAt: 1_812_344_460_000,
  snoozeCount: 0,
  challengeType: 'math',
  status: 'awake',
  withdrawn: false,
  syncedAt: serverTimestamp(),
  ...change,
});

/** Loads the rules into a project of this suite's own. */
export function rulesProject() {
  const clients = new Map();
  let project;

  beforeAll(async () => {
    setLogLevel('silent');
    project = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => project.cleanup());

  return {
    as(userId) {
      if (!clients.has(userId)) {
        const context =
          userId === 'signed-out'
            ? project.unauthenticatedContext()
            : project.authenticatedContext(userId);
        clients.set(userId, context.firestore());
      }
      return clients.get(userId);
    },
    seed: (documents) =>
      project.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(
          Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)),
        );
      }),
  };
}

export const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
