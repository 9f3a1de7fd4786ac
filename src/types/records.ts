import type { BlockContent } from './blockContent';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const FOLDER_COLORS = [
  'blue',
  'teal',
  'green',
  'amber',
  'red',
  'pink',
  'purple',
  'slate',
] as const;
export type FolderColor = (typeof FOLDER_COLORS)[number];

export const SECTIONS = ['general', 'summaries', 'homework', 'teacher'] as const;
export type Section = (typeof SECTIONS)[number];

export type AuthorRole = 'student' | 'teacher';

export const REMINDER_OFFSETS_MIN = [0, 15, 60, 1440] as const;
export type ReminderOffsetMin = (typeof REMINDER_OFFSETS_MIN)[number];

export type AgendaStatus = 'pending' | 'done';

/** Ordered parents first. */
export const RECORD_TYPES = ['folder', 'classEntry', 'block', 'agendaItem'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A local calendar day as `yyyy-MM-dd`. It never passes through UTC. */
export type CalendarDate = string;

export type RecordMetadata = {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
  /** A random UUID that identifies the last write. */
  writeId: string;
};

export type Folder = RecordMetadata & {
  name: string;
  color: FolderColor;
  /** The read-aloud language. Null follows the app language. */
  speechLanguage: Language | null;
  /** The label last used in teacher mode in this folder. */
  teacherLabel: string | null;
};

export type ClassEntry = RecordMetadata & {
  folderId: string;
  number: number;
  date: CalendarDate;
  title: string | null;
};

export type Block<Content extends BlockContent = BlockContent> = RecordMetadata & {
  classId: string;
  section: Section;
  /** A floating-point sort key, so that a move writes one row. */
  position: number;
  authorRole: AuthorRole;
  teacherLabel: string | null;
  /** A random UUID that changes only when `content` changes. */
  contentVersion: string;
  /** On the copy of a version that lost a conflict, the id of the original block. */
  conflictOfId: string | null;
  content: Content;
};

export type AgendaItem = RecordMetadata & {
  folderId: string;
  classId: string | null;
  title: string;
  dueAt: Timestamp;
  reminderOffsetMin: ReminderOffsetMin | null;
  status: AgendaStatus;
  completedAt: Timestamp | null;
};

export type RecordsByType = {
  folder: Folder;
  classEntry: ClassEntry;
  block: Block;
  agendaItem: AgendaItem;
};

/** The fields of a record that a feature sets. The write path sets the metadata. */
export type RecordFields<Type extends RecordType> = Omit<RecordsByType[Type], keyof RecordMetadata>;

export type RecordReference = { type: RecordType; id: string };

/** What remains of a purged record, so that other devices learn of the purge. */
export type Tombstone = RecordMetadata & { type: RecordType; purgedAt: Timestamp };

/** The class and section that receive a block. */
export type BlockTarget = { classId: string; section: Section };

/** Who performs a write. Services authorize changes to teacher blocks against it. */
export type Actor =
  | { role: 'student' }
  | { role: 'teacher'; classId: string; label: string | null }
  /** Someone who entered the teacher PIN for one delete, restore or purge. */
  | { role: 'pinHolder' };

export const STUDENT_ACTOR: Actor = { role: 'student' };
