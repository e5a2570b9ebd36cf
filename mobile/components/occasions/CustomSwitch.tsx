import { nextFeastDay, variesByCustom } from '@gift-discovery/domain/feasts';
import { occasions } from '@gift-discovery/domain/occasions';
import { type Custom, customs } from '@gift-discovery/domain/vocabulary';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCustom } from '@/hooks/occasions/useCustom';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useWindow } from '@/hooks/useWindow';
import { customName } from '@/utils/eventWording';

/** On a narrower screen, or with larger text, the name would push the title aside. */
const WIDTH_FOR_A_NAME = 375;
const varyingFeasts = occasions.filter(variesByCustom);

/** Chooses whose calendar to follow, and shows the dates that the choice decides. */
export function CustomSwitch(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [current, choose] = useCustom();
  const [isOpen, setOpen] = useState(false);
  const { width, fontScale } = useWindow();
  const name = customName(t, current);
  const label = t('occasions.custom.current', { custom: name });
  const open = (): void => setOpen(true);

  function datesIn(custom: Custom): string {
    const lines = varyingFeasts.flatMap((feast) => {
      const day = nextFeastDay(feast, custom, today);
      return day ? `${t(`occasions.names.${feast}`)} · ${format.day(day, 'dayMonth')}` : [];
    });
    return lines.join('\n');
  }

  return (
    <>
      {width / fontScale < WIDTH_FOR_A_NAME ? (
        <IconButton icon="location-outline" color="brand" label={label} onPress={open} />
      ) : (
        <Chip icon="location-outline" label={name} accessibilityLabel={label} onPress={open} />
      )}
      <Sheet
        open={isOpen}
        title={t('occasions.custom.label')}
        subtitle={t('occasions.custom.why')}
        onClose={() => setOpen(false)}
      >
        <ListGroup>
          {customs.map((custom) => (
            <ListRow
              key={custom}
              icon="location-outline"
              title={customName(t, custom)}
              subtitle={datesIn(custom)}
              selected={custom === current}
              onPress={() => {
                choose(custom);
                setOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
