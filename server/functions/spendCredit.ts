import { Refusal } from '@shared/api/refusals';
import { isSpendable } from '@shared/model/money';
import { readProfile } from '../account/profile';
import type { Handler } from '../http/handler';
import { chargeCredit, readPayment } from '../purchases/charges';

export const spendCredit: Handler<'spendCredit'> = ({ creditId, snooze }, call) =>
  call.db.runTransaction(async (tx) => {
    await readProfile(tx, call.db, call.userId);
    const { charge, credit } = await readPayment(tx, call, creditId);
    const isRetry =
      charge?.wakeEventId === snooze.wakeEventId && charge.snoozeNumber === snooze.snoozeNumber;
    if (isRetry) return;
    if (!credit || !isSpendable(credit)) throw new Refusal('credit-unavailable');
    await chargeCredit(tx, call, credit, snooze);
  });
