import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** How each stand-in can be told to behave. The first of each is the default. */
export const BEHAVIOURS = {
  store: ['ask', 'succeed', 'cancel', 'refuse', 'slow', 'late', 'unavailable'],
  push: ['inbox', 'fake', 'refuse', 'hang'],
  notifications: ['undetermined', 'granted', 'denied', 'muted'],
  signIn: ['succeed', 'cancel', 'fail'],
} as const;

type Behaviours = { [Name in keyof typeof BEHAVIOURS]: (typeof BEHAVIOURS)[Name][number] };

export interface Controls extends Behaviours {
  /** Whose store, Google and Apple accounts the phone is signed in to. */
  owner: string;
}

export const controls = createStore<Controls>()(
  persist(
    (): Controls => ({
      store: 'ask',
      push: 'inbox',
      notifications: 'undetermined',
      signIn: 'succeed',
      owner: 'sam',
    }),
    { name: 'twinbell-dev/controls', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
