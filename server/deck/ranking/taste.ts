import type { Crowd, Standing } from '../crowd/crowd';
import type { Blend } from '../index/blend';
import type { CatalogIndex } from '../index/catalog-index';
import type { Term } from '../index/lists';
import type { Slot } from '../slots';
import { addScaled, dot } from '../vectors';
import { tuning } from './tuning';

/** All that the ranker knows before it looks at one recipient. */
export interface Knowledge {
  index: CatalogIndex;
  crowd: Crowd;
}

export interface Traits {
  slot: Slot;
  standing: Standing;
  /** One per doubling of the price. */
  priceBand: number;
}

interface Answer {
  product: Traits;
  liking: number;
  weight: number;
}

export function traitsOf({ index, crowd }: Knowledge, slot: Slot): Traits {
  const standing = crowd.standings.get(slot) ?? crowd.unknown;
  return { slot, standing, priceBand: 32 - Math.clz32(index.shelves.priceOf(slot)) };
}

/**
 * One recipient's taste: a weighted sum of the products they answered. A product is lifted by its
 * covariance with that sum, and the weights are those of Gaussian process regression.
 */
export class Taste {
  private readonly answers: Answer[] = [];
  private readonly embedding = new Float32Array(tuning.dimensions);
  private readonly words: Blend;
  private readonly priceBands = new Float32Array(32);
  private eagerness = 0;

  constructor({ index }: Knowledge) {
    this.words = index.content.emptyBlend();
  }

  /** `liking` is 0 for a pass and 1 for a like. */
  learn(product: Traits, liking: number): void {
    const answer = { product, liking, weight: 0 };
    this.answers.push(answer);
    this.fit(answer);
  }

  /** Fitting one answer disturbs the others. Each round over them comes closer to fitting all. */
  settle(rounds = tuning.settlingRounds): void {
    for (let round = 0; round < rounds; round++) {
      for (const answer of this.answers) this.fit(answer);
    }
  }

  /** What the answers add to a product's like rate. */
  liftOf({ slot, standing, priceBand }: Traits): number {
    const alike =
      tuning.wordsWeight * this.words.similarityTo(slot) +
      tuning.priceWeight * (this.priceBands[priceBand] as number) +
      tuning.eagernessWeight * this.eagerness;
    return dot(standing.embedding, this.embedding) + alike * standing.spread;
  }

  leadingTerms(): Term[] {
    return this.words.leadingTerms(tuning.leadingTerms);
  }

  /** One step of Gauss-Seidel. */
  private fit(answer: Answer): void {
    const { slot, standing, priceBand } = answer.product;
    const noise = tuning.noise + tuning.noisePerVariance * standing.spread * standing.spread;
    const explained = standing.likeRate + this.liftOf(answer.product) + noise * answer.weight;
    const step = (answer.liking - explained) / (standing.variance + noise);
    const scaled = step * standing.spread;
    answer.weight += step;
    addScaled(this.embedding, standing.embedding, step);
    this.words.add(slot, scaled);
    this.priceBands[priceBand] = (this.priceBands[priceBand] as number) + scaled;
    this.eagerness += scaled;
  }
}
