import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '../../hooks/useActor';
import { useClassOptions } from '../../hooks/useClassOptions';
import { useFolderOptions } from '../../hooks/useFolderOptions';
import { useShowError } from '../../hooks/useShowError';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useMoveBlockMutation } from '../../store/endpoints/blocks';
import { useGetClassQuery } from '../../store/endpoints/classEntries';
import { SECTIONS, type Block } from '../../types/records';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';

type MoveBlockSheetProps = { block: Block; onClose: () => void };

export function MoveBlockSheet({ block, onClose }: MoveBlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();
  const showSnackbar = useSnackbar();
  const actor = useActor(block.classId);
  const [moveBlock, { isLoading: isMoving }] = useMoveBlockMutation();

  const { data: currentClass } = useGetClassQuery(block.classId);
  const [pickedFolderId, setPickedFolderId] = useState<string>();
  const [pickedClassId, setPickedClassId] = useState(block.classId);
  const [section, setSection] = useState(block.section);

  const folderId = pickedFolderId ?? currentClass?.folder.id;
  const folderOptions = useFolderOptions();
  const classOptions = useClassOptions(folderId);
  // After a change of folder, its latest class is selected.
  const classId = (classOptions.find(({ value }) => value === pickedClassId) ?? classOptions[0])
    ?.value;
  const sections = SECTIONS.filter((name) => name !== 'teacher' || block.authorRole === 'teacher');

  async function moveToClass(targetClassId: string): Promise<void> {
    const target = { classId: targetClassId, section };
    await moveBlock({ blockId: block.id, target, actor }).unwrap();
    showSnackbar({
      message: t('notebook.block.moved', { section: t(`common.sections.${section}`) }),
    });
    onClose();
  }

  return (
    <Sheet
      title={t('notebook.block.move')}
      testID="move-block"
      onClose={onClose}
      footer={
        <Button
          label={t('notebook.block.moveConfirm')}
          disabled={!classId || (classId === block.classId && section === block.section)}
          isLoading={isMoving}
          testID="move-block-confirm"
          onPress={() => classId && void moveToClass(classId).catch(showError)}
        />
      }
    >
      <SelectField
        label={t('notebook.block.moveFolder')}
        options={folderOptions}
        value={folderId}
        testID="move-block-folder"
        onChange={setPickedFolderId}
      />
      <SelectField
        label={t('notebook.block.moveClass')}
        options={classOptions}
        value={classId}
        placeholder={t('notebook.folder.emptyTitle')}
        disabled={!classId}
        testID="move-block-class"
        onChange={setPickedClassId}
      />
      <ChipGroup
        label={t('notebook.block.moveSection')}
        isLabelVisible
        options={sections.map((name) => ({
          value: name,
          label: t(`common.sections.${name}`),
          testID: `move-block-section-${name}`,
        }))}
        value={section}
        onChange={setSection}
      />
    </Sheet>
  );
}
