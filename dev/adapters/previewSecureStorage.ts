import type { SecureStorage } from '../../src/adapters/SecureStorage';

/** A browser has no keychain, so the preview keeps these values unencrypted. */
export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};
