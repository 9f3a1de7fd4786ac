import { skipToken } from '@reduxjs/toolkit/query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BLOCK_KIND_ICONS } from '../../config/icons';
import { radius } from '../../config/tokens';
import { useGetMediaFileQuery } from '../../store/endpoints/mediaFiles';
import type { TrashEntry } from '../../types/trash';
import { IconTile } from '../IconTile';

const PREVIEW_SIZE = 56;
const RECORD_ICONS = {
  folder: 'folder',
  classEntry: 'book',
  block: 'document',
  agendaItem: 'calendar',
} as const;

/** A block's thumbnail when it has one on this phone, and otherwise an icon. */
export function TrashEntryPreview({ entry }: { entry: TrashEntry }): ReactElement {
  const { block, folderColor, type } = entry;
  const { currentData: resolved } = useGetMediaFileQuery(block?.imageFileId ?? skipToken);
  const uri = resolved?.thumbnailUri;

  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="memory"
        recyclingKey={uri}
        style={styles.image}
        testID="trash-entry-image"
      />
    );
  }
  const icon = block ? BLOCK_KIND_ICONS[block.kind] : RECORD_ICONS[type];
  return <IconTile icon={icon} color={folderColor} size={PREVIEW_SIZE} />;
}

const styles = StyleSheet.create({
  image: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.control },
});
