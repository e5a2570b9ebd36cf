const waiting: (() => void)[] = [];

function runWaiting(): void {
  for (const work of waiting.splice(0)) work();
}

// A tap or a key acts on the outcome of the gestures before it.
for (const input of ['pointerup', 'keydown']) addEventListener(input, runWaiting, true);

/** In a browser gestures share React's thread, so that the start of the next one is let in first. */
export function afterInput(work: () => void): void {
  waiting.push(work);
  setTimeout(runWaiting);
}
