export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  setString(key: string, value: string): void;
  remove(key: string): void;
}

/** Keys consist of letters, digits, ".", "-" and "_". */
export interface SecureStore {
  getSecret(key: string): Promise<string | undefined>;
  setSecret(key: string, secret: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
