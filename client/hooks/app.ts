import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppState, Twinbell } from '@/flows/app';
import { useProvided } from './useProvided';

export const AppContext = createContext<Twinbell | null>(null);

export const useApp = () => useProvided(AppContext);

export const useAppState = <Value>(select: (state: AppState) => Value): Value =>
  useStore(useApp().state, select);

const TOAST_MS = 5000;

export function useToastMessage(): string | undefined {
  const { state } = useApp();
  const toast = useAppState((app) => app.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => state.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [state, toast]);
  return toast?.message;
}

/** Lets the app arm the phone and load Firebase once the first screen has been drawn. */
export function useActivation(): void {
  const app = useApp();
  useEffect(() => {
    const idle = requestIdleCallback(app.activate, { timeout: 500 });
    return () => cancelIdleCallback(idle);
  }, [app]);
}
