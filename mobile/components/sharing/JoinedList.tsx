import type { SharedList } from '@gift-discovery/domain/api/invites';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useGiving } from '@/hooks/sharing/useGiving';
import type { LoadedList } from '@/hooks/useList';

import { BannerScreen } from './BannerScreen';
import { BoughtQuestion } from './BoughtQuestion';
import { LeaveQuestion } from './LeaveQuestion';
import { SharedBanner } from './SharedBanner';
import { SuggestSheet } from './SuggestSheet';
import { useJoinedRows } from './useJoinedRows';

interface JoinedListProps {
  token: string;
  list: SharedList;
  source: LoadedList<SharedList>;
}

export function JoinedList({ token, list, source }: JoinedListProps): ReactNode {
  const { t } = useTranslation();
  const giving = useGiving();
  const rows = useJoinedRows(token, list, giving);
  const [sheet, setSheet] = useState<'suggest' | 'leave' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <BannerScreen
        rows={rows}
        sources={[source]}
        banner={<SharedBanner list={list} onLeave={() => setSheet('leave')} />}
        footer={
          <Button
            icon="bulb-outline"
            variant={list.event ? 'soft' : 'primary'}
            label={t('sharing.suggest.open')}
            onPress={() => setSheet('suggest')}
          />
        }
      />
      {sheet === 'suggest' && <SuggestSheet token={token} list={list} onClose={close} />}
      {sheet === 'leave' && <LeaveQuestion token={token} onClose={close} />}
      <BoughtQuestion giving={giving} />
    </>
  );
}
