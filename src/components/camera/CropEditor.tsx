import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../../config/tokens';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDialog } from '../../hooks/useDialog';
import type { PhotoCapture } from '../../hooks/usePhotoCapture';
import type { SourceImage } from '../../services/images';
import type { CropRect } from '../../types/image';
import { NO_EDIT, rotateEdit, type CropEdge } from '../../utils/crop';
import { Button } from '../Button';
import { ControlsLayout } from '../ControlsLayout';
import { HeaderSaveButton } from '../HeaderSaveButton';
import { ScreenHeader } from '../ScreenHeader';
import { DarkScreen } from '../viewer/DarkScreen';
import { CaptureTool } from './CaptureTool';
import { CropCanvas } from './CropCanvas';
import { CropEdgeButtons } from './CropEdgeButtons';

type CropEditorProps = { source: SourceImage; capture: PhotoCapture };

export function CropEditor({ source, capture }: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const [edit, setEdit] = useState(NO_EDIT);
  const [selectedEdge, setSelectedEdge] = useState<CropEdge | null>(null);
  const { totalCount, isBusy } = capture;
  const count = capture.queue.length;

  function setCrop(crop: CropRect): void {
    setEdit({ ...edit, crop });
  }

  async function confirmDiscard(): Promise<void> {
    const discardAll = { id: 'discard', label: t('common.discard'), variant: 'danger' } as const;
    const discardCurrent = {
      id: 'discard-current',
      label: t('camera.crop.discardCurrent'),
      variant: 'dangerTinted',
    } as const;
    const choice = await showDialog({
      title: t('camera.crop.discardTitle', { count }),
      message: t('camera.crop.discardMessage', { count }),
      actions: count > 1 ? [discardAll, discardCurrent] : [discardAll],
      cancelLabel: t('common.keepEditing'),
    });
    if (choice !== null) {
      capture.discardPhotos(choice === 'discard' ? count : 1);
    }
  }

  useBackHandler(() => void confirmDiscard());

  const position = t('camera.crop.position', { number: totalCount - count + 1, total: totalCount });
  const header = (
    <ScreenHeader
      title={t('camera.crop.title')}
      subtitle={totalCount > 1 ? position : undefined}
      leading="close"
      onLeadingPress={() => void confirmDiscard()}
      actions={
        <HeaderSaveButton
          isLoading={isBusy}
          onPress={() => capture.savePhotos(1, edit)}
          testID="crop-save"
        />
      }
    />
  );
  const controls = (
    <View style={styles.controls}>
      {selectedEdge && (
        <CropEdgeButtons
          crop={edit.crop}
          edge={selectedEdge}
          onEdgeChange={setSelectedEdge}
          onCropChange={setCrop}
        />
      )}
      <View style={styles.tools}>
        <CaptureTool
          icon="reload"
          label={t('camera.crop.rotate')}
          onPress={() => setEdit(rotateEdit(edit))}
          testID="crop-rotate"
        />
        <CaptureTool
          icon="crop"
          label={t('camera.crop.adjust')}
          aria-expanded={selectedEdge !== null}
          onPress={() => setSelectedEdge(selectedEdge ? null : 'left')}
          testID="crop-edges"
        />
        <CaptureTool
          icon="scan"
          label={t('camera.crop.reset')}
          disabled={edit === NO_EDIT}
          onPress={() => setEdit(NO_EDIT)}
          testID="crop-reset"
        />
      </View>
      {count > 1 && !selectedEdge && (
        <Button
          label={t('camera.crop.saveAll', { count })}
          variant="tinted"
          disabled={isBusy}
          onPress={() => capture.savePhotos(count, edit)}
          testID="crop-save-all"
        />
      )}
    </View>
  );

  return (
    <DarkScreen header={header} testID="crop-editor">
      <ControlsLayout controls={controls}>
        <CropCanvas
          source={source}
          edit={edit}
          selectedEdge={selectedEdge}
          onCropChange={setCrop}
        />
      </ControlsLayout>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
