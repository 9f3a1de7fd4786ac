import type { Adapters } from '../adapters/Adapters';
import { SECURE_KEYS } from '../adapters/SecureStorage';
import { openNotebookDatabase } from '../db/database';
import { defineDeviceValue } from '../db/repositories/deviceValues';
import type { ServiceContext } from './ServiceContext';

const isInitialized = defineDeviceValue<true>('isInitialized');

export async function openNotebook(adapters: Adapters): Promise<ServiceContext> {
  const database = await openNotebookDatabase(await adapters.openDatabase());

  if (!(await database.read(isInitialized.get))) {
    // The iOS keychain survives a reinstall, so a new database could inherit a PIN or a token.
    await Promise.all(SECURE_KEYS.map((key) => adapters.secureStorage.deleteItem(key)));
    await database.write((session) => isInitialized.set(session, true));
  }
  return { database, adapters };
}
