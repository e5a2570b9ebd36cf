import type { Entry } from '@gift-discovery/domain/api/invites';
import type { TFunction } from 'i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { IdeaCard, type IdeaCardProps } from './IdeaCard';
import { productRows, row, type Row } from './rows';

/** An event's pooled ideas, which its owner and its members see alike. */
export function ideaRows(t: TFunction, ideas: Entry[], card: Omit<IdeaCardProps, 'idea'>): Row[] {
  return [
    ...row('ideas', <SectionHeader title={t('sharing.ideas.title')} />),
    ...productRows('idea', ideas, (idea) => <IdeaCard {...card} idea={idea} />),
    ...row(
      'no ideas',
      ideas.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title={t('sharing.ideas.emptyTitle')}
          message={t('sharing.ideas.emptyMessage')}
        />
      ),
    ),
  ];
}
