import type { ApiSchema } from '../../types/api';
import { requestJson, type Connection } from './jsonClient';

export function getChanges(
  connection: Connection,
  since: string,
): Promise<ApiSchema<'ChangePage'>> {
  return requestJson(connection, { url: '/backup/changes', params: { since } });
}

export function postChanges(
  connection: Connection,
  data: ApiSchema<'Batch'>,
): Promise<ApiSchema<'BatchResult'>> {
  return requestJson(connection, { method: 'POST', url: '/backup/changes', data });
}

/** Returns an acceptance or a conflict in the form of a batch's result. */
export async function putBlock(
  connection: Connection,
  data: ApiSchema<'RecordWrite'>,
): Promise<ApiSchema<'WriteResult'>> {
  const { id } = data;
  const body = await requestJson<ApiSchema<'StoredBlock'> | ApiSchema<'BlockConflict'>>(
    connection,
    {
      method: 'PUT',
      url: `/backup/blocks/${id}`,
      data,
      validateStatus: (status) => status === 200 || status === 409,
    },
  );
  if ('remoteId' in body) {
    return { id, status: 'accepted', revision: body.revision };
  }
  return body.code === 'stale_revision'
    ? { id, status: body.code, current: body.current }
    : { id, status: body.code, missingFileIds: body.missingFileIds };
}
