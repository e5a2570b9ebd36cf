import type { Matches } from '../index/matches';
import type { Slot } from '../slots';
import { scatter } from '../vectors';
import { takeWithTerms } from './candidates';
import { likingsOf, ownLikesOf, type Evidence } from './evidence';
import { Lineup } from './lineup';
import { whyDealt, type Why } from './reasons';
import { Taste, traitsOf, type Knowledge, type Traits } from './taste';
import { themesOf } from './themes';
import { tuning } from './tuning';
import { Variety } from './variety';

export interface PageRequest {
  /** What may be dealt. Ranking chooses among these, and uses them up. */
  matches: Matches;
  evidence: Evidence;
  /** The unanswered cards that the caller will meet before this page. */
  ahead: Slot[];
  limit: number;
  /** A whole number that settles ties, so that not everyone gets the same deck. */
  seed: number;
}

export interface RankedPage {
  cards: { slot: Slot; why: Why }[];
  hasMore: boolean;
}

const CARDS_AHEAD_COUNTED = 5;

export function rankPage(knowledge: Knowledge, request: PageRequest): RankedPage {
  const { index, crowd } = knowledge;
  const { matches, evidence, limit, seed } = request;
  const traits = (slot: Slot): Traits => traitsOf(knowledge, slot);
  const likings = [...likingsOf(evidence)];
  const liked = likings.filter(([, liking]) => liking > 0).map(([slot]) => slot);
  const passed = likings.filter(([, liking]) => liking === 0).map(([slot]) => slot);
  const ahead = request.ahead.slice(-CARDS_AHEAD_COUNTED);

  const taste = new Taste(knowledge);
  for (const [slot, liking] of likings) taste.learn(traits(slot), liking);
  for (const slot of ahead) taste.learn(traits(slot), 0);
  taste.settle();
  const themes = themesOf(index, liked, passed);

  const shift = scatter(seed);
  const likedByGroup = matches.takeAmong(evidence.likedByGroup, limit);
  const candidates = [
    ...likedByGroup,
    ...matches.takeAmong(crowd.bestFirst, tuning.popularCandidates),
    ...takeWithTerms(index.content, matches, [...themes, ...taste.leadingTerms()], shift),
    ...matches.takeSpread(tuning.spreadCandidates, shift),
  ];

  const leanings = { liked, themes, likedByGroup: new Set(likedByGroup) };
  const variety = new Variety(index.content, leanings, ahead);
  const lineup = new Lineup(taste, variety, candidates.map(traits), seed);
  const ownLikes = ownLikesOf(evidence);

  const cards: RankedPage['cards'] = [];
  while (cards.length < limit) {
    const card = cards.length < tuning.carefulCards ? lineup.takeWithCare() : lineup.takeQuickly();
    if (!card) break;
    cards.push({ slot: card.product.slot, why: whyDealt(index.content, card, ownLikes) });
  }
  return { cards, hasMore: candidates.length > cards.length };
}
