import { randomUUID } from 'node:crypto';

import type { ApiSchema } from '../../src/types/api';
import { InMemoryMedia } from './InMemoryMedia';

const MAX_ANCESTOR_COUNT = 16;

/** One account's records and their history. */
export class InMemoryNotebook {
  records = new Map<string, ApiSchema<'BackupRecord'>>();
  readonly media = new InMemoryMedia();
  /** The cursor after each revision, by revision. */
  private cursors: string[] = [randomUUID()];

  getCursor() {
    return this.cursors.at(-1) ?? '';
  }

  /** Returns -1 for a cursor from another history. */
  getRevision(cursor: string) {
    return cursor === '' ? 0 : this.cursors.indexOf(cursor);
  }

  /** Returns a function that rolls the records back to this moment, as a database dump does. */
  createDump() {
    const records = [...this.records];
    const cursors = [...this.cursors];
    return () => {
      this.records = new Map(records);
      this.cursors = [...cursors];
    };
  }

  listChanges(sinceRevision: number, pageSize: number): ApiSchema<'ChangePage'> {
    const changes = [...this.records.values()]
      .filter(({ revision }) => revision > sinceRevision)
      .sort((a, b) => a.revision - b.revision);
    const records = changes.slice(0, pageSize);
    const hasMore = changes.length > pageSize;
    const cursor = hasMore ? this.cursors[records.at(-1)?.revision ?? 0] : this.getCursor();
    return { records, hasMore, cursor: cursor ?? '' };
  }

  write(write: ApiSchema<'RecordWrite'>): ApiSchema<'WriteResult'> {
    const { id } = write;
    const current = this.records.get(id);
    if (current?.writeId === write.writeId) {
      return { id, status: 'accepted', revision: current.revision };
    }
    if (current && current.revision !== write.baseRevision) {
      return { id, status: 'stale_revision', current };
    }
    const files = write.type === 'block' ? (write.data?.files ?? []) : [];
    const missingFileIds = files.map((file) => file.id).filter((id) => !this.media.isComplete(id));
    if (missingFileIds.length > 0) {
      return { id, status: 'media_missing', missingFileIds };
    }
    return { id, status: 'accepted', revision: this.store(write) };
  }

  /** Stores a record without any check, and returns its revision. */
  store({ baseRevision, ...record }: ApiSchema<'RecordWrite'>) {
    const current = this.records.get(record.id);
    const ancestorWriteIds = current
      ? [...current.ancestorWriteIds, current.writeId].slice(-MAX_ANCESTOR_COUNT)
      : [];
    const revision = this.cursors.push(randomUUID()) - 1;
    this.records.set(record.id, { ...record, revision, ancestorWriteIds });
    return revision;
  }
}
