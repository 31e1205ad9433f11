import type { FunctionName } from '@shared/api/requests';
import type { StatusSnapshot } from '@shared/model/partner';
import type { User } from '@shared/model/user';
import { numberedId } from './chance';
import type { Phone } from './phone';
import { aUser } from './records';
import { ServerAccount, type Handlers } from './serverAccount';

/** Lets everything run that is not waiting for time to pass. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

/** True time, the server, and the phones that share them. */
export class World {
  phones: Phone[] = [];
  server: 'up' | 'down' | 'hanging' = 'up';
  statuses = new Map<string, StatusSnapshot>();
  /** Every call that a phone made, whether or not it got through. */
  calls: { name: FunctionName; request: unknown; at: number }[] = [];
  /** Answers in place of the account's own. */
  overrides: Handlers = {};
  private accounts = new Map<string, ServerAccount>();

  constructor(public now: number) {}

  account(id = 'ada'): ServerAccount {
    if (!this.accounts.has(id)) {
      const accountToken = numberedId(900 + this.accounts.size);
      this.accounts.set(id, new ServerAccount(aUser({ id, accountToken }), () => this.now));
    }
    return this.accounts.get(id)!;
  }

  /** Tells the listeners that the server's documents may have changed. */
  notify() {
    this.phones.forEach((phone) => phone.process.emit('server'));
  }

  async publish() {
    this.notify();
    await settle();
  }

  changeProfile(patch: Partial<User>) {
    this.account().profile = { ...this.account().profile, ...patch };
    return this.publish();
  }

  async passUntil(end: number) {
    while (this.now < end) {
      const from = this.now;
      this.now = Math.max(from, Math.min(...this.phones.map((phone) => phone.nextStop(end))));
      this.phones.forEach((phone) => phone.catchUp(this.now - from));
      if (this.phones.some((phone) => phone.process.alive)) await settle();
    }
  }

  pass = (ms: number) => this.passUntil(this.now + ms);
}
