import type { ReactNode } from 'react';

import { RootStack } from './RootStack';

/** The screens, and what runs beside them whichever one is open. */
export function Root(): ReactNode {
  return <RootStack />;
}
