import type { SharedList } from '@gift-discovery/domain/api/invites';
import { useTranslation } from 'react-i18next';

import { PartnerNote } from '@/components/products/PartnerNote';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFindIdeas } from '@/hooks/deck/useFindIdeas';
import type { Giving } from '@/hooks/sharing/useGiving';
import { useSuggestionAnswers } from '@/hooks/sharing/useSuggestionAnswers';
import { groupSuggestions } from '@/utils/groupSuggestions';

import { FriendSuggestionCard } from './FriendSuggestionCard';
import { FriendWishCard } from './FriendWishCard';
import { ideaRows } from './ideaRows';
import { productRows, row, type Row } from './rows';
import { WhoSeesWhat } from './WhoSeesWhat';

/** A wishlist or an event as its members see it. */
export function useJoinedRows(token: string, list: SharedList, giving: Giving): Row[] {
  const { t } = useTranslation();
  const findIdeas = useFindIdeas();
  const answers = useSuggestionAnswers(list.target);
  const { event, items, ownerName } = list;
  const card = { place: { token }, giving };
  const suggested = groupSuggestions(list.suggestions);

  const eventRows = (eventId: string): Row[] => [
    ...row(
      'together',
      <Button
        icon="sparkles"
        label={t('sharing.list.together')}
        onPress={() => findIdeas(eventId)}
      />,
    ),
    ...ideaRows(t, items, { ...card, eventId }),
  ];
  const wishRows = (): Row[] =>
    items.length > 0
      ? productRows('wish', items, (wish) => <FriendWishCard {...card} wish={wish} />)
      : row(
          'no wishes',
          <EmptyState
            icon="gift-outline"
            title={t('sharing.list.emptyTitle')}
            message={t('sharing.list.emptyMessage', { name: ownerName })}
          />,
        );

  return [
    ...row('privacy', <WhoSeesWhat list={list} />),
    ...(event ? eventRows(event.id) : wishRows()),
    ...row(
      'suggestions',
      suggested.length > 0 && <SectionHeader title={t('sharing.suggestions.title')} />,
    ),
    ...productRows('suggestion', suggested, (gift) => (
      <FriendSuggestionCard {...card} gift={gift} answers={answers} />
    )),
    ...row('partners', items.length + suggested.length > 0 && <PartnerNote />),
  ];
}
