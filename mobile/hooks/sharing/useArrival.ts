import type { SharedList } from '@gift-discovery/domain/api/invites';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { errorCodeOf, type ApiErrorCode } from '@/store/api/apiError';
import { useJoinInviteMutation } from '@/store/api/invitesApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { linkSettled, selectPendingToken } from '@/store/slices/pendingLink';

import type { LoadedList } from '../useList';

/** The last two are what a link gets once a chat app has mangled it. */
const DEAD: (ApiErrorCode | null)[] = ['invite_invalid', 'not_found', 'invalid_input'];

export type Arrival =
  | { stage: 'member'; list: SharedList }
  | { stage: 'loading' }
  | { stage: 'dead' }
  | { stage: 'failed'; error: ApiErrorCode }
  | { stage: 'invited'; join(): void; joining: boolean; error: ApiErrorCode | null };

/**
 * Where the user stands with a link. Joining shows their name to its owner, so it takes a tap,
 * unless they were told so on their way through sign-in.
 */
export function useArrival(token: string, shared: LoadedList<SharedList>): Arrival {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const wasTold = useAppSelector(selectPendingToken) === token;
  const [sendJoin, { error: joinFailure, isUninitialized, isLoading: joining }] =
    useJoinInviteMutation();

  const { data: list, error } = shared;
  const joinError = joinFailure ? errorCodeOf(joinFailure) : null;
  const dead = DEAD.includes(error) || DEAD.includes(joinError);
  const settled = dead || list !== undefined;
  const joinsUnasked = error === 'join_required' && wasTold && isUninitialized;

  async function join(): Promise<void> {
    const answer = await sendJoin(token);
    if (!answer.error) await shared.refresh();
  }

  const joinUnasked = useEffectEvent(join);
  useEffect(() => {
    if (joinsUnasked) void joinUnasked();
  }, [joinsUnasked]);

  useEffect(() => {
    if (settled) dispatch(linkSettled());
    return navigation.addListener('beforeRemove', () => dispatch(linkSettled()));
  }, [settled, dispatch, navigation]);

  if (dead) return { stage: 'dead' };
  if (list) return list.isOwner ? { stage: 'loading' } : { stage: 'member', list };
  if (!error || joinsUnasked || (joining && wasTold)) return { stage: 'loading' };
  if (error === 'join_required') return { stage: 'invited', join, joining, error: joinError };
  return { stage: 'failed', error };
}
