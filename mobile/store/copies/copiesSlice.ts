import type { GiftEvent } from '@gift-discovery/domain/api/events';
import type { Relation } from '@gift-discovery/domain/api/relations';
import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import { changeConfirmed, type Outcome } from '../queue/queueSlice';
import { ownerChanged } from '../slices/session';
import { applyChanges } from './applyChanges';
import { listKey, parseListKey, type ListData, type ListName, type Lists } from './lists';

export interface Copy {
  data: ListData;
  /** Present only while `data` is exactly what the server sent. */
  etag?: string;
}

export interface CopiesState {
  lists: Record<string, Copy>;
  /** For each request under way, the changes confirmed since it left, which its answer may lack. */
  requests: Record<string, Outcome[]>;
}

const initialState: CopiesState = { lists: {}, requests: {} };

function without<Value>(record: Record<string, Value>, ...keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

function afterOutcomes(key: string, copy: Copy, outcomes: Outcome[]): Copy {
  const changes = outcomes.map(({ change }) => change);
  const data = applyChanges(key, copy.data, changes, outcomes[0]?.user.name ?? '');
  return data === copy.data ? copy : { data };
}

/** Shows a write at once. An answer already under way is older than it, and will be ignored. */
function edit<Name extends ListName>(
  state: Draft<CopiesState>,
  name: Name,
  next: (data: Lists[Name]) => Lists[Name],
): void {
  const copy = original(state).lists[name];
  if (!copy) return;
  state.lists[name] = { data: next(copy.data as Lists[Name]) };
  state.requests = without(state.requests, name);
}

function upsert<Item extends { id: string }>(items: Item[], saved: Item): Item[] {
  return items.some(({ id }) => id === saved.id)
    ? items.map((item) => (item.id === saved.id ? saved : item))
    : [...items, saved];
}

function unlink<Item extends { relationIds: string[] }>(items: Item[], relationId: string): Item[] {
  return items.map((item) =>
    item.relationIds.includes(relationId)
      ? { ...item, relationIds: item.relationIds.filter((id) => id !== relationId) }
      : item,
  );
}

/** The copies that depend on a link or an event which a fresh list no longer has. */
function orphanedBy(key: string, data: ListData, keys: string[]): string[] {
  const lacking = (names: ListName[], ids: string[]): string[] =>
    keys.filter((other) => {
      const { name, id } = parseListKey(other);
      return names.includes(name) && id !== undefined && !ids.includes(id);
    });
  if (key === 'memberships') {
    return lacking(
      ['sharedList'],
      (data as Lists['memberships']).map(({ token }) => token),
    );
  }
  if (key === 'events') {
    return lacking(
      ['ideas', 'suggestions'],
      (data as Lists['events']).map(({ id }) => id),
    );
  }
  return [];
}

export const copiesSlice = createSlice({
  name: 'copies',
  initialState,
  reducers: {
    copiesRestored(state, { payload }: PayloadAction<Record<string, Copy>>) {
      state.lists = payload;
    },
    copyRequested(state, { payload: key }: PayloadAction<string>) {
      state.requests[key] = [];
    },
    copyRequestEnded(state, { payload: key }: PayloadAction<string>) {
      state.requests = without(state.requests, key);
    },
    copyReceived(state, { payload: { key, ...copy } }: PayloadAction<Copy & { key: string }>) {
      const { lists, requests } = original(state);
      const missed = requests[key];
      if (!missed) return;
      const kept = without(lists, ...orphanedBy(key, copy.data, Object.keys(lists)));
      state.lists = { ...kept, [key]: afterOutcomes(key, copy, missed) };
      state.requests = without(requests, key);
    },
    copyDropped(state, { payload: key }: PayloadAction<string>) {
      const { name, id } = parseListKey(key);
      state.lists = without(state.lists, key);
      state.requests = without(state.requests, key);
      if (name === 'sharedList') {
        const memberships = state.lists.memberships?.data as Lists['memberships'] | undefined;
        if (!memberships?.some(({ token }) => token === id)) return;
        edit(state, 'memberships', (all) => all.filter(({ token }) => token !== id));
      }
    },
    eventSaved(state, { payload }: PayloadAction<GiftEvent>) {
      edit(state, 'events', (events) => upsert(events, payload));
    },
    eventDeleted(state, { payload: id }: PayloadAction<string>) {
      edit(state, 'events', (events) => events.filter((event) => event.id !== id));
      state.lists = without(state.lists, listKey('ideas', id), listKey('suggestions', id));
    },
    relationSaved(state, { payload }: PayloadAction<Relation>) {
      edit(state, 'relations', (relations) => upsert(relations, payload));
    },
    relationDeleted(state, { payload: id }: PayloadAction<string>) {
      edit(state, 'relations', (relations) => relations.filter((relation) => relation.id !== id));
      edit(state, 'events', (events) => unlink(events, id));
      edit(state, 'favorites', (favorites) => unlink(favorites, id));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeConfirmed, (state, { payload }) => {
        for (const [key, copy] of Object.entries(original(state).lists)) {
          state.lists[key] = afterOutcomes(key, copy, [payload]);
        }
        Object.values(state.requests).forEach((missed) => missed.push(payload));
      })
      .addCase(ownerChanged, () => initialState),
});

export const {
  copiesRestored,
  copyRequested,
  copyRequestEnded,
  copyReceived,
  copyDropped,
  eventSaved,
  eventDeleted,
  relationSaved,
  relationDeleted,
} = copiesSlice.actions;
