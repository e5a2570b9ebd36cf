import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useFindIdeas } from '@/hooks/deck/useFindIdeas';
import { space } from '@/theme/metrics';

interface EventActionsProps {
  eventId: string;
  onInvite: () => void;
}

export function EventActions({ eventId, onInvite }: EventActionsProps): ReactNode {
  const { t } = useTranslation();
  const findIdeas = useFindIdeas();
  return (
    <View style={styles.line}>
      <Button
        compact
        icon="sparkles"
        label={t('events.findIdeas')}
        onPress={() => findIdeas(eventId)}
        style={[styles.button, styles.main]}
      />
      <Button
        compact
        variant="neutral"
        icon="person-add-outline"
        label={t('sharing.invite.open')}
        onPress={onInvite}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
  button: { flexGrow: 1, maxWidth: '100%', minHeight: 48 },
  main: { flexGrow: 3 },
});
