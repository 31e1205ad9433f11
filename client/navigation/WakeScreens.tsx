import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { ChallengeScreen } from '@/screens/challenge/ChallengeScreen';
import { RingingScreen } from '@/screens/ringing/RingingScreen';

export function WakeScreens({ event }: { event: LiveEvent }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  return event.solving ? <ChallengeScreen event={event} /> : <RingingScreen event={event} />;
}
