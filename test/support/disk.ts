import type { KeyValueStorage } from '@/services/device';

export class Disk {
  files = new Map<string, string>();
  /** How many more writes succeed before the disk is full. */
  writesLeft = Infinity;
  unreadable = false;

  readonly storage = {
    getItem: async (key: string) => {
      if (this.unreadable) throw new Error('The disk cannot be read.');
      return this.files.get(key) ?? null;
    },
    setItem: async (key: string, value: string) => {
      if (this.writesLeft-- <= 0) throw new Error('The disk is full.');
      this.files.set(key, value);
    },
    getAllKeys: async () => [...this.files.keys()],
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => this.files.delete(key)),
  } satisfies KeyValueStorage;
}
