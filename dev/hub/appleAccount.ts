import { generateKeyPairSync } from 'node:crypto';
import type { AppleKey } from '../../server/services/appleToken';

export const DEV_BUNDLE_ID = 'test.twinbell.dev';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Made afresh by each process, since the hub checks no signature. */
export const DEV_APPLE_KEY: AppleKey = {
  id: 'DEVKEY',
  pem: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};
