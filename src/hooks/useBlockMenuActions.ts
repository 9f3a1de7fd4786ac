import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../context/OverlayContext';
import type { Block } from '../types/records';
import type { RootScreenProps } from '../types/routes';
import { getCaption, getFileIds } from '../utils/blockContent';
import { getWriteOverParams } from '../utils/writeOver';
import { useActor } from './useActor';
import { useCanEditBlock } from './useCanEditBlock';
import { useRecordRemoval } from './useRecordRemoval';
import { useShareBlockFile } from './useShareBlockFile';

const EDITOR_ROUTES = {
  text: 'TextEditor',
  drawing: 'DrawingEditor',
  grid: 'GridEditor',
  photo: null,
  video: null,
  audio: null,
} as const;

type BlockMenuHandlers = {
  onEditCaption: () => void;
  onMove: () => void;
  onSharePdf: () => void;
  /** Null for the first block, as `onMoveDown` is for the last. */
  onMoveUp: (() => void) | null;
  onMoveDown: (() => void) | null;
};

/** Returns a function that lists what the current actor can do with the block. */
export function useBlockMenuActions(block: Block, handlers: BlockMenuHandlers): () => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Class'>['navigation']>();
  const actor = useActor(block.classId);
  const canEdit = useCanEditBlock(block);
  const { removeBlock } = useRecordRemoval();
  const shareBlockFile = useShareBlockFile();

  const { id: blockId, classId, section, content } = block;
  const target = { classId, section };
  const isImage = content.kind === 'photo' || content.kind === 'drawing';

  function listViewActions(): (MenuAction | false)[] {
    const writeOverParams = isImage ? getWriteOverParams(block, actor) : null;
    return [
      writeOverParams !== null && {
        label: t('notebook.block.writeOver'),
        icon: 'brush',
        testID: 'block-menu-write-over',
        onPress: () => {
          navigation.setParams({ section: writeOverParams.target.section });
          navigation.navigate('DrawingEditor', writeOverParams);
        },
      },
      (isImage || content.kind === 'text') && {
        label: t('notebook.block.enlarge'),
        icon: 'expand',
        testID: 'block-menu-enlarge',
        onPress: () =>
          isImage
            ? navigation.navigate('ImageViewer', { blockId })
            : navigation.navigate('Reader', { target, blockId, startsSpeaking: false }),
      },
    ];
  }

  function listShareActions(): (MenuAction | false)[] {
    const [fileId] = getFileIds(content);
    const isRecording = content.kind === 'audio' || content.kind === 'video';
    return [
      fileId !== undefined && {
        label: t('notebook.block.shareFile'),
        icon: 'share-outline',
        testID: 'block-menu-share-file',
        onPress: () => void shareBlockFile(blockId, fileId),
      },
      !isRecording && {
        label: t('notebook.block.sharePdf'),
        icon: 'document-text',
        testID: 'block-menu-share-pdf',
        onPress: handlers.onSharePdf,
      },
    ];
  }

  function listEditActions(): (MenuAction | false)[] {
    const editorRoute = EDITOR_ROUTES[content.kind];
    return [
      editorRoute !== null && {
        label: t('common.edit'),
        icon: 'pencil',
        testID: 'block-menu-edit',
        onPress: () => navigation.navigate(editorRoute, { target, blockId }),
      },
      content.kind !== 'text' && {
        label: t(getCaption(content) ? 'notebook.block.editCaption' : 'notebook.block.addCaption'),
        icon: 'chatbox-ellipses',
        testID: 'block-menu-caption',
        onPress: handlers.onEditCaption,
      },
    ];
  }

  function listArrangeActions(): (MenuAction | false)[] {
    return [
      handlers.onMoveUp !== null && {
        label: t('notebook.block.moveUp'),
        icon: 'arrow-up',
        testID: 'block-menu-move-up',
        onPress: handlers.onMoveUp,
      },
      handlers.onMoveDown !== null && {
        label: t('notebook.block.moveDown'),
        icon: 'arrow-down',
        testID: 'block-menu-move-down',
        onPress: handlers.onMoveDown,
      },
      actor.role === 'student' && {
        label: t('notebook.block.move'),
        icon: 'folder-open',
        testID: 'block-menu-move',
        onPress: handlers.onMove,
      },
      {
        label: t('common.delete'),
        icon: 'trash',
        isDestructive: true,
        testID: 'block-menu-delete',
        onPress: () => void removeBlock(block, actor),
      },
    ];
  }

  return () => {
    const actions = canEdit
      ? [...listEditActions(), ...listViewActions(), ...listShareActions(), ...listArrangeActions()]
      : [...listViewActions(), ...listShareActions()];
    return actions.filter((action) => action !== false);
  };
}
