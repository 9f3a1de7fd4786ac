import { sql, type SQL } from 'drizzle-orm/sql';

import type { BlockKind } from '../../types/blockContent';
import { blocks } from '../schema/records';

/** Reads one field of a block's content in SQL, so that the rest never reaches JavaScript. */
export function selectContentField<Value>(field: string): SQL<Value> {
  return sql`${blocks.content} ->> ${`$.${field}`}`;
}

export const blockKind = selectContentField<BlockKind>('kind');

/** The file of a photo or the render of a drawing. Null for other kinds. */
export const blockImageFileId = sql<string | null>`case ${blockKind}
  when 'photo' then ${selectContentField('fileId')}
  when 'drawing' then ${selectContentField('renderFileId')}
  end`;
