import { useOverlays, type Overlays } from '../context/OverlayContext';

export function useActionMenu(): Overlays['showMenu'] {
  return useOverlays().showMenu;
}
