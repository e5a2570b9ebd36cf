import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label" weight="medium" color="supporting" role="heading" aria-level={2}>
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6, paddingTop: space.xs } });
