import { useCallback } from 'react';

import { useDialog } from './useDialog';

type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

/** Returns a function that shows a dialog with one action and resolves true when it is chosen. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showDialog = useDialog();

  return useCallback(
    async ({ confirmLabel, isDestructive, ...dialogOptions }) => {
      const variant = isDestructive ? 'danger' : 'primary';
      const actionId = await showDialog({
        ...dialogOptions,
        actions: [{ id: 'confirm', label: confirmLabel, variant }],
      });
      return actionId === 'confirm';
    },
    [showDialog],
  );
}
