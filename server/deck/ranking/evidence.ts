import type { Slot } from '../slots';

/** What is known of one recipient. Each list starts with its latest, or most liked, product. */
export interface Evidence {
  superLiked: Slot[];
  saved: Slot[];
  liked: Slot[];
  passed: Slot[];
  /** By the event's owner, on their other events for the same person. */
  likedEarlier: Slot[];
  /** By the others on the event. */
  likedByGroup: Slot[];
}

/** How many of each list count. Older reactions fade, and a request's work stays bounded. */
export const remembered: Record<keyof Evidence, number> = {
  superLiked: 8,
  saved: 8,
  liked: 20,
  passed: 36,
  likedEarlier: 10,
  likedByGroup: 10,
};

/** Where the lists disagree about a product, the later one here stands. */
const likings: [keyof Evidence, number][] = [
  ['likedEarlier', 0.8],
  ['likedByGroup', 0.8],
  ['passed', 0],
  ['liked', 1],
  ['saved', 1.5],
  ['superLiked', 1.5],
];

export function likingsOf(evidence: Evidence): Map<Slot, number> {
  const bySlot = new Map<Slot, number>();
  for (const [list, liking] of likings) {
    for (const slot of evidence[list].slice(0, remembered[list])) bySlot.set(slot, liking);
  }
  return bySlot;
}

/** What a card may cite as "you liked". */
export function ownLikesOf({ superLiked, saved, liked, likedEarlier }: Evidence): Slot[] {
  return [...superLiked, ...saved, ...liked, ...likedEarlier];
}

export function noEvidence(): Evidence {
  return { superLiked: [], saved: [], liked: [], passed: [], likedEarlier: [], likedByGroup: [] };
}
