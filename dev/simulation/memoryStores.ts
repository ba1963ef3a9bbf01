import type { KeyValueStore, SecureStore } from '../../src/services/platform/storage';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  isFull = false;

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    if (this.isFull) throw new Error('No space left on device');
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.values.delete(key);
  }
}

export class MemorySecureStore implements SecureStore {
  readonly secrets = new Map<string, string>();

  async getSecret(key: string): Promise<string | undefined> {
    return this.secrets.get(key);
  }

  async setSecret(key: string, secret: string): Promise<void> {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store would reject key ${key}`);
    this.secrets.set(key, secret);
  }

  async removeSecret(key: string): Promise<void> {
    this.secrets.delete(key);
  }
}
