import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import type { Backend } from '../../backend';
import type { Settings } from '../settings';
import { createDatabase } from './database';
import { createFunctions } from './functions';
import { createInboxPush } from './inboxPush';
import { createLogins } from './logins';

interface Firebase {
  auth: Auth;
  firestore: Firestore;
}

export function openFirebase(
  options: Settings['firebase'],
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): Firebase {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app) };
}

export const createBackend = (
  { auth, firestore }: Firebase,
  functionsUrl: string,
  extraHeaders?: () => Record<string, string>,
): Backend => ({
  logins: createLogins(auth),
  functions: createFunctions(auth, functionsUrl, extraHeaders),
  database: createDatabase(firestore),
  push: createInboxPush(auth, firestore),
});
