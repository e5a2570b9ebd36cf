import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Db } from '../db/database';
import { secrets } from '../db/schema/accounts';

type SecretName = 'tokens' | 'rate_limits';

/** Made at first use. When two processes start together, both get the one that was stored first. */
export async function serverSecret(db: Db, name: SecretName): Promise<Buffer> {
  const [stored] = await db.select().from(secrets).where(eq(secrets.name, name));
  if (stored) return Buffer.from(stored.value, 'base64url');
  const value = randomBytes(32).toString('base64url');
  await db.insert(secrets).values({ name, value }).onConflictDoNothing();
  return serverSecret(db, name);
}
