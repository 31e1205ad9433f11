import { sendNudge } from '@/flows/partner/nudges';
import { createInvite, joinInvite, unpair } from '@/flows/partner/pairing';
import { withdrawQuestion, writeQuestion } from '@/flows/partner/questions';
import type { Session } from '@/flows/session';
import { useBound, useSession } from './session';

/** Names one request across its retries, so that the server counts it once. */
const newRequestId = ({ services }: Session) => services.chance.uuid();

const FLOWS = {
  createInvite,
  joinInvite,
  newRequestId,
  sendNudge,
  unpair,
  withdrawQuestion,
  writeQuestion,
};

export const usePartnerActions = () => useBound(useSession(), FLOWS);
