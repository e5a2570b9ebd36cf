import type { Reservation } from '@gift-discovery/domain/api/reservations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function ReservationBadge({ reservation }: { reservation: Reservation }): ReactNode {
  const { t } = useTranslation();
  const { name, mine, bought } = reservation;
  return (
    <Badge
      tone="green"
      icon={bought ? 'bag-check' : 'checkmark-circle'}
      label={t(`sharing.giving.${mine ? 'mine' : 'theirs'}${bought ? 'Bought' : ''}`, { name })}
    />
  );
}
