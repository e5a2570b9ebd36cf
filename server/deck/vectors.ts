/** Always of one kind: these loops run at half speed once they have met several. */
export type Vector = Float32Array;

/** Over the length of `one`. Four sums let the processor work on four products at a time. */
export function dot(one: Vector, other: Vector): number {
  const { length } = one;
  let a = 0;
  let b = 0;
  let c = 0;
  let d = 0;
  let at = 0;
  for (; at + 3 < length; at += 4) {
    a += (one[at] as number) * (other[at] as number);
    b += (one[at + 1] as number) * (other[at + 1] as number);
    c += (one[at + 2] as number) * (other[at + 2] as number);
    d += (one[at + 3] as number) * (other[at + 3] as number);
  }
  for (; at < length; at++) a += (one[at] as number) * (other[at] as number);
  return a + b + c + d;
}

export function addScaled(target: Vector, source: Vector, factor: number): void {
  const { length } = source;
  let at = 0;
  for (; at + 3 < length; at += 4) {
    target[at] = (target[at] as number) + factor * (source[at] as number);
    target[at + 1] = (target[at + 1] as number) + factor * (source[at + 1] as number);
    target[at + 2] = (target[at + 2] as number) + factor * (source[at + 2] as number);
    target[at + 3] = (target[at + 3] as number) + factor * (source[at + 3] as number);
  }
  for (; at < length; at++) target[at] = (target[at] as number) + factor * (source[at] as number);
}

/** A number from 0 to 1 that looks random, and is the same for the same whole number. */
export function scatter(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return (Math.imul(mixed ^ (mixed >>> 13), 0x297a2d39) >>> 0) / 2 ** 32;
}
