import { useGetFolderAgendasQuery } from '../store/endpoints/agenda';
import type { FolderAgenda } from '../types/agenda';

/** Returns null when the folder has nothing pending, and undefined while that is unknown. */
export function useFolderAgenda(folderId: string): FolderAgenda | null | undefined {
  const { data: agendas } = useGetFolderAgendasQuery();
  return agendas && (agendas[folderId] ?? null);
}
