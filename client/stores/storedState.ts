import { createStore, type StoreApi } from 'zustand/vanilla';
import { derivedId } from '@shared/ids';
import { oneAtATime } from '@shared/oneAtATime';
import type { KeyValueStorage } from '@/services/device';
import { decodeRecords, encodeRecords, type Layout } from './recordFile';

export interface StoredState<State> extends StoreApi<State> {
  /** Resolves once the state as it is now has been written, and rejects if it could not be. */
  save(): Promise<void>;
  /** Some of what was stored could not be read. */
  readonly wasDamaged: boolean;
}

/** Rejects if storage cannot be read at all, so that a passing fault never looks like no data. */
export async function openStoredState<State extends object>(
  storage: KeyValueStorage,
  key: string,
  layout: Layout<State>,
): Promise<StoredState<State>> {
  const text = await storage.getItem(key);
  const { state, isWhole } = decodeRecords(layout, text);
  const store = createStore<State>(() => state);
  let damagedText = isWhole ? null : text;
  let written = isWhole ? state : null;

  const save = oneAtATime(async () => {
    if (damagedText !== null) {
      await storage.setItem(`${key}/set-aside/${derivedId(damagedText)}`, damagedText);
      damagedText = null;
    }
    const current = store.getState();
    if (current === written) return;
    await storage.setItem(key, encodeRecords(layout, current));
    written = current;
  });
  return { ...store, save, wasDamaged: !isWhole };
}
