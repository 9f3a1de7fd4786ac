export type ServerRequest = {
  method: string;
  /** With the query string. */
  path: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Buffer;
};

export type ServerResponse = { status: number; headers: Record<string, string>; body: Buffer };

export function createResponse(status: number, json?: object): ServerResponse {
  return json
    ? {
        status,
        headers: { 'content-type': 'application/json' },
        body: Buffer.from(JSON.stringify(json)),
      }
    : { status, headers: {}, body: Buffer.alloc(0) };
}

export function createErrorResponse(status: number, code: string, fields: object = {}) {
  return createResponse(status, { code, detail: code, ...fields });
}

export function readJson({ body }: { body: Buffer }) {
  return JSON.parse(body.toString());
}
