import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { reportError } from '../../lib/sentry';
import type { BackgroundPhoto, OpenedDrawing } from '../../services/drawing/openDrawing';
import { removeReplacedFiles, saveWithRender } from '../../store/drawingThunks';
import { useAppDispatch } from '../../store/hooks';
import type { Drawing } from '../../types/drawing';
import type { BlockEditorParams } from '../../types/routes';
import { createDrawingContent } from '../../utils/drawing/content';
import { normalizeTextBoxes } from '../../utils/drawing/textBoxes';
import { useAppStateChange } from '../useAppStateChange';
import { useBlockWriter } from '../useBlockWriter';
import { useSnackbar } from '../useSnackbar';

const DRAFT_DELAY_MS = 600;
// Continuous drawing or dictation postpones a plain debounce indefinitely.
const MAX_DRAFT_DELAY_MS = 1500;

export type DrawingWriter = {
  isDirty: boolean;
  /** Each ends the editing session when it resolves, and leaves it open when it rejects. */
  save: () => Promise<void>;
  discard: () => Promise<void>;
};

/** Keeps a draft of every change, until the drawing is saved or discarded. */
export function useDrawingWriter(
  params: BlockEditorParams,
  opened: OpenedDrawing,
  drawing: Drawing,
  photo: BackgroundPhoto | null,
): DrawingWriter {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { editable, caption, fonts } = opened;
  const writer = useBlockWriter(params, editable);
  const isClosing = useRef(false);
  const hasReportedDraftFailure = useRef(false);
  const isDirty = editable.draft !== null || drawing !== opened.drawing || photo !== opened.photo;

  async function writeDraft(): Promise<void> {
    if (isClosing.current) {
      return;
    }
    // The draft references the photo on any paper, so that undo can bring it back.
    const references = { backgroundFileId: photo?.fileId ?? null, renderFileId: null, caption };
    try {
      await (isDirty
        ? writer.saveDraft(createDrawingContent(normalizeTextBoxes(drawing), references))
        : writer.discardDraft());
      hasReportedDraftFailure.current = false;
    } catch {
      if (!hasReportedDraftFailure.current) {
        hasReportedDraftFailure.current = true;
        showSnackbar({ message: t('drawing.draft.failed') });
      }
    }
  }

  const scheduleDraft = useDebouncedCallback(writeDraft, DRAFT_DELAY_MS, {
    maxWait: MAX_DRAFT_DELAY_MS,
  });
  useEffect(() => {
    if (isDirty) {
      void scheduleDraft();
      // The cleanup schedules the removal of the draft when undo restores the saved drawing.
      return () => void scheduleDraft();
    }
  }, [drawing, photo, isDirty, scheduleDraft]);
  useAppStateChange({ onBackground: scheduleDraft.flush });

  async function closeWith(write: () => Promise<void>): Promise<void> {
    isClosing.current = true;
    try {
      await write();
    } catch (error) {
      isClosing.current = false;
      void scheduleDraft();
      throw error;
    }
    dispatch(removeReplacedFiles()).catch(reportError);
  }

  function writeBlock(): Promise<void> {
    const finalDrawing = normalizeTextBoxes(drawing);
    const usedPhoto = drawing.background === 'photo' ? photo : null;
    const backgroundFileId = usedPhoto?.fileId ?? null;
    return dispatch(
      saveWithRender(finalDrawing, { fonts, photo: usedPhoto?.image ?? null }, (renderFileId) =>
        writer.save(
          createDrawingContent(finalDrawing, { backgroundFileId, renderFileId, caption }),
        ),
      ),
    );
  }

  return {
    isDirty,
    save() {
      // Rendering takes a moment, in which the app can be killed.
      void scheduleDraft.flush();
      return closeWith(writeBlock);
    },
    discard: () => closeWith(writer.discardDraft),
  };
}
