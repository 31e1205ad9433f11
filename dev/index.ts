import { Platform } from 'react-native';
import { systemAlarmModule } from '@modules/system-alarm';
import { launch } from '@/launch';
import { createBilling } from '@/services/adapters/billing';
import { createCrashReporter } from '@/services/adapters/crashReporter';
import { createDeviceServices } from '@/services/adapters/device';
import { loadOnce } from '@/services/adapters/loadOnce';
import { openPhoneCentre } from '@/services/adapters/notificationCentre';
import { createNotifier } from '@/services/adapters/notifier';
import { createSystemAlarm } from '@/services/adapters/systemAlarm';
import { DevFrame } from './panel/DevFrame';
import { fitToBrowser } from './standIns/browser';
import { fetchBrowserAssets } from './standIns/browserAssets';
import { controls } from './standIns/controls';
import { browserCentre, tray } from './standIns/notificationCentre';
import { fakePlatformSignIn } from './standIns/platformSignIn';
import { fakeStore } from './standIns/store';

const inBrowser = Platform.OS === 'web';
const device = createDeviceServices();
const backend = loadOnce(async () => {
  if (inBrowser) fetchBrowserAssets();
  return (await import('./standIns/backend')).openEmulators();
});

const app = launch(
  {
    ...device,
    ...(inBrowser && fitToBrowser(device.clock)),
    notifier: createNotifier(inBrowser ? () => browserCentre : openPhoneCentre),
    systemAlarm: createSystemAlarm(systemAlarmModule),
    billing: createBilling(fakeStore, 'apple'),
    platformSignIn: fakePlatformSignIn,
    crashReporter: createCrashReporter(backend),
    backend,
    links: {
      terms: 'https://twinbell.example/terms',
      privacy: 'https://twinbell.example/privacy',
      support: 'https://twinbell.example/support',
    },
  },
  DevFrame,
);

// For the console, the browser tests and the benchmarks.
Object.assign(globalThis, { twinbell: { app, controls, tray } });
