import {
  isSameCode,
  noteSeen,
  removeCode,
  saveCode,
  setDisplayName,
  setMonthlyCap,
  setPreferences,
} from '@/flows/account/preferences';
import { useBound, useSession } from './session';

export { isSameCode };

const FLOWS = { noteSeen, removeCode, saveCode, setDisplayName, setMonthlyCap, setPreferences };

export const usePreferenceActions = () => useBound(useSession(), FLOWS);
