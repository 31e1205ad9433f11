import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppState, Twinbell } from '@/flows/app';

export const AppContext = createContext<Twinbell | null>(null);

export function useApp(): Twinbell {
  const app = use(AppContext);
  if (!app) throw new Error('This screen must be inside the app.');
  return app;
}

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
