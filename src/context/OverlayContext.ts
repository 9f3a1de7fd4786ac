import { createContext, useContext, type ReactNode } from 'react';

import type { IconName } from '../config/icons';
import type { PinPurpose } from '../types/teacherPin';

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  testID?: string;
};

export type MenuOptions = { title: string; actions: MenuAction[] };

export type DialogAction<Id extends string = string> = {
  id: Id;
  label: string;
  variant?: 'primary' | 'tinted' | 'danger' | 'dangerTinted';
};

export type DialogOptions<Id extends string = string> = {
  title: string;
  message?: string;
  actions: DialogAction<Id>[];
  cancelLabel?: string;
};

export type SnackbarOptions = {
  message: string;
  action?: { label: string; onPress: () => void };
};

export type Overlays = {
  showMenu: (options: MenuOptions) => void;
  /** Resolves with the id of the chosen action, or null when the dialog is cancelled. */
  showDialog: <Id extends string>(options: DialogOptions<Id>) => Promise<Id | null>;
  showSnackbar: (options: SnackbarOptions) => void;
  /** Closes the action menu and the snackbar, and cancels every dialog. */
  dismissAll: () => void;
  /** Resolves with the PIN once it is verified, or null when the PIN pad is closed. */
  requestTeacherPin: (purpose: PinPurpose) => Promise<string | null>;
  cancelPinRequests: () => void;
};

export type PortalLayer = { id: string; content: ReactNode; isVisible: boolean };

export type PortalRegistry = {
  setLayer: (layer: PortalLayer) => void;
  removeLayer: (id: string) => void;
};

export const OverlayContext = createContext<Overlays | null>(null);
export const PortalRegistryContext = createContext<PortalRegistry | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) {
    throw new Error('useOverlays requires an OverlayProvider ancestor');
  }
  return overlays;
}

export function usePortalRegistry(): PortalRegistry {
  const registry = useContext(PortalRegistryContext);
  if (!registry) {
    throw new Error('usePortalRegistry requires an OverlayProvider ancestor');
  }
  return registry;
}
