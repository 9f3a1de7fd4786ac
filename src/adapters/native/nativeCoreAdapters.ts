import type { CoreAdapters } from '../Adapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileStorage } from './nativeFileStorage';
import { NativePager } from './NativePager';
import { nativeSecureStorage } from './nativeSecureStorage';
import { openNativeDatabase } from './openNativeDatabase';

export const nativeCoreAdapters: CoreAdapters = {
  openDatabase: openNativeDatabase,
  fileStorage: nativeFileStorage,
  secureStorage: nativeSecureStorage,
  Pager: NativePager,
  DateTimePicker: NativeDateTimePicker,
};
