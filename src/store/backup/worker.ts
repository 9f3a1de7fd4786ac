import type { ActionCreatorWithoutPayload } from '@reduxjs/toolkit';

import { RETRY_DELAYS_MS } from '../../config/backup';
import { getFailureReason } from '../../lib/backupApi/errors';
import type { Connection } from '../../lib/backupApi/jsonClient';
import { reportError } from '../../lib/sentry';
import { expireSession, openConnection } from '../../services/backup/account';
import type { ServiceContext } from '../../services/ServiceContext';
import { accountChanged } from '../backupSlice';
import type { AppDispatch, RootState, StartListening } from '../types';
import { selectIsSignedIn } from './selectors';
import { sleep } from './sleep';

export type Job = {
  context: ServiceContext;
  connection: Required<Connection>;
  dispatch: AppDispatch;
  getState: () => RootState;
  /** True once another run has been requested. */
  isSuperseded: () => boolean;
};

/** A task can return the delay after which it must run again. */
type Task = (job: Job) => Promise<number | void>;

type RunOutcome = number | void | 'unreachable';
type StoreAccess = Pick<Job, 'context' | 'dispatch' | 'getState'>;

/**
 * Runs `task` after each `trigger`, one run at a time and only while signed in. A run that fails
 * for lack of network or server is repeated after each of `RETRY_DELAYS_MS`.
 */
export function addWorker(
  startListening: StartListening,
  trigger: ActionCreatorWithoutPayload,
  task: Task,
): void {
  let activeRun: AbortController | null = null;
  let isRequested = false;
  const abortRun = (): void => activeRun?.abort();

  async function runWhileRequested(store: StoreAccess, signal: AbortSignal): Promise<RunOutcome> {
    signal.addEventListener('abort', abortRun);
    try {
      let outcome: RunOutcome;
      do {
        isRequested = false;
        activeRun = new AbortController();
        outcome = await runTask(task, store, activeRun.signal, () => isRequested);
      } while (isRequested && !signal.aborted);
      return outcome;
    } finally {
      activeRun = null;
      signal.removeEventListener('abort', abortRun);
    }
  }

  startListening({
    actionCreator: trigger,
    effect: async (_action, { extra, dispatch, getState, signal, cancelActiveListeners }) => {
      isRequested = true;
      if (activeRun || !selectIsSignedIn(getState())) {
        return;
      }
      // Any other active listener is waiting for a retry, which this run replaces.
      cancelActiveListeners();

      const retryDelaysMs = [...RETRY_DELAYS_MS];
      let delayMs: number | void;
      do {
        const outcome = await runWhileRequested({ context: extra, dispatch, getState }, signal);
        delayMs = outcome === 'unreachable' ? retryDelaysMs.shift() : outcome;
      } while (delayMs !== undefined && (await sleep(delayMs, signal)));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSignedIn(previousState) && !selectIsSignedIn(state),
    effect: abortRun,
  });
}

async function runTask(
  task: Task,
  store: StoreAccess,
  signal: AbortSignal,
  isSuperseded: () => boolean,
): Promise<RunOutcome> {
  try {
    const connection = await openConnection(store.context, signal);
    if (connection && selectIsSignedIn(store.getState())) {
      return await task({ ...store, connection, isSuperseded });
    }
  } catch (error) {
    const reason = signal.aborted ? null : getFailureReason(error);
    if (reason === 'network' || reason === 'server') {
      return 'unreachable';
    }
    if (reason === 'unauthorized') {
      store.dispatch(accountChanged(await expireSession(store.context)));
    } else if (reason === 'unknown') {
      reportError(error);
    }
  }
}
