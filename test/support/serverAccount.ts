import { Refusal } from '@shared/api/refusals';
import type { FunctionName, RequestOf } from '@shared/api/requests';
import { paymentId } from '@shared/ids';
import type { Alarm } from '@shared/model/alarm';
import type { PartnerChallenge, StatusReport } from '@shared/model/partner';
import type { User } from '@shared/model/user';
import type { WakeEvent } from '@shared/model/wakeEvent';
import { listPrice, planOfProduct, tierOfProduct } from '@shared/products';
import type { FeedName, Feeds } from '@/services/backend';
import { mergeAlarms } from '../../server/account/mergeAlarms';

export type Handlers = { [Name in FunctionName]?: (request: RequestOf<Name>) => unknown };

class Feed<Item extends { id: string }> {
  byId = new Map<string, Item>();
  writes: string[] = [];

  put(item: Item) {
    this.byId.set(item.id, item);
    this.writes.push(item.id);
  }

  since = (cursor: number) =>
    [...new Set(this.writes.slice(cursor))].map((id) => this.byId.get(id)!);
  all = () => [...this.byId.values()];
}

/** What the server holds for one account, and the least of its functions that the flows need. */
export class ServerAccount {
  feeds: { [Name in FeedName]: Feed<Feeds[Name]> } = {
    alarms: new Feed(),
    wakeEvents: new Feed(),
    charges: new Feed(),
    credits: new Feed(),
    nudges: new Feed(),
  };
  /** In the order in which they arrived, repeats included. */
  reports: StatusReport[] = [];
  questions: PartnerChallenge[] = [];

  constructor(
    public profile: User,
    private now: () => number,
  ) {}

  saveWakeEvent(event: WakeEvent) {
    const isFinal = this.feeds.wakeEvents.byId.get(event.id)?.status === 'awake';
    if (!isFinal || event.status === 'awake') this.feeds.wakeEvents.put(event);
  }

  private unspentCredit(id: string) {
    const credit = this.feeds.credits.byId.get(id);
    if (credit?.spentAt !== null) throw new Refusal('credit-unavailable');
    return credit;
  }

  readonly handlers: Handlers = {
    ensureProfile: () => this.profile,
    syncAlarms: ({ alarms, deletions }) => {
      const feed = this.feeds.alarms;
      deletions.forEach((deletion) => feed.put(deletion));
      const stored = feed.all().filter((it): it is Alarm => !('deletedAt' in it));
      const edits = alarms.filter((it) => !('deletedAt' in (feed.byId.get(it.id) ?? it)));
      const { accepted, refusedIds } = mergeAlarms(this.profile, stored, edits);
      accepted.forEach((alarm) => feed.put(alarm));
      return { refusedIds };
    },
    postStatus: ({ pairingId, reports }) => {
      if (pairingId !== this.profile.pairingId) throw new Refusal('not-paired');
      // The server ignores what a clock that is ahead says of mornings still to come.
      const isCredible = (it: StatusReport) =>
        it.status !== 'missed' || it.scheduledAt <= this.now();
      this.reports.push(...reports.filter(isCredible));
    },
    verifyPurchase: ({ receipt: { productId, transactionId }, price, snooze }) => {
      const priceTier = tierOfProduct(productId);
      if (!priceTier) {
        const proStatus = planOfProduct(productId) === 'monthly' ? 'subscription' : 'lifetime';
        this.profile = { ...this.profile, proStatus };
        return { recorded: 'pro', proStatus };
      }
      const { charges, credits } = this.feeds;
      const id = paymentId(transactionId);
      const facts = { id, priceTier, storeTransactionId: transactionId, refundedAt: null };
      const payment = { ...(price ?? listPrice(priceTier)), ...facts };
      if (!charges.byId.has(id) && !credits.byId.has(id)) {
        if (snooze) charges.put({ ...payment, ...snooze });
        else credits.put({ ...payment, spentAt: null });
      }
      const recorded = charges.byId.has(id) ? 'charge' : 'credit';
      return { recorded, proStatus: this.profile.proStatus };
    },
    holdCredit: ({ creditId }) => void this.unspentCredit(creditId),
    spendCredit: ({ creditId, snooze }) => {
      const { spentAt: _unspent, ...payment } = this.unspentCredit(creditId);
      this.feeds.charges.put({ ...payment, ...snooze });
      this.feeds.credits.put({ ...payment, spentAt: snooze.chargedAt });
    },
  };
}
