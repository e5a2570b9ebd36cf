import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SupportRow } from '@/components/account/SupportRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/metrics';

const topics = ['stored', 'ideas', 'friends', 'partners', 'crashes', 'rights'] as const;

export function Privacy(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader back title={t('settings.privacy.title')} />}>
      {topics.map((topic) => (
        <View key={topic} style={styles.topic}>
          <SectionHeader title={t(`settings.privacy.${topic}.title`)} />
          <Text color="supporting">{t(`settings.privacy.${topic}.text`)}</Text>
        </View>
      ))}
      <ListGroup>
        <SupportRow />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { gap: space.xs } });
