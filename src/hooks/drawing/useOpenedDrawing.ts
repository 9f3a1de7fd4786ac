import { useCallback, useEffect, useState } from 'react';

import type { OpenDrawingResult } from '../../services/drawing/openDrawing';
import { loadDrawing } from '../../store/drawingThunks';
import { useAppDispatch } from '../../store/hooks';
import type { RootParamList } from '../../types/routes';

type LoadState = OpenDrawingResult | { status: 'loading' } | { status: 'failed'; error: unknown };

export function useOpenedDrawing({ blockId, sourceBlockId }: RootParamList['DrawingEditor']): {
  state: LoadState;
  reload: () => void;
} {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      dispatch(loadDrawing({ blockId, sourceBlockId })).then(setState, (error: unknown) =>
        setState({ status: 'failed', error }),
      );
    }
  }, [isLoading, blockId, sourceBlockId, dispatch]);

  return { state, reload: useCallback(() => setState({ status: 'loading' }), []) };
}
