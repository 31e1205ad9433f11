import { browserLocalPersistence, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';
import { createBackend, openFirebase } from '@/services/adapters/firebase/backend';
import type { Backend } from '@/services/backend';
import { PROJECT_ID } from '../ports';
import { clockHeader, functionsUrl, host, ports } from './addresses';
import { controls } from './controls';
import { switchablePush } from './push';

export function openEmulators(): Backend {
  const firebase = openFirebase(
    { apiKey: 'emulator', appId: 'emulator', projectId: PROJECT_ID },
    Platform.OS === 'web' ? browserLocalPersistence : undefined,
  );
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  const headers = () => ({ ...clockHeader(), 'x-dev-push': controls.getState().push });
  const backend = createBackend(firebase, functionsUrl, headers);
  return { ...backend, push: switchablePush(backend.push, () => firebase.auth.currentUser?.uid) };
}
