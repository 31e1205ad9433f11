import { Refusal } from '@shared/api/refusals';
import { planOfProduct, tierOfProduct } from '@shared/products';
import { requireProfile } from '../account/profile';
import { users } from '../data/collections';
import type { Handler } from '../http/handler';
import { claimPro } from '../purchases/claimPro';
import { claimSnooze } from '../purchases/claimSnooze';
import { errorDetails } from '../services/errorDetails';

export const verifyPurchase: Handler<'verifyPurchase'> = async (claim, call) => {
  const { db, userId } = call;
  const { receipt } = claim;
  requireProfile((await users(db).doc(userId).get()).data());
  const priceTier = tierOfProduct(receipt.productId);
  if (!priceTier && !planOfProduct(receipt.productId)) throw new Refusal('receipt-invalid');

  const purchase = await call.stores[receipt.store].lookUp(receipt).catch((error: unknown) => {
    call.logError('A store could not confirm a purchase', errorDetails(error));
    throw new Refusal('store-unreachable');
  });
  if (purchase?.productId !== receipt.productId) throw new Refusal('receipt-invalid');
  if (purchase.sandbox && !call.sandboxUserIds.includes(userId)) {
    throw new Refusal('receipt-invalid');
  }

  return priceTier
    ? claimSnooze({ ...claim, priceTier }, purchase, call)
    : { recorded: 'pro', proStatus: await claimPro(receipt, purchase, call) };
};
