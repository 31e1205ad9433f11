export const never = () => new Promise<never>(() => {});

type Calls = Record<string, (...args: never[]) => Promise<unknown>>;
type Topic = 'lifecycle' | 'network' | 'system' | 'purchase' | 'server' | 'user' | 'token' | 'push';

/** One run of the app. Once it is killed, nothing that its code still does reaches the world. */
export class AppProcess {
  alive = true;
  /** The sound that the app itself is looping. */
  playing: string | null = null;
  private callsLeft = Infinity;
  private interruption = () => {};
  private timers = new Set<{ at: number; run(): void }>();
  private handlers = new Map<Topic, Set<(value: never) => void>>();

  kill() {
    this.alive = false;
    this.playing = null;
    this.timers.clear();
  }

  /** Strikes after that many more calls to the outside. True if it replaces one still to come. */
  interrupt(afterCalls: number, interruption = () => this.kill()): boolean {
    const wasWaiting = this.callsLeft >= 0;
    Object.assign(this, { callsLeft: afterCalls, interruption });
    return wasWaiting;
  }

  /** Makes each call a point at which the app can die. */
  mortal<Service extends Calls>(service: Service): Service {
    const guarded: Calls = {};
    for (const name in service) {
      guarded[name] = (...args) => {
        if (this.callsLeft-- === 0) this.interruption();
        return this.alive ? service[name]!(...args) : never();
      };
    }
    return guarded as Service;
  }

  on =
    <Value>(topic: Topic) =>
    (handler: (value: Value) => void) => {
      const handlers = this.handlers.get(topic) ?? new Set();
      this.handlers.set(topic, handlers.add(handler));
      return () => void handlers.delete(handler);
    };

  emit(topic: Topic, value?: unknown) {
    if (!this.alive) return;
    for (const handler of [...(this.handlers.get(topic) ?? [])]) handler(value as never);
  }

  /** Timers and subscriptions that the app has not let go of. */
  get heldCount() {
    return [...this.handlers.values()].reduce((sum, { size }) => sum + size, this.timers.size);
  }

  setTimer(at: number, run: () => void) {
    const timer = { at, run };
    if (this.alive) this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  get nextTimerAt() {
    return Math.min(...[...this.timers].map(({ at }) => at));
  }

  runTimers(now: number) {
    for (const timer of [...this.timers]) {
      if (timer.at <= now && this.timers.delete(timer)) timer.run();
    }
  }
}
