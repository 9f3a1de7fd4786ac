import { isAnyOf } from '@reduxjs/toolkit';

import { discardAbandonedCaptures } from '../../services/captures';
import { purgeExpiredRecords } from '../../services/deletion';
import { recoverDrafts } from '../../services/drafts';
import { appForegrounded, appStarted } from '../lifecycle';
import { notebookApi, RECORD_TAGS } from '../notebookApi';
import type { StartListening } from '../types';

export function addMaintenanceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { extra }) => discardAbandonedCaptures(extra),
  });

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { extra, dispatch }) => {
      if ((await recoverDrafts(extra)) > 0) {
        dispatch(notebookApi.util.invalidateTags([...RECORD_TAGS, 'Draft']));
      }
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: async (_action, { extra, dispatch }) => {
      if ((await purgeExpiredRecords(extra)) > 0) {
        dispatch(notebookApi.util.invalidateTags([...RECORD_TAGS]));
      }
    },
  });
}
