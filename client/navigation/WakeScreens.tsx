import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import type { LiveEvent } from '@shared/model/wakeEvent';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Column } from '@/components/layout';
import { useApp } from '@/hooks/app';
import { ChallengeScreen } from '@/screens/challenge/ChallengeScreen';
import { RingingScreen } from '@/screens/ringing/RingingScreen';
import { RescueScreen } from '@/screens/trouble/RescueScreen';

const STRAY_TAP_MS = 700;

/** True just after one alarm has followed another, when a stray tap could snooze it. */
function useJustReplaced(eventId: string): boolean {
  const [settledId, setSettledId] = useState(eventId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(eventId), STRAY_TAP_MS);
    return () => clearTimeout(timer);
  }, [eventId]);
  return settledId !== eventId;
}

export function WakeScreens({ event }: { event: LiveEvent }) {
  const { report } = useApp();
  const isJustReplaced = useJustReplaced(event.id);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);
  return (
    <ErrorBoundary key={event.id} onError={report} fallback={() => <RescueScreen event={event} />}>
      {event.solving ? <ChallengeScreen event={event} /> : <RingingScreen event={event} />}
      {isJustReplaced && <Column collapsable={false} style={StyleSheet.absoluteFill} />}
    </ErrorBoundary>
  );
}
