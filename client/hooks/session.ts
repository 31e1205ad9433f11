import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { hasPro } from '@shared/model/user';
import type { Session } from '@/flows/session';
import type { AccountState } from '@/stores/accountStore';
import type { RuntimeState } from '@/stores/runtimeStore';
import { useProvided } from './useProvided';

export const SessionContext = createContext<Session | null>(null);

export const useSession = () => useProvided(SessionContext);

export const useAccount = <Value>(select: (state: AccountState) => Value): Value =>
  useStore(useSession().store, select);

export const useRuntime = <Value>(select: (state: RuntimeState) => Value): Value =>
  useStore(useSession().runtime, select);

export const useProfile = () => useAccount((state) => state.profile);
export const useIsPro = () => useAccount((state) => hasPro(state.profile));

type Flows<Subject> = Record<string, (subject: Subject, ...rest: never[]) => unknown>;

type Bound<All> = {
  [Name in keyof All]: All[Name] extends (subject: never, ...rest: infer Rest) => infer Result
    ? (...rest: Rest) => Result
    : never;
};

/** Flows with their first argument filled in. */
export function useBound<Subject, All extends Flows<Subject>>(subject: Subject, flows: All) {
  return useMemo(() => {
    const bound = Object.entries(flows).map(([name, flow]) => [name, flow.bind(null, subject)]);
    return Object.fromEntries(bound) as Bound<All>;
  }, [subject, flows]);
}
