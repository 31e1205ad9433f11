import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { usableZone } from '@shared/time/zone';
import type { Services } from '..';
import { createSpeaker } from './speaker';

type DeviceServices = Pick<
  Services,
  'storage' | 'clock' | 'chance' | 'sha256' | 'lifecycle' | 'network' | 'speaker'
>;

export const createDeviceServices = (): DeviceServices => ({
  storage: AsyncStorage,
  speaker: createSpeaker(),
  clock: {
    now: () => Date.now(),
    settings() {
      // Asked of the system each time, because Hermes keeps the zone that it started in.
      const [{ timeZone, uses24hourClock }] = getCalendars();
      // Hermes does not know every zone name that a phone does, and the alarm must ring regardless.
      const usable = usableZone(timeZone ?? '', -new Date().getTimezoneOffset());
      return { timeZone: usable, uses24Hour: uses24hourClock === true };
    },
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  },
  chance: { random: () => Math.random(), uuid: () => randomUUID() },
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  lifecycle: {
    isInForeground: () => AppState.currentState === 'active',
    onChange(handler) {
      const listener = AppState.addEventListener('change', (state) => handler(state === 'active'));
      return () => listener.remove();
    },
  },
  network: {
    onChange(handler) {
      // By default it polls a Google address. Our own requests are the better test.
      NetInfo.configure({ reachabilityShouldRun: () => false });
      return NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false));
    },
  },
});
