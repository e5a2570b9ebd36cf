import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CredentialsForm } from '@/components/account/CredentialsForm';
import { WelcomeHero } from '@/components/account/WelcomeHero';
import { PendingLinkNotice } from '@/components/sharing/PendingLinkNotice';
import { KeyboardScroll } from '@/components/ui/keyboard';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { StackProps } from '@/navigation/routes';
import { radius, size, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

export function Welcome({ navigation }: StackProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const focused = useIsFocused();

  return (
    <KeyboardScroll bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {focused && <StatusBar style="light" />}
      <WelcomeHero />
      <View style={[styles.panel, { paddingBottom: bottom + space.md }]}>
        <PendingLinkNotice />
        <CredentialsForm />
        <Tappable
          role="link"
          label={t('account.promise')}
          onPress={() => navigation.navigate('Privacy')}
          style={styles.promise}
        >
          <Text variant="caption" color="faint" center style={styles.link}>
            {t('account.promise')}
          </Text>
        </Tappable>
      </View>
    </KeyboardScroll>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  panel: {
    gap: space.lg,
    marginTop: -radius.panel,
    padding: space.gutter,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.card,
  },
  promise: {
    minHeight: size.target,
    justifyContent: 'center',
    marginTop: -space.md,
    paddingHorizontal: space.xl,
  },
  link: { textDecorationLine: 'underline' },
}));
