import { limits } from '@gift-discovery/domain/limits';
import type { Occasion } from '@gift-discovery/domain/occasions';
import type { Relationship } from '@gift-discovery/domain/vocabulary';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { eventsApi } from '../api/eventsApi';

export interface SelfFilters {
  occasion: Occasion | null;
  minCents: number;
  maxCents: number;
}

export type RelationshipFilter = Relationship | 'any';

export interface DeckPrefs {
  mode: 'self' | 'event';
  currentEventId: string | null;
  selfFilters: SelfFilters;
  /** By event id. An event with no entry follows its first linked person. */
  relationships: Partial<Record<string, RelationshipFilter>>;
}

export const openFilters: SelfFilters = {
  occasion: null,
  minCents: 0,
  maxCents: limits.budgetCents,
};

const initialState: DeckPrefs = {
  mode: 'self',
  currentEventId: null,
  selfFilters: openFilters,
  relationships: {},
};

const slice = createSlice({
  name: 'deckPrefs',
  initialState,
  reducers: {
    modeToggled(prefs) {
      prefs.mode = prefs.mode === 'self' ? 'event' : 'self';
    },
    /** With null, the deck waits for the user to pick an event or to create one. */
    eventChosen(prefs, { payload: eventId }: PayloadAction<string | null>) {
      prefs.mode = 'event';
      prefs.currentEventId = eventId;
    },
    /** The mode stays: in "For me", the next Super Like would land on a shared wishlist. */
    eventLost(prefs, { payload: eventId }: PayloadAction<string>) {
      if (prefs.currentEventId === eventId) prefs.currentEventId = null;
      prefs.relationships[eventId] = undefined;
    },
    selfFiltersApplied(prefs, { payload }: PayloadAction<SelfFilters>) {
      prefs.selfFilters = payload;
    },
    relationshipApplied(
      prefs,
      { payload }: PayloadAction<{ eventId: string; relationship?: RelationshipFilter }>,
    ) {
      prefs.relationships[payload.eventId] = payload.relationship;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(eventsApi.endpoints.createEvent.matchFulfilled, (prefs, { payload }) => {
      if (prefs.mode === 'event') prefs.currentEventId ??= payload.id;
    }),
});

export const { modeToggled, eventChosen, eventLost, selfFiltersApplied, relationshipApplied } =
  slice.actions;
export const deckPrefsReducer = slice.reducer;
