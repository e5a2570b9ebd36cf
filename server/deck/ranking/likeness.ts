import type { Crowd, Standing } from '../crowd/crowd';
import type { CatalogIndex } from '../index/catalog-index';
import type { Term } from '../index/content';
import type { Slot } from '../slots';
import { addScaled, dot, type Vector } from '../vectors';
import { tuning } from './tuning';

/** All that the ranker knows before it looks at one recipient. */
export interface Knowledge {
  index: CatalogIndex;
  crowd: Crowd;
}

export interface Traits extends Standing {
  slot: Slot;
  /** How much people differ about the product, as a standard deviation. */
  spread: number;
  priceBand: number;
}

const PRICE_BANDS_PER_DOUBLING = 2;

export function traitsOf({ index, crowd }: Knowledge, slot: Slot): Traits {
  const { likeRate, embedding, isPopular } = crowd.standings.get(slot) ?? crowd.unknown;
  return {
    slot,
    likeRate,
    embedding,
    isPopular,
    spread: Math.sqrt(likeRate * (1 - likeRate) + tuning.leastVariance),
    priceBand: Math.floor(PRICE_BANDS_PER_DOUBLING * Math.log2(1 + index.shelves.priceOf(slot))),
  };
}

function likedTogether(one: Vector, other: Vector): number {
  return one.length > 0 && other.length > 0 ? dot(one, other) : 0;
}

/** How strongly liking one product goes with liking the other. */
export function covariance({ index }: Knowledge, one: Traits, other: Traits): number {
  const alike =
    tuning.wordsWeight * index.content.similarity(one.slot, other.slot) +
    (one.priceBand === other.priceBand ? tuning.priceWeight : 0) +
    tuning.eagernessWeight;
  return likedTogether(one.embedding, other.embedding) + alike * one.spread * other.spread;
}

/** A weighted sum of products, whose covariance with another costs no more than one product's. */
export class Blend {
  readonly terms = new Map<Term, number>();
  private readonly priceBands = new Map<number, number>();
  private readonly embedding = Array.from({ length: tuning.dimensions }, () => 0);
  private eagerness = 0;

  constructor(private readonly knowledge: Knowledge) {}

  add(product: Traits, weight: number): void {
    const scaled = weight * product.spread;
    addScaled(this.embedding, product.embedding, weight);
    this.knowledge.index.content.addToBlend(this.terms, product.slot, scaled);
    this.priceBands.set(product.priceBand, (this.priceBands.get(product.priceBand) ?? 0) + scaled);
    this.eagerness += scaled;
  }

  covarianceWith(product: Traits): number {
    const { content } = this.knowledge.index;
    const alike =
      tuning.wordsWeight * content.similarityToBlend(this.terms, product.slot) +
      tuning.priceWeight * (this.priceBands.get(product.priceBand) ?? 0) +
      tuning.eagernessWeight * this.eagerness;
    return dot(product.embedding, this.embedding) + alike * product.spread;
  }
}
