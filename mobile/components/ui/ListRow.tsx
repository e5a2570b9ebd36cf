import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  value?: string;
  /** Stands where the chevron would. */
  trailing?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  danger?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  selected,
  danger,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <View style={styles.titles}>
          <Text weight="medium" color={danger ? 'error' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="label" color="faint">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="label" color="faint">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Accessory selected={selected} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      selected={selected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

function Accessory({ selected }: { selected?: boolean }): ReactNode {
  if (selected === undefined) return <Icon name="chevron-forward" size={18} color="faint" />;
  return (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={selected ? 'brand' : 'edge'}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
