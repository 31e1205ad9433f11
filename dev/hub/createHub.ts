import { join } from 'node:path';
import cors from 'cors';
import express, { json } from 'express';
import { appleRoutes } from './appleRoutes';
import { openPurchases } from './purchases';
import { pushRoutes } from './pushRoutes';
import { storeRoutes } from './storeRoutes';

/** Plays the outside services that every browser window and the dev functions share. */
export function createHub(dataDir?: string) {
  const purchases = openPurchases(dataDir && join(dataDir, 'purchases.json'));
  return express()
    .use(cors({ maxAge: 86_400 }), json({ type: ['json', 'text'] }))
    .use('/store', storeRoutes(purchases))
    .use('/apple', appleRoutes(purchases))
    .use('/push', pushRoutes());
}
