import { and, asc, count, desc, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type {
  AgendaCounts,
  AgendaEntry,
  AgendaFilter,
  AgendaPage,
  FolderAgenda,
} from '../../types/agenda';
import type { Timestamp } from '../../types/records';
import { getStartOfTomorrow, MINUTE_MS } from '../../utils/agenda';
import type { Session } from '../database';
import { agendaItems, classEntries, folders } from '../schema/records';

const { classId, completedAt, deletedAt, dueAt, folderId, id, reminderOffsetMin, status, title } =
  agendaItems;

const isPending = eq(status, 'pending');
const joinsLiveFolder = and(eq(folders.id, folderId), isNull(folders.deletedAt));
// Null without a reminder, so that every comparison with it excludes the item.
const reminderTime = sql<number>`${dueAt} - ${reminderOffsetMin} * ${MINUTE_MS}`;

function matchFilter(filter: AgendaFilter): SQL | undefined {
  return and(
    isNull(deletedAt),
    filter.folderId ? eq(folderId, filter.folderId) : undefined,
    filter.classId ? eq(classId, filter.classId) : undefined,
    filter.status ? eq(status, filter.status) : undefined,
  );
}

function selectEntries(
  session: Session,
  condition: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<AgendaEntry[]> {
  return session
    .select({
      ...getTableColumns(agendaItems),
      folderName: folders.name,
      folderColor: folders.color,
      classNumber: classEntries.number,
    })
    .from(agendaItems)
    .innerJoin(folders, joinsLiveFolder)
    .leftJoin(classEntries, and(eq(classEntries.id, classId), isNull(classEntries.deletedAt)))
    .where(and(isNull(deletedAt), condition))
    .orderBy(order, asc(id))
    .limit(limit);
}

export type AgendaPageRequest = AgendaFilter & { now: Timestamp; limit: number };

/** Pending items come first, soonest first, and then done items, most recently completed first. */
export async function getAgendaPage(
  session: Session,
  { now, limit, ...filter }: AgendaPageRequest,
): Promise<AgendaPage> {
  const condition = matchFilter(filter);
  const pendingEntries = await selectEntries(session, and(condition, isPending), asc(dueAt), limit);
  const doneEntries = await selectEntries(
    session,
    and(condition, eq(status, 'done')),
    desc(completedAt),
    limit - pendingEntries.length,
  );
  return {
    entries: [...pendingEntries, ...doneEntries],
    counts: await countAgendaGroups(session, now, filter),
  };
}

export async function countAgendaGroups(
  session: Session,
  now: Timestamp,
  filter: AgendaFilter = {},
): Promise<AgendaCounts> {
  const tomorrow = getStartOfTomorrow(now);
  const countWhere = (condition: SQL): SQL<number> => sql`count(*) filter (where ${condition})`;
  const [counts] = await session
    .select({
      overdue: countWhere(sql`${isPending} and ${dueAt} < ${now}`),
      today: countWhere(sql`${isPending} and ${dueAt} >= ${now} and ${dueAt} < ${tomorrow}`),
      upcoming: countWhere(sql`${isPending} and ${dueAt} >= ${tomorrow}`),
      done: countWhere(eq(status, 'done')),
    })
    .from(agendaItems)
    .innerJoin(folders, joinsLiveFolder)
    .where(matchFilter(filter));
  return counts ?? { overdue: 0, today: 0, upcoming: 0, done: 0 };
}

/** Returns null when the item or its folder is deleted. */
export async function findAgendaEntry(
  session: Session,
  itemId: string,
): Promise<AgendaEntry | null> {
  const [entry] = await selectEntries(session, eq(id, itemId), asc(dueAt), 1);
  return entry ?? null;
}

/** Maps the id of each folder that has pending items to their summary. */
export async function getFolderAgendas(session: Session): Promise<Record<string, FolderAgenda>> {
  const rows = await session
    // With `min`, SQLite takes `title` from the row that holds the minimum.
    .select({
      folderId,
      pendingCount: count(),
      nextTitle: title,
      nextDueAt: sql<number>`min(${dueAt})`,
    })
    .from(agendaItems)
    .where(matchFilter({ status: 'pending' }))
    .groupBy(folderId);
  return Object.fromEntries(rows.map((row) => [row.folderId, row]));
}

/** Lists the pending items whose reminder time is in `(after, until]`, soonest first. */
export function listReminderEntries(
  session: Session,
  { after, until, limit }: { after: Timestamp; until?: Timestamp; limit: number },
): Promise<AgendaEntry[]> {
  const condition = and(
    isPending,
    // Implied by the next condition, but this one can use the index.
    gt(dueAt, after),
    gt(reminderTime, after),
    until === undefined ? undefined : lte(reminderTime, until),
  );
  return selectEntries(session, condition, asc(reminderTime), limit);
}
