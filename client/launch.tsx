import { registerRootComponent } from 'expo';
import type { ComponentType, PropsWithChildren } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { WAKE_TASK } from '@modules/system-alarm';
import { App } from '@/App';
import { createTwinbell, type Twinbell } from '@/flows/app';
import { runWhileLive } from '@/flows/wake/headless';
import type { Services } from '@/services';

export type FrameProps = PropsWithChildren<{ app: Twinbell }>;

const TIME_TO_REPORT = 1500;

const Unframed = ({ children }: FrameProps) => children;

/** Starts the app on the services that an entry point has built. */
export function launch(services: Services, Frame: ComponentType<FrameProps> = Unframed) {
  const app = createTwinbell(services);
  // Before React, so that a due alarm sounds as early as it can.
  void app.start();

  if (Platform.OS !== 'web') {
    const crash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      app.report(error);
      // Ending the process would end the sound, and ending it at once would lose the report.
      const isLive = Boolean(app.state.getState().session?.store.getState().live.length);
      setTimeout(() => crash(error, isFatal && !isLive), isFatal ? TIME_TO_REPORT : 0);
    });
  }
  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(WAKE_TASK, () => () => runWhileLive(app));
  }
  registerRootComponent(() => (
    <Frame app={app}>
      <App app={app} />
    </Frame>
  ));
  return app;
}
