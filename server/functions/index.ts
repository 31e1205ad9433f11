import type { FunctionName } from '@shared/api/requests';
import type { Handler } from '../http/handler';
import { confirmNudges } from './confirmNudges';
import { createInvite } from './createInvite';
import { deleteAccount } from './deleteAccount';
import { ensureProfile } from './ensureProfile';
import { holdCredit } from './holdCredit';
import { joinInvite } from './joinInvite';
import { markChallenge } from './markChallenge';
import { postStatus } from './postStatus';
import { reportCrash } from './reportCrash';
import { sendNudge } from './sendNudge';
import { spendCredit } from './spendCredit';
import { syncAlarms } from './syncAlarms';
import { unpair } from './unpair';
import { verifyPurchase } from './verifyPurchase';
import { withdrawChallenge } from './withdrawChallenge';
import { writeChallenge } from './writeChallenge';

export const handlers: { [Name in FunctionName]: Handler<Name> } = {
  confirmNudges,
  createInvite,
  deleteAccount,
  ensureProfile,
  holdCredit,
  joinInvite,
  markChallenge,
  postStatus,
  reportCrash,
  sendNudge,
  spendCredit,
  syncAlarms,
  unpair,
  verifyPurchase,
  withdrawChallenge,
  writeChallenge,
};
