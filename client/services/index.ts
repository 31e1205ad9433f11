import type { Backend } from './backend';
import type { Billing } from './billing';
import type { Chance, Clock, CrashReporter, KeyValueStorage, Lifecycle, Network } from './device';
import type { PlatformSignIn } from './identity';
import type { Notifier, Speaker, SystemAlarm } from './ringing';

/** Everything outside the app. An entry point builds it and hands it in. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  chance: Chance;
  sha256(text: string): Promise<string>;
  lifecycle: Lifecycle;
  network: Network;
  notifier: Notifier;
  systemAlarm: SystemAlarm;
  speaker: Speaker;
  billing: Billing;
  platformSignIn: PlatformSignIn;
  crashReporter: CrashReporter;
  backend(): Promise<Backend>;
  links: { terms: string; privacy: string; support: string };
}
