import { eq } from 'drizzle-orm/sql';

import type { Session } from '../database';
import { deviceValues } from '../schema/device';

export type DeviceValue<Value> = {
  get(session: Session): Promise<Value | null>;
  /** Null deletes the value. */
  set(session: Session, value: Value | null): Promise<void>;
};

/** Declares a JSON value that stays on this phone and is written with a transaction. */
export function defineDeviceValue<Value>(key: string): DeviceValue<Value> {
  return {
    async get(session) {
      const [row] = await session.select().from(deviceValues).where(eq(deviceValues.key, key));
      return row ? (row.value as Value) : null;
    },
    async set(session, value) {
      await session.delete(deviceValues).where(eq(deviceValues.key, key));
      if (value !== null) {
        await session.insert(deviceValues).values({ key, value });
      }
    },
  };
}
