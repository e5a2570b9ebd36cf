import type { Traits } from './likeness';
import type { Estimate, Taste } from './taste';
import { tuning } from './tuning';
import type { Rule } from './variety';

interface Candidate {
  product: Traits;
  score: number;
  estimate?: Estimate;
}

/**
 * The candidates, best first. An exact score is dear and further answers mostly lower it, so only
 * the candidate in front is brought up to date, until one stays there.
 */
export class Lineup {
  private readonly candidates: Candidate[];

  /** `roughScore` should not be below the exact one. */
  constructor(
    private readonly taste: Taste,
    products: Traits[],
    roughScore: (product: Traits) => number,
  ) {
    this.candidates = products
      .map((product) => ({ product, score: roughScore(product), estimate: undefined }))
      .sort((one, other) => other.score - one.score);
  }

  takeBest(rules: Rule[]): Estimate | undefined {
    for (const rule of rules) {
      const best = this.takeBestThat(rule);
      if (best) return best;
    }
    return undefined;
  }

  private takeBestThat(rule: Rule): Estimate | undefined {
    for (let place = 0; place < this.candidates.length;) {
      const candidate = this.candidates[place] as Candidate;
      if (!rule(candidate.product.slot)) {
        place++;
        continue;
      }
      const estimate = (candidate.estimate ??= this.taste.guess(candidate.product));
      if (this.taste.isCurrent(estimate)) {
        this.candidates.splice(place, 1);
        return estimate;
      }
      this.taste.update(estimate);
      candidate.score = scoreOf(estimate.mean, estimate.variance);
      this.sink(candidate, place);
    }
    return undefined;
  }

  private sink(candidate: Candidate, from: number): void {
    let place = from;
    for (let next; (next = this.candidates[place + 1]) && next.score > candidate.score; place++) {
      this.candidates[place] = next;
    }
    this.candidates[place] = candidate;
  }
}

export function scoreOf(mean: number, variance: number): number {
  return mean + tuning.curiosity * Math.sqrt(Math.max(0, variance));
}
