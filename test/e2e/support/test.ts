import { test as base, expect } from '@playwright/test';
import { createPhone } from '../../../dev/driver/createPhone';
import { at, type Phone } from '../../../dev/driver/phone';
import { signUp } from '../../../dev/driver/steps';

export const test = base.extend<{ newPhone(options?): Promise<Phone>; phone: Phone }>({
  /** A phone at Sign-in or, given a `name`, signed in to a new account. */
  newPhone: async ({ browser }, provide) => {
    const phones = [];
    const pageErrors = [];
    await provide(async ({ name, time = at('06:55'), ...options } = {}) => {
      const phone = await createPhone(browser, { reducedMotion: 'reduce', ...options });
      phones.push(phone);
      phone.context.on('weberror', (event) => pageErrors.push(event.error()));
      await phone.context.clock.install({ time });
      await phone.open();
      if (name) await signUp(phone, name);
      return phone;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(pageErrors).toEqual([]);
  },
  phone: async ({ newPhone }, provide) => provide(await newPhone({ name: 'Ada' })),
});

export { expect };
