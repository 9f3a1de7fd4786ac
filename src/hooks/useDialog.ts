import { useOverlays, type Overlays } from '../context/OverlayContext';

export function useDialog(): Overlays['showDialog'] {
  return useOverlays().showDialog;
}
