import { useState } from 'react';

import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';

const makeId: AppThunk<string> = (_dispatch, _getState, services) => services.newId();

/** The id of what a form creates. It lasts as long as the form, so a retry makes no duplicate. */
export function useDraftId(): string {
  const dispatch = useAppDispatch();
  const [id] = useState(() => dispatch(makeId));
  return id;
}
