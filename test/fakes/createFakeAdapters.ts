import type { Adapters } from '../../src/adapters/Adapters';
import { createFakeAgendaAdapters } from './createFakeAgendaAdapters';
import { createFakeAudioAdapters } from './createFakeAudioAdapters';
import { createFakeBackupAdapters } from './createFakeBackupAdapters';
import { createFakeCameraAdapters } from './createFakeCameraAdapters';
import { createFakeCoreAdapters } from './createFakeCoreAdapters';
import { createFakeDrawingAdapters } from './createFakeDrawingAdapters';
import { createFakeLibraryAdapters } from './createFakeLibraryAdapters';
import { createFakeNotesAdapters } from './createFakeNotesAdapters';
import { FakeSqlite } from './FakeSqlite';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters(sqlite = new FakeSqlite()) {
  const core = createFakeCoreAdapters(sqlite);
  return {
    ...core,
    ...createFakeAgendaAdapters(),
    ...createFakeLibraryAdapters(core),
    ...createFakeBackupAdapters(),
    ...createFakeNotesAdapters(),
    ...createFakeDrawingAdapters(),
    ...createFakeCameraAdapters(core),
    ...createFakeAudioAdapters(core),
  } satisfies Adapters;
}
