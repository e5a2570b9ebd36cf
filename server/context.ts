import type { Logger } from 'pino';

import type { Db } from './db/database';
import type { Settings } from './settings';

/** What every route, job and command works with. */
export interface Context {
  db: Db;
  settings: Settings;
  log: Logger;
  now: () => Date;
}
