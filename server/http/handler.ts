import type { FunctionName, RequestOf, ResultOf } from '@shared/api/requests';
import type { Services } from '../services/types';

export interface Caller {
  userId: string;
  /** When the caller last gave a password or a provider's credential. */
  signedInAt: number;
}

export type Call = Services & Caller;

/** A function's own work. It refuses by throwing a `Refusal`. */
export type Handler<Name extends FunctionName> = (
  request: RequestOf<Name>,
  call: Call,
) => Promise<ResultOf<Name> extends null ? void : ResultOf<Name>>;
