afterEach(() => jest.useRealTimers());

/** Sets the device's clock, which goes on running, until the test ends. */
export function setClock(now: Date) {
  jest.useFakeTimers({ now, advanceTimers: true });
}
