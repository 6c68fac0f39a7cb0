import { createMMKV } from 'react-native-mmkv';
import { logFailure } from '../event-log';

const VERSION = 1;

/** Small JSON values in MMKV. Each is stored with its format's version. */
export class KeyValueStore {
  private readonly mmkv;

  constructor(id: 'settings' | 'cache') {
    this.mmkv = createMMKV({ id });
  }

  /** Undefined when the value is missing or damaged. The caller checks its shape. */
  read(key: string): unknown {
    try {
      return (JSON.parse(this.mmkv.getString(key) ?? '{}') as { value?: unknown }).value;
    } catch (error) {
      logFailure(`Reading the stored ${key}`, error);
      return undefined;
    }
  }

  write(key: string, value: unknown): void {
    this.mmkv.set(key, JSON.stringify({ version: VERSION, value }));
  }

  remove(key: string): void {
    this.mmkv.remove(key);
  }
}
