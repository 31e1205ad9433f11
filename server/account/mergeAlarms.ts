import { needsPro } from '@shared/alarms/freeTier';
import { FREE_ALARMS } from '@shared/limits';
import { sortedBy, upsert } from '@shared/lists';
import type { Alarm } from '@shared/model/alarm';
import { hasPro, type User } from '@shared/model/user';

/** After a lapse an account keeps what it has, so only what an edit adds is judged. */
function fitsFreeTier(edit: Alarm, known: Alarm | undefined, alarms: readonly Alarm[]): boolean {
  if (!known && alarms.length >= FREE_ALARMS) return false;
  if (needsPro(edit) && edit.challengeType !== known?.challengeType) return false;
  const switchesOn = edit.enabled && !known?.enabled;
  return !switchesOn || alarms.filter((alarm) => alarm.enabled).length < FREE_ALARMS;
}

/** Applies a phone's edits to the stored alarms. The later edit wins. */
export function mergeAlarms(user: User, stored: Alarm[], edits: readonly Alarm[]) {
  let alarms = stored;
  const refusedIds: string[] = [];
  // Switching off goes first, so that a free account can swap two alarms in one call.
  const freesSlot = (edit: Alarm) => !edit.enabled && stored.some(({ id }) => id === edit.id);

  for (const edit of sortedBy(edits, (it) => (freesSlot(it) ? 0 : 1))) {
    const known = alarms.find(({ id }) => id === edit.id);
    if (known && known.updatedAt >= edit.updatedAt) continue;
    const allowed = edit.userId === user.id && (hasPro(user) || fitsFreeTier(edit, known, alarms));
    if (allowed) alarms = upsert(alarms, [edit]);
    else refusedIds.push(edit.id);
  }
  return { alarms, accepted: alarms.filter((alarm) => edits.includes(alarm)), refusedIds };
}
