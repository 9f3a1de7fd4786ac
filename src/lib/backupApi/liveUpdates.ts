import * as v from 'valibot';

import type { Connection } from './jsonClient';

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ type: v.literal('revision'), cursor: v.string() }),
);

/** Reports the server's cursor on connection and after each change. Resolves when it closes. */
export function listenForRevisions(
  { transport, token, signal }: Required<Connection>,
  onRevision: (cursor: string) => void,
): Promise<void> {
  return new Promise((resolve) => {
    const url = `${transport.apiUrl.replace(/^http/, 'ws')}/backup/live`;
    const close = transport.openSocket(url, ['pauta.v1', `bearer.${token}`], {
      onMessage(data) {
        const message = v.safeParse(messageSchema, data);
        if (message.success) {
          onRevision(message.output.cursor);
        }
      },
      onClose() {
        signal.removeEventListener('abort', close);
        resolve();
      },
    });
    signal.addEventListener('abort', close);
  });
}
