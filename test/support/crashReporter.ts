import type { CrashReporter } from '@/services/device';

export const noOpCrashReporter: CrashReporter = { record() {}, setUser() {} };
