import { useState } from 'react';
import { shallowEqual } from 'react-redux';

/**
 * Gives each item a place in a list, which it keeps. An item that is no longer wanted stays until a
 * newcomer takes its place, so that a view keyed by place is filled again and never built again.
 */
export function usePlaces<Item extends { id: string }>(wanted: Item[]): Item[] {
  const [before, setBefore] = useState<Item[]>([]);
  const places = before.map((held) => wanted.find(({ id }) => id === held.id) ?? held);
  for (const newcomer of wanted.filter((item) => !places.includes(item))) {
    const free = places.findIndex((held) => !wanted.includes(held));
    places[free < 0 ? places.length : free] = newcomer;
  }
  if (!shallowEqual(places, before)) setBefore(places);
  return before;
}
