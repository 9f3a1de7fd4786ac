import type { Adapters } from '../src/adapters/Adapters';
import type { FakeAdapters } from './fakes/createFakeAdapters';

export type Fault = 'kill' | 'full disk';

const FILE_WRITE_METHODS = [
  'importFile',
  'writeBytes',
  'appendBytes',
  'overwriteBytes',
  'deleteFile',
] as const;
const WRITE_STATEMENT =
  /^\s*(insert|update|delete|create|alter|drop|commit|pragma user_version =)/i;

/**
 * Runs `operation` on adapters whose Nth write, to the database or to a file, meets `fault`.
 * A kill stops the operation there. A full disk fails that write and every later one.
 * Returns false when the operation finished in fewer than `stepNumber` writes.
 */
export async function runWithFault(
  adapters: FakeAdapters,
  { fault, stepNumber }: { fault: Fault; stepNumber: number },
  operation: (faultyAdapters: Adapters) => Promise<unknown>,
): Promise<boolean> {
  let stepCount = 0;
  let reportKill = () => {};
  const killed = new Promise<void>((resolve) => (reportKill = resolve));

  async function beginStep() {
    if (++stepCount < stepNumber) return;
    if (fault === 'full disk') throw new Error('database or disk is full');
    reportKill();
    await new Promise(() => {});
  }

  const { fileStorage } = adapters;
  const faultyFileStorage = Object.create(fileStorage);
  for (const method of FILE_WRITE_METHODS) {
    faultyFileStorage[method] = async (...args: unknown[]) => {
      await beginStep();
      return Reflect.apply(fileStorage[method], fileStorage, args);
    };
  }

  async function openDatabase() {
    const connection = await adapters.openDatabase();
    const execute: typeof connection.execute = async (sql, parameters) => {
      if (WRITE_STATEMENT.test(sql)) await beginStep();
      return connection.execute(sql, parameters);
    };
    return { execute };
  }

  const result = operation({ ...adapters, fileStorage: faultyFileStorage, openDatabase });
  const checkedResult = result.catch((error) => {
    if (stepCount < stepNumber) throw error;
  });
  await Promise.race([checkedResult, killed]);
  adapters.sqlite.killApp();
  return stepCount >= stepNumber;
}
