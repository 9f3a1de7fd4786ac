import type { Adapters } from '../../src/adapters/Adapters';
import { createFakeCoreAdapters } from './createFakeCoreAdapters';
import { FakeSqlite } from './FakeSqlite';
import { createFakeAudioAdapters } from './createFakeAudioAdapters';
import { createFakeCameraAdapters } from './createFakeCameraAdapters';
import { createFakeDrawingAdapters } from './createFakeDrawingAdapters';
import { createFakeNotesAdapters } from './createFakeNotesAdapters';
import { createFakeBackupAdapters } from './createFakeBackupAdapters';
import { createFakeLibraryAdapters } from './createFakeLibraryAdapters';
import { createFakeAgendaAdapters } from './createFakeAgendaAdapters';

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
