import { signIn } from '@/flows/account/signIn';
import { createTwinbell, type Twinbell } from '@/flows/app';
import { runWhileLive } from '@/flows/wake/headless';
import type { Services } from '@/services';
import { AlarmMachinery, type Engine } from './alarmMachinery';
import { AppProcess } from './appProcess';
import { AppStore } from './appStore';
import { PASSWORD } from './backend';
import { seededChance } from './chance';
import { Disk } from './disk';
import { NotificationCentre } from './notificationCentre';
import { servicesOf } from './services';
import { settle, type World } from './world';

export interface Sound {
  at: number;
  source: 'app' | 'system' | 'notification';
  soundId: string;
}

/** A phone with the real flows and stores on it. All but `process` and `app` outlives a kill. */
export class Phone {
  process = new AppProcess();
  app!: Twinbell;
  inForeground = false;
  online = true;
  /** How far its clock is ahead of true time. */
  clockError = 0;
  firebaseUser: string | null = null;
  brokenListeners = new Set<string>();
  replacedServices: Partial<Services> = {};

  /** Each start of a sound. */
  heard: Sound[] = [];
  faults: unknown[] = [];
  toasts: string[] = [];
  documentsRead = 0;

  appStore = new AppStore((purchase) => this.process.emit('purchase', purchase));
  readonly disk = new Disk();
  readonly chance;
  readonly notifications;
  readonly system;

  constructor(
    readonly world: World,
    engine: Engine = 'none',
    public zone = 'Europe/Berlin',
  ) {
    this.chance = seededChance(world.phones.push(this));
    this.notifications = new NotificationCentre(engine === 'android');
    this.system = new AlarmMachinery(engine, () => this.now);
    this.process.kill();
  }

  get now(): number {
    return this.world.now + this.clockError;
  }

  get session() {
    return this.app.state.getState().session!;
  }

  get state() {
    return this.session.store.getState();
  }

  get isSounding() {
    return this.process.playing !== null || this.system.sounding;
  }

  private spawn() {
    this.process = new AppProcess();
    this.app = createTwinbell(servicesOf(this));
    this.app.state.subscribe(({ toast }, former) => {
      if (toast && toast !== former.toast) this.toasts.push(toast.message);
    });
    return this.app;
  }

  async open() {
    if (this.process.alive && this.inForeground) return;
    this.inForeground = true;
    if (this.process.alive) this.process.emit('lifecycle', true);
    else void this.spawn().start().then(this.app.activate);
    await settle();
  }

  /** In the background no timer runs, unless the app is playing sound. */
  async putAway() {
    if (this.inForeground) this.process.emit('lifecycle', (this.inForeground = false));
    await settle();
  }

  kill() {
    this.process.kill();
    this.inForeground = false;
  }

  restartApp() {
    this.kill();
    return this.open();
  }

  /** What falls due while the phone is off is not heard, but Android rings it on starting up. */
  async reboot(offFor = 0) {
    this.kill();
    const overdue = this.system.nextFiring(this.now, this.now + offFor, this.zone);
    this.world.now += offFor;
    if (this.system.engine !== 'android') return;
    if (overdue) this.system.fire(overdue);
    if (this.system.sounding) void runWhileLive(this.spawn());
    await settle();
  }

  async signIn(name = 'ada') {
    await this.open();
    await signIn(this.app, { name, email: `${name}@example.com`, password: PASSWORD });
    await settle();
    return this;
  }

  setFirebaseUser(userId: string | null) {
    this.process.emit('user', (this.firebaseUser = userId));
  }

  async setOnline(online: boolean) {
    this.process.emit('network', (this.online = online));
    await this.world.publish();
  }

  /** Changes the zone or the clock in the phone's settings, and returns to the app. */
  async adjust(settings: Partial<Pick<Phone, 'zone' | 'clockError'>>) {
    await this.putAway();
    Object.assign(this, settings);
    await this.open();
  }

  /** The true time, up to `end`, at which code next runs on this phone. */
  nextStop(end: number): number {
    const runsTimers = this.inForeground || this.process.playing !== null;
    const until = Math.min(end, runsTimers ? this.process.nextTimerAt : end);
    const firing = this.system.nextFiring(this.now, until + this.clockError, this.zone);
    return firing ? firing.at - this.clockError : until;
  }

  catchUp(elapsed: number) {
    const { now, zone, process, system } = this;
    this.inForeground &&= process.alive;
    for (const { at, sound } of this.notifications.deliver(now - elapsed, now, zone)) {
      if (!sound || this.inForeground) continue;
      this.heard.push({ at, source: 'notification', soundId: sound.id });
    }
    const isRunning = this.inForeground || process.playing !== null;
    const firing = system.nextFiring(now - elapsed, now, zone);
    if (firing) {
      system.fire(firing);
      this.heard.push({ at: now, source: 'system', soundId: firing.soundId });
      if (system.engine === 'android' && !process.alive) void runWhileLive(this.spawn());
      else if (system.engine === 'android' || isRunning) process.emit('system');
    }
    if (isRunning) process.runTimers(this.world.now);
  }
}
