import { listenForRevisions } from '../../lib/backupApi/liveUpdates';
import { openConnection } from '../../services/backup/account';
import { storedCursor } from '../../services/backup/serverState';
import { syncRequested } from '../backupSlice';
import type { RootState, StartListening } from '../types';
import { selectIsSignedIn } from './selectors';
import { sleep } from './sleep';

const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 120_000;

function selectShouldListen(state: RootState): boolean {
  return selectIsSignedIn(state) && state.backup.isInForeground && state.backup.network.isConnected;
}

/** Keeps a socket open while the app is in use, and syncs when another device has written. */
export function addLiveUpdateListener(startListening: StartListening): void {
  startListening({
    // A socket does not survive a change between Wi-Fi and mobile data, and may never report that.
    predicate: (_action, state, previousState) =>
      selectShouldListen(state) !== selectShouldListen(previousState) ||
      state.backup.network.isCellular !== previousState.backup.network.isCellular,
    effect: async (_action, { extra, dispatch, getState, signal, cancelActiveListeners }) => {
      cancelActiveListeners();
      let delayMs = MIN_RECONNECT_DELAY_MS;

      async function handleRevision(cursor: string): Promise<void> {
        delayMs = MIN_RECONNECT_DELAY_MS;
        if (cursor !== (await extra.database.read(storedCursor.get))) {
          dispatch(syncRequested());
        }
      }

      while (selectShouldListen(getState())) {
        const connection = await openConnection(extra, signal);
        if (!connection || signal.aborted) {
          return;
        }
        await listenForRevisions(connection, handleRevision);
        // The random part keeps a school's phones from all reconnecting at the same moment.
        if (!(await sleep(delayMs * (1 + Math.random()), signal))) {
          return;
        }
        delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
      }
    },
  });
}
