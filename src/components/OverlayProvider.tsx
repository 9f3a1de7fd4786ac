import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';

import {
  OverlayContext,
  type DialogOptions,
  type MenuOptions,
  type Overlays,
  type SnackbarOptions,
} from '../context/OverlayContext';
import type { PinPurpose } from '../types/teacherPin';
import { ActionMenu } from './ActionMenu';
import { Dialog } from './Dialog';
import { PortalHost } from './PortalHost';
import { Snackbar } from './Snackbar';
import { TeacherPinPrompt } from './teacher/TeacherPinPrompt';

type Request<Options> = { key: number; options: Options };
type Prompt<Options> = Request<Options> & { resolve: (answer: string | null) => void };

/** Hosts every sheet, and the app-wide action menu, dialog, PIN pad and snackbar. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const lastKey = useRef(0);
  const [menu, setMenu] = useState<Request<MenuOptions> | null>(null);
  const [snackbar, setSnackbar] = useState<Request<SnackbarOptions> | null>(null);
  const [dialogQueue, setDialogQueue] = useState<Prompt<DialogOptions>[]>([]);
  const [pinQueue, setPinQueue] = useState<Prompt<PinPurpose>[]>([]);
  const [dialog] = dialogQueue;
  const [pinPrompt] = pinQueue;

  const overlays = useMemo<Overlays>(
    () => ({
      showMenu: (options) => setMenu({ key: ++lastKey.current, options }),
      showSnackbar: (options) => setSnackbar({ key: ++lastKey.current, options }),
      showDialog: async (options) => {
        const actionId = await new Promise<string | null>((resolve) => {
          const request = { key: ++lastKey.current, options, resolve };
          setDialogQueue((queue) => [...queue, request]);
        });
        return options.actions.find((action) => action.id === actionId)?.id ?? null;
      },
      requestTeacherPin: (purpose) =>
        new Promise((resolve) => {
          const request = { key: ++lastKey.current, options: purpose, resolve };
          setPinQueue((queue) => [...queue, request]);
        }),
    }),
    [],
  );
  const closeSnackbar = useCallback(() => setSnackbar(null), []);

  return (
    <OverlayContext value={overlays}>
      <PortalHost>
        {children}
        {menu && <ActionMenu key={menu.key} {...menu.options} onClose={() => setMenu(null)} />}
        {dialog && (
          <Dialog
            key={dialog.key}
            {...dialog.options}
            onClose={(actionId) => {
              setDialogQueue((queue) => queue.filter((request) => request !== dialog));
              dialog.resolve(actionId);
            }}
          />
        )}
        {pinPrompt && (
          <TeacherPinPrompt
            key={pinPrompt.key}
            purpose={pinPrompt.options}
            onClose={(pin) => {
              setPinQueue((queue) => queue.filter((request) => request !== pinPrompt));
              pinPrompt.resolve(pin);
            }}
          />
        )}
      </PortalHost>
      {snackbar && <Snackbar key={snackbar.key} {...snackbar.options} onClose={closeSnackbar} />}
    </OverlayContext>
  );
}
