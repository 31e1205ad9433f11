import type { AccountState } from '@/stores/accountStore';
import type { OutboxEntry } from '@/stores/outboxEntry';

export const enqueue = (state: AccountState, ...entries: OutboxEntry[]): AccountState => ({
  ...state,
  outbox: [...state.outbox, ...entries],
});

/** An alarm is sent as it stands by then, so one entry for it is enough. */
export function enqueueAlarm(
  state: AccountState,
  alarmId: string | null,
  deletedAt: number | null = null,
): AccountState {
  const outbox = state.outbox.filter((it) => it.kind !== 'alarm' || it.alarmId !== alarmId);
  return enqueue({ ...state, outbox }, { kind: 'alarm', alarmId, deletedAt });
}

export const enqueueRepublish = (state: AccountState): AccountState => enqueueAlarm(state, null);
