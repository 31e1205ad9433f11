import { useEffect, useState } from 'react';
import { proProductId, type ProPlan } from '@shared/products';
import { buyPro, restorePurchases, STORE_UNAVAILABLE } from '@/flows/money/pro';
import { refreshPrices } from '@/flows/money/store';
import { useAccount, useBound, useRuntime, useSession } from './session';

export { STORE_UNAVAILABLE };

const FLOWS = { buyPro, restorePurchases };

export const useProActions = () => useBound(useSession(), FLOWS);

/** Pro is never offered at a guessed price, so this asks the store afresh. */
export function useProPrices() {
  const session = useSession();
  const products = useAccount((state) => state.products);
  const online = useRuntime((state) => state.online);
  const [hasAsked, setAsked] = useState(false);
  useEffect(() => void refreshPrices(session).then(() => setAsked(true)), [session, online]);
  const priceOf = (plan: ProPlan) =>
    products.find(({ id }) => id === proProductId(plan))?.displayPrice;
  return { priceOf, hasAsked };
}
