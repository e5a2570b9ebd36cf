import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ArrivalState } from '@/components/sharing/ArrivalState';
import { JoinedList } from '@/components/sharing/JoinedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useArrival } from '@/hooks/sharing/useArrival';
import { useLiveList } from '@/hooks/useLiveList';
import { useOwnerLanding } from '@/hooks/sharing/useOwnerLanding';
import type { StackProps } from '@/navigation/routes';

export function SharedList({ route }: StackProps<'SharedList'>): ReactNode {
  const { token } = route.params;
  // A second link reuses this screen, and must inherit nothing of the first.
  return <LinkedList key={token} token={token} />;
}

function LinkedList({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const shared = useLiveList('sharedList', token);
  const arrival = useArrival(token, shared);
  useOwnerLanding(shared.data);

  if (arrival.stage === 'member') {
    return <JoinedList token={token} list={arrival.list} source={shared} />;
  }
  return (
    <Screen header={<ScreenHeader back title={t('sharing.arrival.heading')} />}>
      <ArrivalState arrival={arrival} onRetry={shared.refresh} />
    </Screen>
  );
}
