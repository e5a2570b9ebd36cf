import { jwtVerify } from 'jose/jwt/verify';
import { SignJWT } from 'jose/jwt/sign';
import { LRUCache } from 'lru-cache';

import type { Db } from '../db/database';
import { serverSecret } from './secrets';

const ALGORITHM = 'HS256';
const TOKENS_REMEMBERED = 20_000;

type ReadLoginId = (token: string) => Promise<string | undefined>;

export async function signToken(db: Db, loginId: string): Promise<string> {
  const key = await serverSecret(db, 'tokens');
  return new SignJWT().setProtectedHeader({ alg: ALGORITHM }).setJti(loginId).sign(key);
}

/** A signature that held once always holds, so each token is verified only once. */
export async function tokenReader(db: Db): Promise<ReadLoginId> {
  const key = await serverSecret(db, 'tokens');
  const loginIds = new LRUCache<string, string>({ max: TOKENS_REMEMBERED });
  return async (token) => {
    const known = loginIds.get(token);
    if (known) return known;
    const verified = await jwtVerify(token, key, { algorithms: [ALGORITHM] }).catch(() => null);
    const loginId = verified?.payload.jti;
    if (loginId) loginIds.set(token, loginId);
    return loginId;
  };
}
