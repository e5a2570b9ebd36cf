import { type Day, dayOf } from '@gift-discovery/domain/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopWatching: (() => void) | undefined;

function lookAgain(): void {
  listeners.forEach((listener) => listener());
}

/** A timer set for midnight would miss a change of time zone, and stands still in the background. */
function watchClock(): () => void {
  const timer = setInterval(lookAgain, MINUTE_MS);
  const foreground = AppState.addEventListener('change', lookAgain);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopWatching = watchClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopWatching?.();
  };
}

/** The device's calendar day. It moves on while the app stays open. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => dayOf(new Date()));
}
