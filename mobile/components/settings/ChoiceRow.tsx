import { useState, type ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  choices: { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value, and opens a sheet with the others. */
export function ChoiceRow<Value>({
  title,
  icon,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const current = choices.find((choice) => choice.value === value);

  return (
    <>
      <ListRow icon={icon} title={title} value={current?.label} onPress={() => setOpen(true)} />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <ListGroup>
          {choices.map((choice) => (
            <ListRow
              key={String(choice.value)}
              icon={choice.icon}
              title={choice.label}
              selected={choice === current}
              onPress={() => {
                setOpen(false);
                onChange(choice.value);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
