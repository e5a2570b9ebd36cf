import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useTranslation } from 'react-i18next';

import { haptics } from '@/services/haptics';
import { showToast } from '@/services/toast';
import { reactToTopCard } from '@/store/deck/thunks';
import { useAppDispatch } from '@/store/hooks';
import { undoReaction } from '@/store/queue/enqueue';

type ReactToCard = (productId: string, kind: ReactionKind) => void;

/** Reacts to the card on top of the deck, and offers to undo it. */
export function useDeckReaction(): ReactToCard {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (productId, kind) => {
    const reaction = dispatch(reactToTopCard(productId, kind));
    if (!reaction) return;
    if (kind === 'superlike') haptics.success();
    else haptics.impact();
    const action = { label: t('common.undo'), onPress: () => dispatch(undoReaction(reaction)) };
    showToast({ compact: true, message: t(`deck.done.${kind}`), action });
  };
}
