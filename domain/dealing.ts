import type { ReactionKind } from './vocabulary';

const cardsLeftAtNextPage = 5;
const swipesBetweenRefreshes = 5;
export const cardsInSight = 2;

export function needsNextPage(queue: readonly string[]): boolean {
  return queue.length <= cardsLeftAtNextPage;
}

/** Whether the reactions made since the deck was last dealt afresh are worth a new order. */
export function needsRefresh(reactions: readonly ReactionKind[]): boolean {
  return reactions.length >= swipesBetweenRefreshes || reactions.some((kind) => kind !== 'pass');
}

/** The cards that a refresh leaves in place, since the user may already be looking at them. */
export function keptOnRefresh(queue: readonly string[]): string[] {
  return queue.slice(0, cardsInSight);
}

export function withNextPage(queue: readonly string[], page: readonly string[]): string[] {
  return [...new Set([...queue, ...page])];
}

/**
 * The queue may have moved while the page was on its way. Cards that the request `excluded` stay
 * wherever they now are, because neither this page nor its cursors would bring them back.
 */
export function withRefresh(
  queue: readonly string[],
  page: readonly string[],
  excluded: readonly string[] = [],
): string[] {
  const kept = queue.filter((id, position) => position < cardsInSight || excluded.includes(id));
  return withNextPage(kept, page);
}
