import { v5 as createNameBasedUuid, v7 as createTimeOrderedUuid } from 'uuid';

const PAUTA_NAMESPACE = '6f1f5c0e-3b0a-4c5e-9d57-0c6a1d0b7a42';

/** Time-ordered ids keep inserts at the end of each primary key index. */
export function createId(): string {
  return createTimeOrderedUuid();
}

/** Returns the same id for the same `name` on every device. */
export function deriveId(name: string): string {
  return createNameBasedUuid(name, PAUTA_NAMESPACE);
}
