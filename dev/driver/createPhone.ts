import type { Browser, BrowserContextOptions } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Controls } from '../standIns/controls';
import { BERLIN, Phone } from './phone';
import { installProbes } from './probes';

/** The height of the strip of dev tools below the app. */
export const STRIP = 24;

export interface PhoneOptions extends BrowserContextOptions {
  zone?: string;
  standIns?: Partial<Controls>;
}

/** A new phone with a store account of its own. The app has not been opened yet. */
export async function createPhone(
  browser: Browser,
  { zone = BERLIN, standIns, ...options }: PhoneOptions = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 + STRIP },
    locale: 'en-GB',
    timezoneId: zone,
    ...options,
  });
  await context.addInitScript(installProbes, { owner: randomUUID(), ...standIns });
  return new Phone(context);
}
