import type { TestServer } from './test-server';

/** What someone can name in a request: their own rows if they have any, else a member's. */
export interface Holdings {
  token: string;
  reactionId: string;
  suggestionId: string;
  reservationId: string;
}

/** Words of the owner's that nobody else may ever read. */
export const PRIVATE_WORDS = ['Secret Aunt', 'secret note', '1971-02-03'] as const;

/** An owner's event, shared with people who now stand to it in every possible way. */
export async function setScene(server: TestServer) {
  const [relationName, note, birthDate] = PRIVATE_WORDS;
  const owner = await server.newUser({ name: 'Olga', birthDate });
  const { id: relationId } = await owner.addRelation({ name: relationName });
  const { id: eventId } = await owner.addEvent({ relationIds: [relationId] });
  const [likedId, freshId] = [await server.addProduct(), await server.addProduct()];
  await owner.ok('PUT', `/favorites/${likedId}`, { note, relationIds: [relationId] });
  await owner.react(likedId, 'like', { eventId });

  const contribute = async (name: string) => {
    const user = await server.newUser({ name });
    const productId = await server.addProduct();
    const token = await owner.share(eventId, user);
    const holdings: Holdings = {
      token,
      suggestionId: (await user.suggest(token, productId)).id,
      reservationId: (await user.reserve(token, productId)).id,
      reactionId: (await user.react(likedId, 'like', { eventId })).id,
    };
    return { user, holdings };
  };

  const revoked = await contribute('Revoked');
  await owner.ok('DELETE', `/invites/${revoked.holdings.token}`);
  const [removed, member] = [await contribute('Removed'), await contribute('Member')];
  await owner.removeMember(removed.holdings.token, 'Removed');
  const memberId: string = (await owner.list('/invites'))[0].members[0].id;

  const { holdings } = member;
  return {
    ids: { eventId, relationId, memberId, likedId, freshId },
    // Those whose requests change the least come first.
    roles: {
      signedOut: { user: server.client(), holdings },
      noProfile: { user: await server.newUser(null), holdings },
      stranger: { user: await server.newUser(), holdings },
      revoked,
      removed,
      member,
      owner: { user: owner, holdings },
    },
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
