import type { Membership } from '@gift-discovery/domain/api/invites';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/events/EventRow';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ownerPhrase } from '@/utils/eventWording';

export function MembershipRow({ token, ownerName, event }: Membership): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('SharedList', { token });

  return (
    <Card padded={false}>
      {event ? (
        <EventRow
          event={event}
          detail={t('events.organizedBy', { name: ownerName })}
          onPress={open}
        />
      ) : (
        <ListRow
          leading={<Avatar name={ownerName} size={44} />}
          title={t('sharing.list.title', { owner: ownerPhrase(t, ownerName) })}
          onPress={open}
        />
      )}
    </Card>
  );
}
