import { createRecord, getRecord, updateRecord } from '../db/repositories/records';
import type { Folder } from '../types/records';
import { folderInputSchema, parseInput, type FolderInput } from '../utils/validation';
import type { ServiceContext } from './ServiceContext';

export async function createFolder(
  { database }: ServiceContext,
  input: FolderInput,
): Promise<Folder> {
  const fields = parseInput(folderInputSchema, input);
  return database.write((session) =>
    createRecord(session, 'folder', { ...fields, speechLanguage: null, teacherLabel: null }),
  );
}

export async function editFolder(
  context: ServiceContext,
  { folderId, input }: { folderId: string; input: FolderInput },
): Promise<Folder> {
  return updateFolder(context, folderId, parseInput(folderInputSchema, input));
}

export type FolderPreferences = Partial<Pick<Folder, 'speechLanguage' | 'teacherLabel'>>;

export function setFolderPreferences(
  context: ServiceContext,
  { folderId, preferences }: { folderId: string; preferences: FolderPreferences },
): Promise<Folder> {
  return updateFolder(context, folderId, preferences);
}

function updateFolder(
  { database }: ServiceContext,
  folderId: string,
  changes: FolderInput | FolderPreferences,
): Promise<Folder> {
  return database.write(async (session) =>
    updateRecord(session, 'folder', await getRecord(session, 'folder', folderId), changes),
  );
}
