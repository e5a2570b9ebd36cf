import type { Matches } from '../index/matches';
import type { Slot } from '../slots';
import { scatter } from '../vectors';
import { leadingTerms, takeWithTerms } from './candidates';
import { likingsOf, ownLikesOf, type Evidence } from './evidence';
import { traitsOf, type Knowledge, type Traits } from './likeness';
import { Lineup } from './lineup';
import { whyDealt, type Why } from './reasons';
import { Taste } from './taste';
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
const TIE_BREAK = 1e-7;

export function rankPage(knowledge: Knowledge, request: PageRequest): RankedPage {
  const { index, crowd } = knowledge;
  const { matches, evidence, limit, seed } = request;
  const traits = (slot: Slot): Traits => traitsOf(knowledge, slot);
  const likings = [...likingsOf(evidence)];
  const liked = likings.filter(([, liking]) => liking > 0).map(([slot]) => slot);
  const passed = likings.filter(([, liking]) => liking === 0).map(([slot]) => slot);
  const ahead = request.ahead.slice(-CARDS_AHEAD_COUNTED);

  const taste = new Taste(knowledge);
  for (const [slot, liking] of likings) taste.learn(taste.guess(traits(slot)), liking);
  // A like has the deck dealt afresh. So a card is only reached if those before it were passed,
  // and is chosen as if they had been.
  for (const slot of ahead) taste.learn(taste.guess(traits(slot)), 0);
  const blend = taste.blend();
  const themes = themesOf(index, liked, passed);

  const shift = scatter(seed);
  const likedByGroup = matches.takeAmong(evidence.likedByGroup, limit);
  const candidates = [
    ...likedByGroup,
    ...matches.takeAmong(crowd.bestFirst, tuning.popularCandidates),
    ...takeWithTerms(index.content, matches, [...themes, ...leadingTerms(blend.terms)], shift),
    ...matches.takeSpread(tuning.spreadCandidates, shift),
  ].map((slot) => {
    const product = traits(slot);
    const mean = product.likeRate + blend.covarianceWith(product);
    const tieBreak = TIE_BREAK * scatter(seed + slot);
    return { product, score: mean + tuning.roughCuriosity * product.spread + tieBreak };
  });

  const lineup = new Lineup(taste, candidates);
  const leanings = { liked, themes, likedByGroup: new Set(likedByGroup) };
  const variety = new Variety(index.content, leanings, ahead);
  const ownLikes = ownLikesOf(evidence).map(traits);

  const cards: RankedPage['cards'] = [];
  while (cards.length < limit) {
    const rules = variety.rulesForNext();
    const product =
      cards.length < tuning.carefulCards ? lineup.takeWithCare(rules) : lineup.takeQuickly(rules);
    if (!product) break;
    const wasRaised = blend.covarianceWith(product) > 0;
    cards.push({
      slot: product.slot,
      why: whyDealt(knowledge, product, wasRaised ? ownLikes : []),
    });
    variety.add(product.slot);
  }
  return { cards, hasMore: candidates.length > cards.length };
}
