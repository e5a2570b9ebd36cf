import { scatter } from '../vectors';
import type { Taste, Traits } from './taste';
import { tuning } from './tuning';
import type { Character, Variety } from './variety';

export interface Candidate {
  product: Traits;
  character: Character;
  /** What the recipient's real answers add to its like rate. */
  lift: number;
  /** Its score for a recipient of unknown taste. */
  appeal: number;
  score: number;
}

const TIE_BREAK = 1e-5;

/** The candidates for a page, from which its cards are taken one by one. */
export class Lineup {
  private readonly candidates: Candidate[];

  constructor(
    private readonly taste: Taste,
    private readonly variety: Variety,
    products: Traits[],
    seed: number,
  ) {
    this.candidates = products.map((product) => {
      const { slot, standing } = product;
      const curiosity = tuning.curiosity * Math.sqrt(standing.variance);
      const appeal = standing.likeRate + curiosity + TIE_BREAK * scatter(seed + slot);
      const lift = taste.liftOf(product);
      return { product, character: variety.characterOf(slot), lift, appeal, score: appeal + lift };
    });
  }

  /**
   * A like has the deck dealt afresh, so a card is reached only if those before it were passed.
   * This scores a few finalists as if they had been.
   */
  takeWithCare(): Candidate | undefined {
    const finalists = this.leaders(tuning.finalists);
    for (const finalist of finalists) {
      finalist.score = finalist.appeal + this.taste.liftOf(finalist.product);
    }
    const winner = this.take(finalists.sort((one, other) => other.score - one.score));
    if (winner) this.taste.learn(winner.product, 0);
    return winner;
  }

  takeQuickly(): Candidate | undefined {
    return this.take(this.leaders(1));
  }

  private take([candidate]: Candidate[]): Candidate | undefined {
    if (!candidate) return undefined;
    candidate.score = -Infinity;
    this.variety.add(candidate.character);
    return candidate;
  }

  /** The best `count` under the first rule that any candidate meets. */
  private leaders(count: number): Candidate[] {
    const leaders: Candidate[] = [];
    for (const rule of this.variety.rulesForNext()) {
      let toBeat = -Infinity;
      for (const candidate of this.candidates) {
        if (candidate.score <= toBeat || !rule(candidate.character)) continue;
        const place = leaders.findLastIndex(({ score }) => score >= candidate.score) + 1;
        leaders.splice(place, 0, candidate);
        if (leaders.length > count) leaders.pop();
        toBeat = leaders[count - 1]?.score ?? -Infinity;
      }
      if (leaders.length > 0) break;
    }
    return leaders;
  }
}
