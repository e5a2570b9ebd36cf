import { isAnyOf } from '@reduxjs/toolkit';
import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';

import type { Services } from '@/services/services';

import { nextAction } from '../nextAction';
import { selectIsOnline, type ConnectionState } from '../slices/connection';
import { selectPreferences, type Preferences } from '../slices/preferences';
import {
  loginExpired,
  reauthEnded,
  reauthRequested,
  selectLogin,
  signedOut,
  type SessionState,
} from '../slices/session';
import { cancelled, toApiError, type ApiError } from './apiError';

const TIMEOUT_MS = 15_000;
export const NOT_MODIFIED = 304;

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: object;
  etag?: string;
  /** The user's `dataEpoch` when a queued write was made. */
  epoch?: number;
}

export type ApiAnswer = QueryReturnValue<unknown, ApiError, { status: number; etag?: string }>;

type Caller = Pick<BaseQueryApi, 'dispatch' | 'getState' | 'extra'>;

interface RequestState {
  session: SessionState;
  preferences: Preferences;
  connection: ConnectionState;
}

async function send(
  { etag, epoch, ...request }: ApiRequest,
  state: RequestState,
  services: Services,
): Promise<ApiAnswer> {
  const login = selectLogin(state);
  try {
    const { data, status, headers } = await services.http.request({
      ...request,
      headers: {
        Authorization: login ? `Bearer ${login.token}` : undefined,
        'Accept-Language': selectPreferences(state).language ?? services.deviceLanguage(),
        'If-None-Match': etag,
        'X-Data-Epoch': epoch,
        // Left alone, axios calls an empty body a form.
        'Content-Type': request.data ? 'application/json' : false,
      },
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: (code) => code < 300 || code === NOT_MODIFIED,
    });
    return { data: data || null, meta: { status, etag: headers.etag } };
  } catch (thrown) {
    return { error: toApiError(thrown) };
  }
}

async function askForPassword({ dispatch }: Caller): Promise<boolean> {
  const ended = dispatch(nextAction(isAnyOf(reauthEnded, signedOut, loginExpired)));
  dispatch(reauthRequested());
  const action = await ended;
  return reauthEnded.match(action) && action.payload.confirmed;
}

export async function baseQuery(request: ApiRequest, caller: Caller): Promise<ApiAnswer> {
  const services = caller.extra as Services;
  const getState = caller.getState as () => RequestState;

  const token = selectLogin(getState())?.token;
  const answer = await send(request, getState(), services);
  if (selectLogin(getState())?.token !== token) return { error: cancelled };

  const reached = answer.error?.status !== null;
  if (reached !== selectIsOnline(getState())) services.network.recheck();

  if (answer.error?.code === 'token_invalid' && token) caller.dispatch(loginExpired());
  if (answer.error?.code === 'reauth_required') {
    return (await askForPassword(caller)) ? baseQuery(request, caller) : { error: cancelled };
  }
  return answer;
}
