export const SECURE_KEYS = ['teacherPin', 'backupToken'] as const;
export type SecureKey = (typeof SECURE_KEYS)[number];

/** The platform's keychain or keystore. */
export interface SecureStorage {
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  deleteItem(key: SecureKey): Promise<void>;
}
