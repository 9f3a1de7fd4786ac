import { useOverlays, type Overlays } from '../context/OverlayContext';

export function useSnackbar(): Overlays['showSnackbar'] {
  return useOverlays().showSnackbar;
}
