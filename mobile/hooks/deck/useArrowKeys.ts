import type { ReactionKind } from '@gift-discovery/domain/vocabulary';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { listenToArrows } from '@/services/arrowKeys';

const reactions = { left: 'pass', right: 'like', up: 'superlike' } as const;

/** Each arrow does what a swipe in its direction would, while this screen is in front. */
export function useArrowKeys(onReact: (kind: ReactionKind) => void): void {
  const focused = useIsFocused();
  const react = useEffectEvent(onReact);
  useEffect(
    () => (focused ? listenToArrows((arrow) => react(reactions[arrow])) : undefined),
    [focused],
  );
}
