import { createHash } from 'node:crypto';
import type { Services } from '@/services';
import type { Purchase } from '@/services/billing';
import { backendOf } from './backend';
import { noOpCrashReporter } from './crashReporter';
import type { Phone } from './phone';

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** What the phone hands to the app process that it has just started. */
export function servicesOf(phone: Phone): Services {
  const { process, world, notifications } = phone;
  const backend = backendOf(phone);
  let accountToken = '';
  return {
    storage: process.mortal(phone.disk.storage),
    clock: {
      now: () => phone.now,
      settings: () => ({ timeZone: phone.zone, uses24Hour: true }),
      after: (ms, run) => process.setTimer(world.now + Math.ceil(ms), run),
    },
    chance: phone.chance,
    sha256: async (text) => sha256(text),
    lifecycle: { isInForeground: () => phone.inForeground, onChange: process.on('lifecycle') },
    network: {
      onChange(handler) {
        handler(phone.online);
        return process.on<boolean>('network')(handler);
      },
    },
    notifier: Object.assign(process.mortal(notifications.calls), { slots: notifications.slots }),
    systemAlarm: Object.assign(process.mortal(phone.system.calls), {
      onChange: process.on<void>('system'),
    }),
    speaker: {
      ring({ soundId }) {
        if (!process.alive || process.playing === soundId) return;
        process.playing = soundId;
        phone.heard.push({ at: phone.now, source: 'app', soundId });
      },
      silence: () => void (process.playing = null),
      prepare() {},
      preview: () => () => {},
      playNudge: () => void phone.heard.push({ at: phone.now, source: 'app', soundId: 'nudge' }),
    },
    billing: Object.assign(process.mortal(phone.appStore.callsFor(() => accountToken)), {
      setAccountToken: (token: string) => void (accountToken = token),
      onPurchase: process.on<Purchase>('purchase'),
    }),
    platformSignIn: { providers: [], obtainCredential: async () => null },
    crashReporter: { ...noOpCrashReporter, record: (error) => void phone.faults.push(error) },
    backend: async () => backend,
    links: { terms: '', privacy: '', support: '' },
    ...phone.replacedServices,
  };
}
