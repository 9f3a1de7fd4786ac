import { erasePurgedSearchText } from '../../db/repositories/search';
import { appStarted, isDataChange } from '../lifecycle';
import type { StartListening } from '../types';

const INDEX_CLEANUP_DELAY_MS = 2000;

export function addLibraryListeners(startListening: StartListening): void {
  // The rewrite needs free space, so it is not part of the purge that makes room on a full phone.
  startListening({
    predicate: (action) => appStarted.match(action) || isDataChange(action),
    effect: async (_action, { cancelActiveListeners, delay, extra }) => {
      cancelActiveListeners();
      await delay(INDEX_CLEANUP_DELAY_MS);
      await extra.database.write(erasePurgedSearchText);
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: (_action, { extra }) => extra.adapters.sharing.removeSharedFiles(),
  });
}
