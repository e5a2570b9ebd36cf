import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

import { packaged } from '../paths';

interface Result<Row> {
  rows: Row[];
}

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/** Either database, or a transaction on it. */
export type Db = PgDatabase<Rows>;

export interface Database {
  db: Db;
  close: () => Promise<void>;
}

export const migrationsFolder = packaged('server/db/migrations');
