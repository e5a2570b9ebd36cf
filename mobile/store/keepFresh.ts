import type { PushMessage } from '@/services/pushGateway';
import type { Services, Unsubscribe } from '@/services/services';

import { accountsApi } from './api/accountsApi';
import { api, tagTypes, type Tag } from './api/api';
import { eventsApi } from './api/eventsApi';
import { invitesApi } from './api/invitesApi';
import { listsApi } from './api/listsApi';
import { relationsApi } from './api/relationsApi';
import { reservationsApi } from './api/reservationsApi';
import { copyReceived } from './copies/copiesSlice';
import type { AppDispatch, AppStore, Listen, RootState } from './createStore';
import { productsIn } from './knownProduct';
import { connectionChanged, selectIsOnline } from './slices/connection';
import { selectPreferences } from './slices/preferences';
import { selectHasProfile, selectIsRestored, selectOwner, selectUser } from './slices/session';

const PICTURES_PER_LIST = 200;

const { onOnline, onOffline, onFocus, onFocusLost } = api.internalActions;

/** Loaded whichever screen is open, so that they are on the device when the connection is not. */
function followOwnLists(dispatch: AppDispatch): void {
  dispatch(listsApi.endpoints.favorites.initiate(undefined));
  dispatch(listsApi.endpoints.wishlist.initiate(undefined));
  dispatch(listsApi.endpoints.likes.initiate(undefined));
  dispatch(eventsApi.endpoints.events.initiate(undefined));
  dispatch(relationsApi.endpoints.relations.initiate(undefined));
  dispatch(invitesApi.endpoints.memberships.initiate(undefined));
  dispatch(reservationsApi.endpoints.reservations.initiate(undefined));
}

function tagsAbout(message: PushMessage): (Tag | { type: Tag; id: string })[] {
  switch (message.about) {
    case 'wishlist':
      return ['wishlist', 'suggestions', 'suggestionCounts', 'invites'];
    case 'event':
      return [{ type: 'ideas', id: message.eventId }, 'suggestions', 'suggestionCounts', 'invites'];
    case 'sharedList':
      return [{ type: 'sharedList', id: message.token }, 'memberships', 'reservations'];
  }
}

/** Decides when the app asks the server again. Returns the function that stops it. */
export function keepFresh(
  { dispatch, getState }: AppStore,
  listen: Listen,
  { network, push, pictures }: Services,
): Unsubscribe {
  function onChange<Value>(
    select: (state: RootState) => Value,
    effect: (value: Value, before: Value) => void,
  ): void {
    const restored = (state: RootState): Value | null =>
      selectIsRestored(state) ? select(state) : null;
    listen({
      predicate: (_action, state, before) => restored(state) !== restored(before),
      effect: (_action, listener) =>
        effect(select(getState()), restored(listener.getOriginalState()) as Value),
    });
  }
  const refetchAll = (): void => void dispatch(api.util.invalidateTags([...tagTypes]));

  onChange(
    (state) => selectUser(state)?.id ?? null,
    (userId, previousId) => {
      if (previousId) {
        dispatch(api.util.resetApiState());
        void push.unregister();
      }
      if (userId) {
        dispatch(accountsApi.endpoints.getMe.initiate(undefined));
        void push.register();
      }
    },
  );
  onChange(
    (state) => (selectHasProfile(state) ? selectUser(state)?.id : null),
    (userId) => userId && followOwnLists(dispatch),
  );
  onChange(selectOwner, (owner, previous) => {
    if (previous) pictures.clear();
    if (previous && owner) refetchAll();
  });
  listen({
    predicate: (_action, state, before) =>
      selectIsRestored(before) &&
      selectPreferences(state).language !== selectPreferences(before).language,
    effect: refetchAll,
  });
  listen({
    actionCreator: copyReceived,
    effect: ({ payload }) =>
      pictures.keep(
        productsIn(payload.data)
          .slice(0, PICTURES_PER_LIST)
          .map(({ imageUrl }) => imageUrl),
      ),
  });

  const subscriptions = [
    network.onReachabilityChange((online) => {
      if (online === selectIsOnline(getState())) return;
      dispatch(connectionChanged(online));
      dispatch(online ? onOnline() : onOffline());
    }),
    network.onForegroundChange((inForeground) =>
      dispatch(inForeground ? onFocus() : onFocusLost()),
    ),
    push.onMessage((message) => dispatch(api.util.invalidateTags(tagsAbout(message)))),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
