import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Toast } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import type { Twinbell } from '@/flows/app';
import { AppContext, useAppState, useToastMessage } from '@/hooks/app';
import { SessionContext } from '@/hooks/session';
import { SignedInRoot } from '@/navigation/SignedInRoot';
import { CrashScreen, StorageFailedScreen } from '@/screens/trouble/TroubleScreens';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

function Root() {
  const phase = useAppState((state) => state.phase);
  const session = useAppState((state) => state.session);
  if (phase === 'starting') return null;
  if (phase === 'storage-failed') return <StorageFailedScreen />;
  if (!session) return <SignInScreen />;
  return (
    <SessionContext value={session} key={session.login.userId}>
      <SignedInRoot />
    </SessionContext>
  );
}

function Toasts() {
  const message = useToastMessage();
  return message ? <Toast key={message} message={message} /> : null;
}

export function App({ app }: { app: Twinbell }) {
  return (
    <AppContext value={app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.app}>
        <StatusBar style="light" />
        <ErrorBoundary onError={app.report} fallback={(retry) => <CrashScreen onRetry={retry} />}>
          <Root />
        </ErrorBoundary>
        <Toasts />
      </SafeAreaProvider>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  app: { backgroundColor: colors.page },
});
