import type { Pace } from '../pace';
import { tuning } from '../ranking/tuning';
import type { Slot } from '../slots';
import { dot, type Vector } from '../vectors';
import { mainDirections } from './directions';

/** What one person liked for one recipient. */
export type Basket = Slot[];

export interface Standing {
  /** The chance that someone of unknown taste likes the product. */
  likeRate: number;
  /** How much people differ about it, as a standard deviation. */
  spread: number;
  /** Products that are liked together point the same way. Empty when nothing is known. */
  embedding: Vector;
  /** Its covariance with itself, as `Taste` reckons it. */
  variance: number;
  isPopular: boolean;
}

/** What is learnt from everyone. It holds figures per product, and nothing per person. */
export interface Crowd {
  standings: Map<Slot, Standing>;
  /** For every other product. */
  unknown: Standing;
  bestFirst: Slot[];
}

const MOST_EMBEDDED = 20_000;
const POPULAR = { fewestLikes: 10, topPlaces: 100 };
/** Passes weigh against a product as if it had this many likes more. */
const BENEFIT_OF_DOUBT = 2;

const noEmbedding = new Float32Array(0);

function standingOf(
  likes: number,
  passes: number,
  tastes: number,
  embedding = noEmbedding,
): Standing {
  // A product that is often shown gathers likes for that alone; its passes correct for it.
  const approval = (likes + BENEFIT_OF_DOUBT) / (likes + passes + BENEFIT_OF_DOUBT);
  const share = (likes + tuning.priorLikes) / (tastes + tuning.priorTastes);
  const likeRate = approval * share;
  const spread = Math.sqrt(likeRate * (1 - likeRate) + tuning.leastVariance);
  const ownWeight = tuning.wordsWeight + tuning.priceWeight + tuning.eagernessWeight;
  const variance = dot(embedding, embedding) + ownWeight * spread ** 2;
  return { likeRate, spread, embedding, variance, isPopular: false };
}

export function emptyCrowd(): Crowd {
  return { standings: new Map(), unknown: standingOf(0, 0, 0), bestFirst: [] };
}

export async function learnCrowd(
  baskets: Basket[],
  passes: Map<Slot, number>,
  pace: Pace,
): Promise<Crowd> {
  const tastes = baskets.length;
  const likes = new Map<Slot, number>();
  await pace(tastes, (row) => {
    for (const slot of baskets[row] ?? []) likes.set(slot, (likes.get(slot) ?? 0) + 1);
  });
  const likesOf = (slot: Slot): number => likes.get(slot) ?? 0;

  const slotsByLikes: Slot[][] = Array.from({ length: tastes + 1 }, () => []);
  for (const [slot, count] of likes) slotsByLikes[count]?.push(slot);
  const mostLiked = slotsByLikes.reverse().flat().slice(0, MOST_EMBEDDED);

  const columns = new Map(mostLiked.map((slot, column) => [slot, column]));
  const rows: number[][] = [];
  await pace(tastes, (row) =>
    rows.push((baskets[row] ?? []).flatMap((slot) => columns.get(slot) ?? [])),
  );
  const columnMeans = Float32Array.from(mostLiked, (slot) => likesOf(slot) / tastes);
  const directions = await mainDirections({ rows, columnMeans }, tuning.dimensions, pace);
  const trust = 1 / Math.sqrt(tastes + tuning.tastesForHalfTrust);

  // Side by side in memory, in the order that ranking reads them.
  const width = directions.length;
  const embeddings = new Float32Array(mostLiked.length * width);
  const standings = new Map<Slot, Standing>();
  for (const [slot, count] of passes) standings.set(slot, standingOf(likesOf(slot), count, tastes));
  await pace(mostLiked.length, (column) => {
    const slot = mostLiked[column] ?? 0;
    const embedding = embeddings.subarray(column * width, (column + 1) * width);
    embedding.set(directions.map((values) => trust * (values[column] ?? 0)));
    const standing = standingOf(likesOf(slot), passes.get(slot) ?? 0, tastes, embedding);
    standing.isPopular = likesOf(slot) >= POPULAR.fewestLikes && column < POPULAR.topPlaces;
    standings.set(slot, standing);
  });
  return { standings, unknown: standingOf(0, 0, tastes), bestFirst: mostLiked };
}
