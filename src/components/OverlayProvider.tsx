import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import {
  OverlayContext,
  type DialogOptions,
  type MenuOptions,
  type Overlays,
  type SnackbarOptions,
} from '../context/OverlayContext';
import { usePromptQueue } from '../hooks/usePromptQueue';
import type { PinPurpose } from '../types/teacherPin';
import { ActionMenu } from './ActionMenu';
import { Dialog } from './Dialog';
import { PortalHost } from './PortalHost';
import { Snackbar } from './Snackbar';
import { TeacherPinPrompt } from './teacher/TeacherPinPrompt';

type Request<Options> = { key: number; options: Options };

/** Hosts every sheet, and the app-wide action menu, dialog, PIN pad and snackbar. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const lastKey = useRef(0);
  const [menu, setMenu] = useState<Request<MenuOptions> | null>(null);
  const [snackbar, setSnackbar] = useState<Request<SnackbarOptions> | null>(null);
  const {
    current: dialog,
    enqueue: enqueueDialog,
    cancelAll: cancelDialogs,
  } = usePromptQueue<DialogOptions>();
  const {
    current: pinPrompt,
    enqueue: requestTeacherPin,
    cancelAll: cancelPinRequests,
  } = usePromptQueue<PinPurpose>();

  const overlays = useMemo<Overlays>(
    () => ({
      showMenu: (options) => setMenu({ key: ++lastKey.current, options }),
      showSnackbar: (options) => setSnackbar({ key: ++lastKey.current, options }),
      showDialog: async (options) => {
        const actionId = await enqueueDialog(options);
        return options.actions.find((action) => action.id === actionId)?.id ?? null;
      },
      dismissAll: () => {
        setMenu(null);
        setSnackbar(null);
        cancelDialogs();
      },
      requestTeacherPin,
      cancelPinRequests,
    }),
    [cancelDialogs, cancelPinRequests, enqueueDialog, requestTeacherPin],
  );
  const closeSnackbar = useCallback(() => setSnackbar(null), []);

  return (
    <OverlayContext value={overlays}>
      <PortalHost>
        {children}
        {menu && (
          <ActionMenu key={`menu-${menu.key}`} {...menu.options} onClose={() => setMenu(null)} />
        )}
        {dialog && (
          <Dialog key={`dialog-${dialog.key}`} {...dialog.options} onClose={dialog.resolve} />
        )}
        {pinPrompt && (
          <TeacherPinPrompt
            key={`pin-${pinPrompt.key}`}
            purpose={pinPrompt.options}
            onClose={pinPrompt.resolve}
          />
        )}
      </PortalHost>
      {snackbar && <Snackbar key={snackbar.key} {...snackbar.options} onClose={closeSnackbar} />}
    </OverlayContext>
  );
}
