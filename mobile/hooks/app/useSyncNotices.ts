import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { noticeShown, selectUnseenNotice } from '@/store/slices/notices';

/** Tells the user of what failed in the background. Mounted once. */
export function useSyncNotices(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectUnseenNotice);

  useEffect(() => {
    if (!notice) return;
    showToast({ message: t(`sync.${notice}`), tone: 'error' });
    dispatch(noticeShown());
  }, [notice, dispatch, t]);
}
