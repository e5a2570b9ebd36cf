import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Tabs that were visited lie under the one in sight, where the keyboard would still find them. */
export function TabPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <div
      inert={!useIsFocused()}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {children}
    </div>
  );
}
