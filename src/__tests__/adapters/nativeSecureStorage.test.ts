import { setItemAsync } from 'expo-secure-store';

import { nativeSecureStorage as storage } from '../../adapters/native/nativeSecureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('returns a value until it is deleted', async () => {
  await storage.setItem('teacherPin', 'hash');
  expect(await storage.getItem('teacherPin')).toBe('hash');

  await storage.deleteItem('teacherPin');
  expect(await storage.getItem('teacherPin')).toBeNull();
});

it('keeps values out of keychain transfers to another phone', async () => {
  await storage.setItem('backupToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('backupToken', 'token', {
    keychainAccessible: 'this-device-only',
  });
});
