import { useListFoldersQuery } from '../store/endpoints/folders';
import type { Option } from '../types/option';

export function useFolderOptions(): Option<string>[] {
  const { data: folders = [] } = useListFoldersQuery();
  return folders.map(({ id, name, color }) => ({ value: id, label: name, icon: 'folder', color }));
}
