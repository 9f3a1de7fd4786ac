import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileStorage } from './FakeFileStorage';
import { FakePager } from './FakePager';
import { FakeSecureStorage } from './FakeSecureStorage';
import type { FakeSqlite } from './FakeSqlite';

export function createFakeCoreAdapters(sqlite: FakeSqlite) {
  return {
    sqlite,
    openDatabase: async () => sqlite.openAppConnection(),
    fileStorage: new FakeFileStorage(),
    secureStorage: new FakeSecureStorage(),
    Pager: FakePager,
    DateTimePicker: FakeDateTimePicker,
  };
}
