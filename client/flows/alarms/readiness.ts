import type { SystemCheck } from '@/services/ringing';
import type { RuntimeState } from '@/stores/runtimeStore';
import type { Session } from '../session';

export type CheckId = 'notifications' | 'sound' | SystemCheck;

export interface Check {
  id: CheckId;
  passes: boolean;
}

/** What could keep an alarm from being heard on this phone. Empty until the phone has answered. */
export function readinessChecks({ access, system }: Pick<RuntimeState, 'access' | 'system'>) {
  if (!access) return [];
  const results = {
    notifications: access.permission === 'granted',
    sound: !access.muted,
    ...system.checks,
  };
  return Object.entries(results).map(([id, passes]): Check => ({ id: id as CheckId, passes }));
}

/** Asks for the permission where the phone still allows that, and otherwise opens its setting. */
export async function resolveCheck(session: Session, id: CheckId): Promise<void> {
  const { notifier, systemAlarm } = session.services;
  const canAsk = session.runtime.getState().access?.permission === 'undetermined';
  try {
    if (id === 'notifications' && canAsk) await notifier.requestPermission();
    else if (id === 'notifications' || id === 'sound') await notifier.openSettings();
    else await systemAlarm.resolveCheck(id);
  } catch (error) {
    session.report(error);
    session.toast("That setting would not open. Look for Twinbell in the phone's settings.");
  }
  await session.reconcile();
}

/** Saving an alarm is the moment when these questions make sense. */
export async function askToRing(session: Session): Promise<void> {
  const { access, system } = session.runtime.getState();
  if (access?.permission !== 'undetermined') return;
  await resolveCheck(session, 'notifications');
  if (system.checks.alarmKit === false) await resolveCheck(session, 'alarmKit');
}
