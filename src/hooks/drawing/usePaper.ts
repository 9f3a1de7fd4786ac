import { useState } from 'react';

import type { BackgroundPhoto } from '../../services/drawing/openDrawing';
import { pickBackgroundPhoto } from '../../store/drawingThunks';
import { useAppDispatch } from '../../store/hooks';
import type { DrawingBackground } from '../../types/blockContent';
import type { EditorAction } from '../../utils/drawing/editorState';
import { useShowError } from '../useShowError';
import { useDisposal } from './useDisposal';

export type Paper = {
  /** Stays loaded on other papers, so that undo can bring it back. */
  photo: BackgroundPhoto | null;
  isImporting: boolean;
  setBackground: (background: DrawingBackground) => void;
  pickPhoto: () => Promise<void>;
};

export function usePaper(
  initialPhoto: BackgroundPhoto | null,
  dispatchEdit: (action: EditorAction) => void,
): Paper {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [photo, setPhoto] = useState(initialPhoto);
  const [isImporting, setIsImporting] = useState(false);
  useDisposal(photo?.image);

  function setBackground(background: DrawingBackground, image = photo?.image): void {
    const photoSize = image ? { width: image.width(), height: image.height() } : null;
    dispatchEdit({ type: 'apply', operation: { type: 'setBackground', background, photoSize } });
  }

  async function pickPhoto(): Promise<void> {
    setIsImporting(true);
    const pickedPhoto = await dispatch(pickBackgroundPhoto()).catch(showError);
    setIsImporting(false);
    if (pickedPhoto) {
      setPhoto(pickedPhoto);
      setBackground('photo', pickedPhoto.image);
    }
  }

  return { photo, isImporting, setBackground, pickPhoto };
}
