import type { ComponentType } from 'react';

import type { AgendaAdapters } from './AgendaAdapters';
import type { AudioAdapters } from './AudioAdapters';
import type { BackupAdapters } from './BackupAdapters';
import type { CameraAdapters } from './CameraAdapters';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DrawingAdapters } from './DrawingAdapters';
import type { FileStorage } from './FileStorage';
import type { LibraryAdapters } from './LibraryAdapters';
import type { NotesAdapters } from './NotesAdapters';
import type { PagerProps } from './Pager';
import type { SecureStorage } from './SecureStorage';
import type { SqlConnection } from './SqlConnection';

export type CoreAdapters = {
  openDatabase: () => Promise<SqlConnection>;
  fileStorage: FileStorage;
  secureStorage: SecureStorage;
  Pager: ComponentType<PagerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

/** Everything that depends on the device. The entry point passes the implementations in. */
export type Adapters = CoreAdapters &
  AudioAdapters &
  CameraAdapters &
  DrawingAdapters &
  NotesAdapters &
  BackupAdapters &
  LibraryAdapters &
  AgendaAdapters;
