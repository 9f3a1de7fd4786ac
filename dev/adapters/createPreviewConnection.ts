import type { SqlConnection } from '../../src/adapters/SqlConnection';
import type { SqlRequest, SqlResponse } from './sqliteWorker';

/** SQLite with FTS5 in a worker, stored in the browser's origin private file system. */
export function createPreviewConnection(): SqlConnection {
  const worker = new Worker(new URL('./sqliteWorker', window.location.href));

  // The worker answers in the order of the requests.
  const responseHandlers: ((response: SqlResponse) => void)[] = [];
  worker.onmessage = (event: MessageEvent<SqlResponse>) => responseHandlers.shift()?.(event.data);

  return {
    async execute(sql, parameters) {
      const response = await new Promise<SqlResponse>((resolve) => {
        responseHandlers.push(resolve);
        worker.postMessage({ sql, parameters } satisfies SqlRequest);
      });
      if ('errorMessage' in response) throw new Error(response.errorMessage);
      return response.rows;
    },
  };
}
