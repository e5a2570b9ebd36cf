import { date, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Lets one of several server processes do each daily job. */
export const dailyJobs = pgTable('daily_jobs', {
  name: text().primaryKey(),
  doneOn: date(),
  claimedAt: instant().notNull(),
});
