import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Session } from '../db/database';
import { reportError } from '../lib/sentry';
import type { ServiceContext } from '../services/ServiceContext';
import type { EndpointError } from '../types/errors';
import { getErrorCode } from '../utils/errors';

/**
 * `Block` covers which blocks exist and where. `BlockContent` covers only edits inside a block, so
 * an autosave does not reload the lists of classes and folders.
 */
export const RECORD_TAGS = ['Folder', 'ClassEntry', 'Block', 'BlockContent', 'AgendaItem'] as const;

/** Each area adds its endpoints in `endpoints/`. */
export const notebookApi = createApi({
  baseQuery: fakeBaseQuery<EndpointError>(),
  tagTypes: [...RECORD_TAGS, 'MediaFile', 'Draft'],
  endpoints: () => ({}),
});

type QueryFunction<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: EndpointError }>;

/** Adapts a service function to an endpoint's `queryFn`. */
export function runService<Argument, Result>(
  service: (context: ServiceContext, argument: Argument) => Promise<Result>,
): QueryFunction<Argument, Result> {
  return async (argument, { extra }) => {
    try {
      const result = await service(extra as ServiceContext, argument);
      // RTK Query rejects `data: undefined`, which a service without a result would produce.
      return { data: result ?? (null as Result) };
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'unknown') {
        reportError(error);
      }
      return { error: { code } };
    }
  };
}

/** Adapts a repository read to an endpoint's `queryFn`. */
export function runRead<Argument, Result>(
  read: (session: Session, argument: Argument) => Promise<Result>,
): QueryFunction<Argument, Result> {
  return runService(({ database }, argument) =>
    database.read((session) => read(session, argument)),
  );
}
