import '@/locales/i18n';

import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { linking } from '@/navigation/linking';
import { RootStack } from '@/navigation/RootStack';

export function App(): ReactNode {
  return (
    <NavigationContainer linking={linking}>
      <RootStack />
    </NavigationContainer>
  );
}
