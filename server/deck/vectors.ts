/** Always a plain array: these loops run at half speed once they have met several kinds. */
export type Vector = number[];

/** Over the length of `one`. */
export function dot(one: Vector, other: Vector): number {
  let sum = 0;
  for (let at = 0; at < one.length; at++) sum += (one[at] as number) * (other[at] as number);
  return sum;
}

export function addScaled(target: Vector, source: Vector, factor: number): void {
  for (let at = 0; at < source.length; at++) {
    target[at] = (target[at] as number) + factor * (source[at] as number);
  }
}

/** A number from 0 to 1 that looks random, and is the same for the same whole number. */
export function scatter(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return (Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) >>> 0) / 2 ** 32;
}
