import { Refusal } from '@shared/api/refusals';
import { PURCHASE_TIMEOUT } from '@shared/limits';
import { hasPro } from '@shared/model/user';
import type { ProPlan } from '@shared/products';
import type { PurchaseFailure } from '@/services/billing';
import { explain, problemOf } from '../server';
import type { Session } from '../session';
import { within } from '../timing';
import { billingFor, claimPro } from './store';

export const STORE_UNAVAILABLE = "The store isn't available just now.";

const FAILURES: Record<PurchaseFailure, string> = {
  cancelled: 'Purchase cancelled. You were not charged.',
  refused: 'The store refused the payment. You were not charged.',
  offline: "You're offline. Connect and try again.",
  unavailable: STORE_UNAVAILABLE,
  pending: 'The store has not confirmed the payment yet. Pro unlocks when it does.',
};

/** The money has been taken by now, so a passing fault must not read as "try again". */
const explainUnclaimed = (error: unknown): string =>
  error instanceof Refusal && error.isPermanent
    ? explain(error)
    : 'Your purchase is safe. Pro unlocks once Twinbell can confirm it.';

/** Resolves to what went wrong, or to null once Pro is unlocked. */
export async function buyPro(session: Session, plan: ProPlan): Promise<string | null> {
  if (!session.runtime.getState().online) return FAILURES.offline;
  const buying = billingFor(session)
    .buyPro(plan)
    .then((result) =>
      result.outcome === 'purchased'
        ? claimPro(session, result.purchase.receipt).then(() => null, explainUnclaimed)
        : FAILURES[result.outcome],
    );
  const problem = await within(session.services.clock, PURCHASE_TIMEOUT, buying);
  return problem === undefined ? FAILURES.pending : problem;
}

/** Resolves to what to tell the user. */
export async function restorePurchases(session: Session): Promise<string> {
  if (!session.runtime.getState().online) return FAILURES.offline;
  const owned = await session.services.billing.restore().catch(() => null);
  if (!owned) return STORE_UNAVAILABLE;
  let problem: string | null = null;
  for (const { receipt } of owned)
    problem = (await problemOf(claimPro(session, receipt))) ?? problem;
  if (hasPro(session.store.getState().profile)) return 'Pro is restored.';
  return problem ?? 'This store account has no Pro purchase to restore.';
}
