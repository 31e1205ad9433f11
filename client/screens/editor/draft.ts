import { createContext } from 'react';
import type { Alarm } from '@shared/model/alarm';
import { useProvided } from '@/hooks/useProvided';

interface Draft {
  draft: Alarm;
  /** The alarm as it is stored. Undefined for a new one. */
  stored: Alarm | undefined;
  revise(patch: Partial<Alarm>): void;
  /** Closes the editor without asking, once its work is saved or deleted. */
  finish(): void;
}

export const DraftContext = createContext<Draft | null>(null);

export const useDraft = () => useProvided(DraftContext);
