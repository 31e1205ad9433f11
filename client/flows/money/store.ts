import type { Receipt } from '@shared/model/money';
import { hasPro } from '@shared/model/user';
import { oneAtATime } from '@shared/oneAtATime';
import { tierOfProduct } from '@shared/products';
import type { Billing, Purchase } from '@/services/billing';
import { confirmProfile } from '../partner/pairing';
import { callServer } from '../server';
import type { Session } from '../session';
import { acceptPayment } from './payments';

/** The store, selling to this account. */
export function billingFor({ services, store }: Session): Billing {
  services.billing.setAccountToken(store.getState().profile.accountToken);
  return services.billing;
}

/** Until the server has accepted it, a Pro purchase stays unfinished, and the store keeps it. */
export async function claimPro(session: Session, receipt: Receipt): Promise<void> {
  const claim = { receipt, price: null, snooze: null };
  const { proStatus } = await callServer(session, 'verifyPurchase', claim);
  confirmProfile(session, { proStatus });
  await session.services.billing.finish(receipt).catch(session.report);
}

/** A purchase made under another account on this phone is left for that account's return. */
async function takeIn(session: Session, { receipt, accountToken }: Purchase): Promise<void> {
  const ownToken = session.store.getState().profile.accountToken;
  if ((accountToken ?? ownToken) !== ownToken) return;
  const tier = tierOfProduct(receipt.productId);
  await (tier ? acceptPayment(session, receipt, tier) : claimPro(session, receipt));
}

export async function takeInUnfinished(session: Session, productId?: string): Promise<void> {
  const unfinished = await session.services.billing.unfinished();
  const wanted = unfinished.filter(({ receipt }) => !productId || receipt.productId === productId);
  await Promise.allSettled(wanted.map((purchase) => takeIn(session, purchase)));
}

/** False if the store gave no prices. The last known ones then stay. */
export async function refreshPrices(session: Session): Promise<boolean> {
  const products = await session.services.billing.getProducts().catch(() => []);
  const isNews = JSON.stringify(products) !== JSON.stringify(session.store.getState().products);
  if (products.length > 0 && isNews) void session.change((state) => ({ ...state, products }));
  return products.length > 0;
}

async function takeInEntitlement(session: Session): Promise<void> {
  if (hasPro(session.store.getState().profile)) return;
  for (const owned of await session.services.billing.entitlement()) await takeIn(session, owned);
}

/** Listens for late payments. The function it returns picks up whatever was left unfinished. */
export function watchStore(session: Session): () => Promise<void> {
  const { billing } = session.services;
  session.onClose(billing.onPurchase((it) => void Promise.allSettled([takeIn(session, it)])));
  // Whatever fails here is still with the store at the next visit.
  return oneAtATime(async () => {
    await refreshPrices(session);
    await Promise.allSettled([takeInUnfinished(session).then(() => takeInEntitlement(session))]);
  });
}
