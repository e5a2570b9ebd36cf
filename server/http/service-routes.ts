import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { supportContactSchema } from '@gift-discovery/domain/api/accounts';

import { admitAnyone } from './admission';
import type { Routes } from './route-types';

export const serviceRoutes: Routes = (app, { db, settings }) => {
  admitAnyone(app);

  app.get(
    '/health',
    {
      schema: {
        summary: 'Answers once the database does',
        response: { 200: z.object({ status: z.string() }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );

  app.get(
    '/support',
    { schema: { summary: 'Where to write for help', response: { 200: supportContactSchema } } },
    async () => ({ email: settings.supportEmail }),
  );
};
