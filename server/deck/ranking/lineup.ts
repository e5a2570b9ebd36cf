import type { Traits } from './likeness';
import type { Estimate, Taste } from './taste';
import { tuning } from './tuning';
import type { Rule } from './variety';

export interface Candidate {
  product: Traits;
  /** Rough until the candidate has been a finalist. */
  score: number;
  estimate?: Estimate;
}

/** The candidates for a page. An exact score is dear, so only a card's few finalists get one. */
export class Lineup {
  constructor(
    private readonly taste: Taste,
    private readonly candidates: Candidate[],
  ) {}

  /** Weighs the finalists against every answer so far, then counts the winner as passed. */
  takeWithCare(rules: Rule[]): Traits | undefined {
    const finalists = this.leaders(rules, tuning.finalists);
    for (const finalist of finalists) {
      finalist.estimate = this.taste.update(
        finalist.estimate ?? this.taste.guess(finalist.product),
      );
      const { mean, variance } = finalist.estimate;
      finalist.score = mean + tuning.curiosity * Math.sqrt(variance);
    }
    const [winner] = finalists.sort((one, other) => other.score - one.score);
    if (winner?.estimate) this.taste.learn(winner.estimate, 0);
    return this.take(winner);
  }

  takeQuickly(rules: Rule[]): Traits | undefined {
    return this.take(this.leaders(rules, 1)[0]);
  }

  private take(candidate: Candidate | undefined): Traits | undefined {
    if (candidate) candidate.score = -Infinity;
    return candidate?.product;
  }

  /** The best `count` under the first rule that any candidate meets. */
  private leaders(rules: Rule[], count: number): Candidate[] {
    const leaders: Candidate[] = [];
    for (const rule of rules) {
      let toBeat = -Infinity;
      for (const candidate of this.candidates) {
        if (candidate.score <= toBeat || !rule(candidate.product.slot)) continue;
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
