import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { themedStyles } from '@/theme/useTheme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
  style,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View aria-live="polite" style={styles.words}>
        <Text variant="subheading" role="heading" aria-level={2} center>
          {title}
        </Text>
        {message ? (
          <Text variant="label" color="supporting" center>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button compact style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  words: { alignSelf: 'stretch', gap: space.xs },
  action: { maxWidth: '100%', paddingHorizontal: space.gutter },
}));
