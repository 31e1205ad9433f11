/** Every reason for which a function refuses, with its HTTP status. */
export const REFUSAL_STATUS = {
  unauthenticated: 401,
  'no-profile': 403,
  'bad-request': 400,
  'too-large': 413,
  'rate-limited': 429,
  internal: 500,
  unreachable: 503,

  'code-unknown': 404,
  'code-expired': 410,
  'code-used': 409,
  'code-own': 409,
  'already-paired': 409,
  'too-many-tries': 429,
  'not-paired': 409,

  'not-ringing': 409,
  'nudges-muted': 409,
  'nudge-cooldown': 429,
  'nudge-limit': 429,
  'push-failed': 502,

  'pro-required': 403,
  'queue-full': 409,

  'receipt-invalid': 422,
  'receipt-foreign': 403,
  'store-unreachable': 503,
  'credit-unavailable': 409,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  /** Server time at which a limit lifts. */
  readonly retryAt: number | undefined;

  constructor(code: RefusalCode, retryAt?: number) {
    super(code);
    this.code = code;
    this.retryAt = retryAt;
  }

  /** Sending the same request again cannot succeed. */
  get isPermanent(): boolean {
    return REFUSAL_STATUS[this.code] < 500 && this.code !== 'unauthenticated';
  }
}

export type Reply<Result> = { serverTime: number } & (
  { result: Result } | { error: { code: RefusalCode; retryAt?: number } }
);
