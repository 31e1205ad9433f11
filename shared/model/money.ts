import * as z from 'zod/mini';
import { MAX_SNOOZES } from '../limits';
import { priceTierSchema } from './alarm';
import * as field from './fields';

/** `amountCents` is hundredths of the currency's unit, also where the currency has no cents. */
export const moneySchema = z.object({
  amountCents: field.intBetween(0, 1_000_000_000),
  currency: field.currency,
});

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  productId: field.text(100, 1),
  /** Apple's transaction id, or Google's purchase token. */
  transactionId: field.text(2000, 1),
});

/** The one snooze that a payment bought. */
export const paidSnoozeSchema = z.object({
  wakeEventId: field.uuid,
  snoozeNumber: field.intBetween(1, MAX_SNOOZES),
  localDate: field.calendarDate,
  chargedAt: field.instant,
});

const paymentSchema = z.extend(moneySchema, {
  id: field.uuid,
  priceTier: priceTierSchema,
  storeTransactionId: z.string(),
  refundedAt: z.nullable(field.instant),
});

export const snoozeChargeSchema = z.extend(paymentSchema, paidSnoozeSchema.shape);

export const creditSchema = z.extend(paymentSchema, { spentAt: z.nullable(field.instant) });

/** A receipt as the phone presents it to the server. A snooze payment without a snooze is a credit. */
export const purchaseClaimSchema = z.object({
  receipt: receiptSchema,
  /** The price that the phone was shown, for a store that does not tell the server. */
  price: z.nullable(moneySchema),
  snooze: z.nullable(paidSnoozeSchema),
});

export type Money = z.infer<typeof moneySchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type PaidSnooze = z.infer<typeof paidSnoozeSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type SnoozeCharge = z.infer<typeof snoozeChargeSchema>;
export type Credit = z.infer<typeof creditSchema>;
export type PurchaseClaim = z.infer<typeof purchaseClaimSchema>;

export const isSpendable = (credit: Credit): boolean =>
  credit.spentAt === null && credit.refundedAt === null;
