import { Router } from 'express';
import { clockOf } from './devClock';
import { STORE_PRICE_CENTS } from './prices';
import type { Purchase, Purchases } from './purchases';

const asPhoneSeesIt = ({ transactionId, productId, accountToken, purchasedAt }: Purchase) => ({
  transactionId,
  productId,
  accountToken,
  purchasedAt,
});

/** The store as the app's billing stand-in calls it. */
export const storeRoutes = (purchases: Purchases) =>
  Router()
    .post('/buy', (request, response) => {
      if (!Object.hasOwn(STORE_PRICE_CENTS, request.body.productId)) {
        response.status(404).json({ error: 'The store has no such product.' });
        return;
      }
      const purchase = purchases.buy(request.body, clockOf(request)());
      if (purchase) response.json(asPhoneSeesIt(purchase));
      else response.status(409).json({ error: 'The last purchase of this product is unfinished.' });
    })
    .post('/list', ({ body }, response) => {
      const { unfinished, owned } = purchases.list(body.storeAccount);
      response.json({ unfinished: unfinished.map(asPhoneSeesIt), owned: owned.map(asPhoneSeesIt) });
    })
    .post('/finish', ({ body }, response) => {
      purchases.finish(body.transactionId);
      response.json({});
    })
    .post('/lapse', (request, response) => {
      purchases.lapse(request.body.storeAccount, clockOf(request)());
      response.json({});
    })
    .post('/refund', (request, response) => {
      purchases.refund(request.body.storeAccount, clockOf(request)());
      response.json({});
    });
