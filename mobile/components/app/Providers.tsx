import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { KeyboardProvider } from '@/components/ui/keyboard';
import type { AppStore } from '@/store/createStore';
import { size } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';

import { Preferences } from './Preferences';

interface ProvidersProps {
  store: AppStore;
  children: ReactNode;
}

export function Providers({ store, children }: ProvidersProps): ReactNode {
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Preferences>
              <Column>{children}</Column>
            </Preferences>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

/** On a wide window the app keeps a phone's width. */
function Column({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.well },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
