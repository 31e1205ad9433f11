export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  now(): number;
  settings(): { timeZone: string; uses24Hour: boolean };
  after(ms: number, run: () => void): Unsubscribe;
}

export interface Chance {
  random(): number;
  uuid(): string;
}

export interface Lifecycle {
  isInForeground(): boolean;
  onChange(handler: (inForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  /** Calls back with the present state too. */
  onChange(handler: (online: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  record(error: unknown): void | Promise<void>;
  setUser(id: string | null): void;
}
