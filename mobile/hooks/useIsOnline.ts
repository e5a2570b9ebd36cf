import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/slices/connection';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
