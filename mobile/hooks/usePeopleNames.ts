import { useTranslation } from 'react-i18next';

import { selectList } from '@/store/copies/selectors';
import { useAppSelector } from '@/store/hooks';

/** Gives "Léa, Tom and Anne" for their ids, or an empty text for nobody. */
export function usePeopleNames(): (relationIds: string[]) => string {
  const { t } = useTranslation();
  const relations = useAppSelector((state) => selectList(state, 'relations'));

  return (relationIds) => {
    const names = relationIds.flatMap((id) => relations?.find((one) => one.id === id)?.name ?? []);
    const last = names.pop() ?? '';
    return names.length === 0 ? last : t('favorites.and', { first: names.join(', '), last });
  };
}
