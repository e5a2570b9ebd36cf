import type { Services } from '@/services/services';
import { selectList } from '@/store/copies/selectors';
import { createStore } from '@/store/createStore';

import { fakeServices } from './fakeServices';

const running: (() => void)[] = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  running.splice(0).forEach((stop) => stop());
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Lets that much time pass, and every answer that is due arrive. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The real store with no screen, on a fake clock. */
export async function startStore(
  options?: Parameters<typeof fakeServices>[0],
  adapt?: (services: ReturnType<typeof fakeServices>) => Partial<Services> | undefined,
) {
  const services = fakeServices(options);
  const { store, restored, flush, stop } = createStore({ ...services, ...adapt?.(services) });
  running.push(stop);
  await restored;
  await pass();
  return {
    ...store,
    services,
    flush,
    stop,
    titles: (name: 'favorites' | 'wishlist' | 'likes' | 'ideas', id?: string) =>
      selectList(store.getState(), name, id)?.map(({ product }) => product.title),
    sent: () => services.writes().map(({ method, path }) => `${method} ${path}`),
  };
}
