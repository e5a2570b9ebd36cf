import type { Favorite } from '@gift-discovery/domain/api/favorites';
import type { Entry, SharedList } from '@gift-discovery/domain/api/invites';
import type { Product } from '@gift-discovery/domain/api/products';
import type { Like } from '@gift-discovery/domain/api/reactions';
import type { Wish } from '@gift-discovery/domain/api/wishlist';

import type { Change } from '../queue/changes';
import { parseListKey, type ListData } from './lists';

/**
 * What a change makes of its product's item in one list, as the server will decide it. A list may
 * already hold the change, so applying it again must alter nothing.
 */
type Rule<Item> = (item: Item | undefined, change: Change) => Item | undefined;

function noteAfter(
  change: { note?: string | null },
  item?: { note: string | null },
): string | null {
  return (change.note === undefined ? item?.note : change.note?.trim()) || null;
}

const favoriteAfter: Rule<Favorite> = (favorite, change) => {
  if (change.type === 'unsave') return undefined;
  if (change.type !== 'save') return favorite;
  const product = favorite?.product ?? change.product;
  return (
    product && {
      product,
      fromEventId: change.fromEventId,
      savedPriceCents: product.priceCents,
      createdAt: change.at,
      ...change.restore,
      ...favorite,
      note: noteAfter(change, favorite),
      relationIds: change.relationIds ?? favorite?.relationIds ?? [],
    }
  );
};

const wishAfter: Rule<Wish> = (wish, change) => {
  if (change.type === 'unwish') return undefined;
  if (change.type === 'wish') {
    const product = wish?.product ?? change.product;
    const createdAt = wish?.createdAt ?? change.at;
    return product && { product, source: 'manual', note: noteAfter(change, wish), createdAt };
  }
  if (!('kind' in change) || change.kind !== 'superlike' || change.eventId !== null) return wish;
  if (change.type === 'unreact') return wish?.source === 'manual' ? wish : undefined;
  const { product, at } = change;
  return wish ?? (product && { product, source: 'superlike', note: null, createdAt: at });
};

const likeAfter: Rule<Like> = (like, change) => {
  if (change.type === 'unreact') return like?.id === change.id ? undefined : like;
  if (change.type !== 'react' || change.eventId !== null) return like;
  const product = like?.product ?? change.product;
  return change.kind === 'like' && product ? { id: change.id, product, at: change.at } : undefined;
};

function withoutMyLike(entry: Entry, myName: string): Entry | undefined {
  if (!entry.myLike) return entry;
  const mine = entry.likedBy.indexOf(myName);
  const likedBy = entry.likedBy.filter((_name, index) => index !== mine);
  return likedBy.length > 0 ? { ...entry, likedBy, likedByAll: false, myLike: null } : undefined;
}

const ideaAfter =
  (eventId: string | undefined, myName: string): Rule<Entry> =>
  (entry, change) => {
    if (!('eventId' in change) || change.eventId !== eventId) return entry;
    if (change.type === 'unreact' && entry?.myLike?.id !== change.id) return entry;
    const others = entry && withoutMyLike(entry, myName);
    if (change.type === 'unreact' || change.kind === 'pass') return others;
    const product = entry?.product ?? change.product;
    const top = change.kind === 'superlike';
    return (
      product && {
        product,
        note: null,
        likedBy: entry?.myLike ? entry.likedBy : [...(entry?.likedBy ?? []), myName],
        likedByAll: entry?.likedByAll ?? false,
        myLike: { id: change.id, top },
        top: top || Boolean(others?.top),
        reservation: entry?.reservation ?? null,
      }
    );
  };

/** Returns the same array when the changes alter nothing in it, so that nothing redraws. */
function applyRule<Item extends { product: Product }>(
  items: Item[],
  changes: Change[],
  rule: Rule<Item>,
  rank: (item: Item) => string | boolean,
): Item[] {
  const byProduct = new Map(items.map((item) => [item.product.id, item]));
  let altered = false;
  for (const change of changes) {
    const before = byProduct.get(change.productId);
    const after = rule(before, change);
    altered ||= after !== before;
    if (after) byProduct.set(change.productId, after);
    else byProduct.delete(change.productId);
  }
  if (!altered) return items;
  return [...byProduct.values()].sort(
    (a, b) => Number(rank(b) > rank(a)) - Number(rank(b) < rank(a)),
  );
}

const byAge = ({ createdAt }: Favorite | Wish): string => createdAt;
const byTop = ({ top }: Entry): boolean => top;

export function applyChanges(
  key: string,
  data: ListData,
  changes: Change[],
  myName: string,
): ListData {
  if (changes.length === 0) return data;
  const { name, id } = parseListKey(key);
  switch (name) {
    case 'favorites':
      return applyRule(data as Favorite[], changes, favoriteAfter, byAge);
    case 'wishlist':
      return applyRule(data as Wish[], changes, wishAfter, byAge);
    case 'likes':
      return applyRule(data as Like[], changes, likeAfter, ({ at }) => at);
    case 'ideas':
      return applyRule(data as Entry[], changes, ideaAfter(id, myName), byTop);
    case 'sharedList': {
      const list = data as SharedList;
      const items = applyRule(list.items, changes, ideaAfter(list.event?.id, myName), byTop);
      return items === list.items ? list : { ...list, items };
    }
    default:
      return data;
  }
}
