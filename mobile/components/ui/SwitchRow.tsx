import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { fixedColors } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** react-native-web colours the thumb of a switch that is on by a prop of its own. */
const thumb = { thumbColor: fixedColors.white, activeThumbColor: fixedColors.white };

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          {...thumb}
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.edge, true: colors.brand }}
        />
      }
    />
  );
}
