import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null while the user is not selecting. */
  ids: ReadonlySet<string> | null;
  /** Starts selecting if need be. */
  toggle(id: string): void;
  set(ids: string[]): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => back.remove();
    }, [selecting]),
  );

  return {
    ids,
    toggle: (id) =>
      setIds((before) => {
        const next = new Set(before);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    set: (next) => setIds(new Set(next)),
    end: () => setIds(null),
  };
}
