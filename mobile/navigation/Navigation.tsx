import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverlayHost } from '@/components/ui/overlays';
import { useTheme } from '@/theme/useTheme';

import { linking } from './linking';

interface NavigationProps {
  children: ReactNode;
  /** Takes the place of the link that the app was opened with. */
  initialState?: InitialState;
}

export function Navigation({ children, initialState }: NavigationProps): ReactNode {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
      }}
    >
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
