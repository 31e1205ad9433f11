import { expect, type BrowserContext, type Page } from '@playwright/test';
import { SOUNDS } from '@shared/sounds';
import { dayOfDate, instantOf } from '@shared/time/zone';
import type { Controls } from '../standIns/controls';

type Role = Parameters<Page['getByRole']>[0];

export const APP_URL = `http://127.0.0.1:${process.env.TWINBELL_BASE_PORT}`;
export const BERLIN = 'Europe/Berlin';

/** A Monday in the future, so that no clock in the test is behind the emulators'. */
export const MONDAY = dayOfDate('2038-06-07');
export const at = (time: string, daysOn = 0, zone = BERLIN) =>
  instantOf(MONDAY + daysOn, time, zone);

/** One browser context, handled as a person handles a phone. */
export class Phone {
  page!: Page;
  email = '';

  constructor(readonly context: BrowserContext) {}

  async open(path = '/') {
    this.page = await this.context.newPage();
    await this.page.goto(APP_URL + path);
  }

  /** Ends the app, moves the clock if asked to, and starts the app again. */
  async restart(time?: number) {
    await this.page.close();
    if (time) await this.context.clock.setSystemTime(time);
    await this.open();
  }

  async waitUntil(time: number) {
    await this.context.clock.fastForward(time - (await this.page.evaluate(() => Date.now())));
  }

  /** A phone has its sounds from the start, so a browser is first given time to fetch them. */
  async goOffline() {
    await this.page.waitForFunction(
      (count) => Object.keys(window.blobSources).length > count,
      SOUNDS.length,
    );
    await this.context.setOffline(true);
  }

  goOnline() {
    return this.context.setOffline(false);
  }

  role(role: Role, name?: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.role('button', name);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A sheet or dialog is last in the page, and is what a finger would reach. */
  async tap(name: string | RegExp, role: Role = 'button') {
    await this.role(role, name).last().click();
  }

  async fill(label: string, text: string) {
    await this.role('textbox', label).fill(text);
  }

  async sees(text: string | RegExp) {
    await expect(this.text(text).first()).toBeVisible();
  }

  /** The sounds whose audio elements are really playing, at full volume. */
  sounds() {
    return this.page.evaluate(() =>
      window.audioElements
        .filter((it) => !it.paused && !it.muted && it.volume === 1 && it.currentTime > 0)
        .map((it) => /(\w+)\.\w+\.wav/.exec(window.blobSources[it.src] ?? it.src)?.[1]),
    );
  }

  async hears(...soundIds: string[]) {
    await expect.poll(() => this.sounds(), { intervals: [100] }).toEqual(soundIds);
  }

  isSilent() {
    return this.hears();
  }

  standIns(behaviours: Partial<Controls>) {
    return this.page.evaluate((it) => window.twinbell.controls.setState(it), behaviours);
  }

  tray() {
    return this.page.evaluate(() => window.twinbell.tray.getState());
  }

  stored() {
    return this.page.evaluate(() => window.session().store.getState());
  }

  async hasSynced() {
    await expect.poll(async () => (await this.stored()).outbox, { intervals: [100] }).toEqual([]);
  }
}
