import type { Entry } from '@gift-discovery/domain/api/invites';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { react, undoReaction } from '@/store/queue/enqueue';

/** Likes an event's idea, or takes the like back. The last like takes the idea with it, hence the undo. */
export function useIdeaLike({ product, myLike }: Entry, eventId: string): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const kind = myLike?.top ? 'superlike' : 'like';
  const like = (): void => void dispatch(react({ product, eventId, kind }));

  return () => {
    if (!myLike) return like();
    dispatch(undoReaction({ id: myLike.id, productId: product.id, eventId, kind }));
    showToast({
      message: t('sharing.ideas.unliked'),
      action: { label: t('common.undo'), onPress: like },
    });
  };
}
