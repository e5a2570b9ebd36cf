/** Chosen with `npm run bench -- taste --holdout`, which never reads the judged customers. */
export const tuning = {
  /** Directions kept of what people liked together. */
  dimensions: 96,
  /** With this many tastes to learn from, what people liked together counts for half. */
  tastesForHalfTrust: 200,
  /** Every product starts with this many likes among this many tastes. */
  priorLikes: 1.5,
  priorTastes: 5,
  /** How far a reaction carries to products with the same words, category or brand. */
  wordsWeight: 0.25,
  /** How far it carries to products at about the same price. */
  priceWeight: 0.03,
  /** How far it carries to all products: some people simply like more cards. */
  eagernessWeight: 0.05,
  /** Lets a taste lift products that nobody has liked yet. */
  leastVariance: 0.01,
  /** The part of a reaction that says nothing about other products. */
  noise: 0.04,
  noisePerVariance: 0.5,
  /** The bonus for a card whose answer would teach much, per standard deviation. */
  curiosity: 0.4,
  /** How often every answer is fitted again. More rounds found no more likes. */
  settlingRounds: 3,
  /** The app asks again after five swipes at most, so only a page's first cards are worth care. */
  carefulCards: 5,
  finalists: 10,
  /** How many candidates come from each source. */
  popularCandidates: 240,
  leadingTerms: 8,
  candidatesPerTerm: 14,
  spreadCandidates: 60,
};
