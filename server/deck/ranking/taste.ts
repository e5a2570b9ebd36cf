import { addScaled, dot } from '../vectors';
import { Blend, covariance, type Knowledge, type Traits } from './likeness';
import { tuning } from './tuning';

/** How much a recipient is expected to like one product, given the answers counted so far. */
export interface Estimate {
  product: Traits;
  mean: number;
  variance: number;
  /** Per answer counted, how far it carried to this product: a row of the Cholesky factor. */
  links: number[];
}

interface Answer {
  product: Traits;
  links: number[];
  /** How unsure the answer was before it came, and how far off it was in that unit. */
  deviation: number;
  surprise: number;
}

/**
 * One recipient's taste, as a Gaussian process. Each answer moves every product's estimate by their
 * covariance, less what earlier answers had already said.
 */
export class Taste {
  private readonly answers: Answer[] = [];

  constructor(private readonly knowledge: Knowledge) {}

  /** The estimate before any answer. */
  guess(product: Traits): Estimate {
    const variance = covariance(this.knowledge, product, product);
    return { product, mean: product.likeRate, variance, links: [] };
  }

  isCurrent(estimate: Estimate): boolean {
    return estimate.links.length === this.answers.length;
  }

  /** Counts the answers that the estimate has not met yet. */
  update(estimate: Estimate): Estimate {
    for (const answer of this.answers.slice(estimate.links.length)) {
      const direct = covariance(this.knowledge, estimate.product, answer.product);
      const link = (direct - dot(answer.links, estimate.links)) / answer.deviation;
      estimate.links.push(link);
      estimate.mean += link * answer.surprise;
      estimate.variance -= link * link;
    }
    return estimate;
  }

  /** `liking` is 0 for a pass and 1 for a like. */
  learn(estimate: Estimate, liking: number): void {
    const { product, links, mean, variance } = this.update(estimate);
    const noise = tuning.noise + tuning.noisePerVariance * product.spread ** 2;
    const deviation = Math.sqrt(variance + noise);
    this.answers.push({ product, links, deviation, surprise: (liking - mean) / deviation });
  }

  /** A product's mean is its like rate plus its covariance with this blend, by back substitution. */
  blend(): Blend {
    const blend = new Blend(this.knowledge);
    const remaining = this.answers.map(({ surprise }) => surprise);
    for (const { product, links, deviation } of this.answers.toReversed()) {
      const weight = (remaining.pop() ?? 0) / deviation;
      blend.add(product, weight);
      addScaled(remaining, links, -weight);
    }
    return blend;
  }
}
