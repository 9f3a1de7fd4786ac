import type { Adapters } from '../adapters/Adapters';
import type { Database } from '../db/database';

/** The first parameter of every service function. */
export type ServiceContext = { database: Database; adapters: Adapters };
