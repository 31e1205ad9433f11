import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Backend } from '../backend';
import type { CrashReporter } from '../device';

const FRAME = /^\s*at .+:\d+:\d+\)?$/;

/** An error's message may quote a label, an answer or a code, so only its name and frames leave. */
function describe(error: unknown) {
  if (!(error instanceof Error)) return { name: typeof error, frames: [] };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.filter((line) => FRAME.test(line)).map((line) => line.trim().slice(-300));
  return { name: error.name.slice(0, 100), frames: frames.slice(0, 30) };
}

export function createCrashReporter(backend: () => Promise<Backend>): CrashReporter {
  const reported = new Set<string>();
  let isSignedIn = false;
  return {
    setUser(id) {
      isSignedIn = id !== null;
    },
    async record(error) {
      const crash = describe(error);
      const signature = JSON.stringify(crash);
      if (!isSignedIn || reported.has(signature)) return;
      reported.add(signature);
      const appVersion = Constants.expoConfig?.version ?? '';
      const { functions } = await backend();
      await functions.call('reportCrash', { ...crash, platform: Platform.OS, appVersion });
    },
  };
}
