import * as z from 'zod/mini';
import * as field from '@shared/model/fields';
import type { KeyValueStorage } from '@/services/device';
import { LOGIN_KEY } from './keys';
import { one } from './recordFile';
import { openStoredState } from './storedState';

const loginSchema = z.object({
  userId: field.userId,
  email: z.string(),
  method: z.enum(['password', 'google', 'apple']),
});

/** A sign-out that the server has not heard of yet. */
const farewellSchema = z.object({
  userId: field.userId,
  timeZone: field.zoneName,
  signedOutAt: field.instant,
});
export type Farewell = z.infer<typeof farewellSchema>;

/** Whose alarms this phone rings. It is the app's own record, so it does not wait for Firebase. */
export const openLoginStore = (storage: KeyValueStorage) =>
  openStoredState(storage, LOGIN_KEY, {
    login: one(z.nullable(loginSchema), null),
    farewell: one(z.nullable(farewellSchema), null),
  });
