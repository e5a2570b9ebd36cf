import { setImmediate } from 'node:timers/promises';

const TURN_MS = 4;

/** Runs `step` for 0 to `count - 1`, letting waiting requests through every few milliseconds. */
export type Pace = (count: number, step: (position: number) => void) => Promise<void>;

export function createPace(): Pace {
  let turnEnds = 0;
  return async (count, step) => {
    for (let position = 0; position < count; position++) {
      step(position);
      if (performance.now() < turnEnds) continue;
      await setImmediate();
      turnEnds = performance.now() + TURN_MS;
    }
  };
}
