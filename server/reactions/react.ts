import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';

import type { Reaction, ReactionInput } from '@gift-discovery/domain/api/reactions';

import { requireEventAccess, requireProduct } from '../access/access';
import type { Caller } from '../access/caller';
import { writeAs } from '../access/write-as';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { onlyRow } from '../db/only-row';
import { reactions } from '../db/schema/lists';
import { together } from '../db/together';
import { violates } from '../http/database-errors';
import { notFound } from '../http/refusal';
import { storeWish } from '../wishlist/wishes';
import { inContext } from './reactions';
import { prepareUpsert, type Swipe } from './upsert';

type React = (caller: Caller, input: ReactionInput) => Promise<Reaction>;

function makesWish({ kind, eventId }: Swipe): boolean {
  return kind === 'superlike' && eventId === null;
}

/** A device whose clock runs far ahead must not outrank the others for ever. */
function plausibleInstant(at: string | undefined, now: Date): string {
  const claimed = at === undefined ? now.getTime() : Date.parse(at);
  return new Date(Math.min(claimed, now.getTime() + millisecondsInDay)).toISOString();
}

/** Within `writeAs`: the careful way, which says why it refuses and keeps the wishlist in step. */
async function reactAlone(tx: Db, caller: Caller, swipe: Swipe): Promise<Reaction> {
  const { userId, productId, eventId, createdAt } = swipe;
  const [written] = await prepareUpsert(tx)([swipe]).catch((error: unknown) => {
    throw violates(error, 'unique') ? notFound('reaction of yours to this product') : error;
  });
  if (written) {
    if (makesWish(swipe))
      await storeWish(tx, { userId, productId, source: 'superlike', createdAt });
    return written;
  }
  if (eventId) await requireEventAccess(tx, caller, eventId);
  await requireProduct(tx, caller, productId);
  const isSame = and(inContext(caller, eventId), eq(reactions.productId, productId));
  return onlyRow(await tx.select().from(reactions).where(isSame));
}

/** Gives the function that records a reaction, and answers with the one that then stands. */
export function reactor({ db, now }: Context): React {
  const reactTogether = together(prepareUpsert(db));

  return async (caller, { id = randomUUID(), productId, eventId, kind, at }) => {
    const received = now();
    const swipe: Swipe = {
      id,
      userId: caller.id,
      productId,
      eventId,
      kind,
      at: plausibleInstant(at, received),
      createdAt: received.toISOString(),
      dataEpoch: caller.dataEpoch,
      adult: caller.adult,
    };
    // One swipe can spoil a shared statement, say by coming twice. Each then gets its own answer.
    const written = makesWish(swipe) ? null : await reactTogether(swipe).catch(() => null);
    return written ?? writeAs(db, caller, (tx) => reactAlone(tx, caller, swipe));
  };
}
