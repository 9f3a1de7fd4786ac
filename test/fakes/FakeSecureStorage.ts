import type { SecureKey, SecureStorage } from '../../src/adapters/SecureStorage';

export class FakeSecureStorage implements SecureStorage {
  readonly items = new Map<SecureKey, string>();

  async getItem(key: SecureKey) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: SecureKey, value: string) {
    this.items.set(key, value);
  }

  async deleteItem(key: SecureKey) {
    this.items.delete(key);
  }
}
