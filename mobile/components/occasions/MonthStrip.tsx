import type { Month } from '@gift-discovery/domain/calendar';
import { yearOf } from '@gift-discovery/domain/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { capitalize } from '@/utils/eventWording';

interface MonthStripProps {
  months: readonly Month[];
  /** Null for all of them. */
  chosen: Month | null;
  onChoose: (month: Month | null) => void;
}

export function MonthStrip({ months, chosen, onChoose }: MonthStripProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const thisYear = yearOf(useToday());

  function nameOf(month: Month, style: 'month' | 'shortMonth'): string {
    const firstDay = `${month}-01`;
    const name = capitalize(format.day(firstDay, style));
    return yearOf(firstDay) === thisYear ? name : `${name} ${yearOf(firstDay)}`;
  }

  return (
    <ChipRow>
      <Chip
        label={t('occasions.coming')}
        selected={chosen === null}
        onPress={() => onChoose(null)}
      />
      {months.map((month) => (
        <Chip
          key={month}
          label={nameOf(month, 'shortMonth')}
          accessibilityLabel={nameOf(month, 'month')}
          selected={month === chosen}
          onPress={() => onChoose(month)}
        />
      ))}
    </ChipRow>
  );
}
