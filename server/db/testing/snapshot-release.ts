// Writes this version's database, with a row in every table, for later releases to open.
import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import manifest from '../../../package.json';
import { issueResetCode } from '../../accounts/reset-codes';
import { backUp } from '../../backups/archive';
import { raiseRevision } from '../../catalog/revision';
import { onceADay } from '../../jobs/once-a-day';
import { everyRow, twoBusyUsers } from '../../privacy/testing/family';
import { TestServer } from '../../testing/test-server';

const server = await new TestServer().start();
const { context } = server;
const { ana } = await twoBusyUsers(server);
await server.client().send('POST', '/auth/signin', { email: ana.email, password: 'a wrong guess' });
await raiseRevision(context.db);
await issueResetCode(context, ana.id);
await onceADay(context, 'backup', async () => undefined);

const empty = Object.entries(await everyRow(context.db)).filter(([, rows]) => rows.length === 0);
if (empty.length > 0) throw new Error(`Add a row to: ${empty.map(([table]) => table).join(', ')}`);

const script = gunzipSync(await readFile(await backUp(context)));
await writeFile(new URL(`releases/${manifest.version}.sql`, import.meta.url), script);
await server.stop();
