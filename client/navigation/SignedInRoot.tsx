import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { CoveredContext } from '@/components/covered';
import { useActivation, useApp } from '@/hooks/app';
import { useFrontEvent } from '@/hooks/wake';
import { CrashScreen } from '@/screens/trouble/TroubleScreens';
import { MainStack } from './MainStack';
import { WakeScreens } from './WakeScreens';

/**
 * Ringing shows because the stored state says so. It is no route, so no link, gesture or button
 * can leave it. The other screens wait hidden beneath it, with whatever was typed into them.
 */
export function SignedInRoot() {
  const { report } = useApp();
  const event = useFrontEvent();
  const [needsStack, setNeedsStack] = useState(!event);
  if (!event && !needsStack) setNeedsStack(true);
  useActivation();
  return (
    <>
      {needsStack && (
        <View style={event ? styles.hidden : styles.shown}>
          <CoveredContext value={event !== undefined}>
            <ErrorBoundary onError={report} fallback={(retry) => <CrashScreen onRetry={retry} />}>
              <MainStack />
            </ErrorBoundary>
          </CoveredContext>
        </View>
      )}
      {event && <WakeScreens event={event} />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
