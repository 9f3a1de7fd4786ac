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

/** A task can return the delay after which it wants to run again. */
type Task = (job: Job) => Promise<number | void>;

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
  let failureCount = 0;

  const abortRun = (): void => activeRun?.abort();

  async function runTask(
    job: Omit<Job, 'connection' | 'isSuperseded'>,
    signal: AbortSignal,
  ): Promise<number | void> {
    try {
      const connection = await openConnection(job.context, signal);
      if (connection && selectIsSignedIn(job.getState())) {
        const delayMs = await task({ ...job, connection, isSuperseded: () => isRequested });
        failureCount = 0;
        return delayMs;
      }
    } catch (error) {
      const reason = signal.aborted ? null : getFailureReason(error);
      if (reason === 'unauthorized') {
        job.dispatch(accountChanged(await expireSession(job.context)));
      } else if (reason === 'network' || reason === 'server') {
        return RETRY_DELAYS_MS[failureCount++];
      } else if (reason === 'unknown') {
        reportError(error);
      }
    }
  }

  startListening({
    actionCreator: trigger,
    effect: async (_action, { extra, dispatch, getState, signal, cancelActiveListeners }) => {
      isRequested = true;
      if (activeRun || !selectIsSignedIn(getState())) {
        return;
      }
      cancelActiveListeners();
      signal.addEventListener('abort', abortRun);

      let delayMs: number | void = undefined;
      try {
        while (isRequested && !signal.aborted) {
          isRequested = false;
          activeRun = new AbortController();
          delayMs = await runTask({ context: extra, dispatch, getState }, activeRun.signal);
        }
      } finally {
        activeRun = null;
        signal.removeEventListener('abort', abortRun);
      }
      if (delayMs !== undefined && (await sleep(delayMs, signal))) {
        dispatch(trigger());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsSignedIn(previousState) && !selectIsSignedIn(state),
    effect: abortRun,
  });
}
