import { Platform } from 'react-native';
import { storeBillingModule } from '@modules/store-billing';
import { systemAlarmModule } from '@modules/system-alarm';
import { launch } from '@/launch';
import { createBilling } from '@/services/adapters/billing';
import { createCrashReporter } from '@/services/adapters/crashReporter';
import { createDeviceServices } from '@/services/adapters/device';
import { loadOnce } from '@/services/adapters/loadOnce';
import { openPhoneCentre } from '@/services/adapters/notificationCentre';
import { createNotifier } from '@/services/adapters/notifier';
import { createPlatformSignIn } from '@/services/adapters/platformSignIn';
import { readSettings } from '@/services/adapters/settings';
import { createSystemAlarm } from '@/services/adapters/systemAlarm';

const settings = readSettings();

const backend = loadOnce(async () => {
  const { createBackend, openFirebase } = await import('@/services/adapters/firebase/backend');
  return createBackend(openFirebase(settings.firebase), settings.functionsUrl);
});

launch({
  ...createDeviceServices(),
  notifier: createNotifier(openPhoneCentre),
  systemAlarm: createSystemAlarm(systemAlarmModule),
  billing: createBilling(storeBillingModule, Platform.OS === 'ios' ? 'apple' : 'google'),
  platformSignIn: createPlatformSignIn(settings),
  crashReporter: createCrashReporter(backend),
  backend,
  links: settings.links,
});
